def test_handoff_notice_leaves_customer_question_as_preview(
    visitor_api, worker, simulator, agent_api
):
    simulator.put("/assistant", json={"mode": "handoff"})
    visitor_api.send_text("Can you true a wheel today?")

    worker.run_jobs()

    [conversation] = agent_api.list_conversations()
    assert [message["sender"] for message in visitor_api.list_messages()] == ["customer", "system"]
    assert conversation["last_preview"] == "Can you true a wheel today?"
