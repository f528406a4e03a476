from baton.modules.assistant import replies


def test_question_is_answered_when_assistant_is_enabled_during_its_job(
    admin_api, receive_text, worker, generate_reply, list_sent_texts, monkeypatch
):
    def enable_assistant_and_load_no_turns(*_arguments):
        monkeypatch.undo()
        admin_api.patch("/workspace", json={"assistant_enabled": True})
        return []

    receive_text("Hello")
    admin_api.patch("/workspace", json={"assistant_enabled": False})
    monkeypatch.setattr(replies, "load_chat_turns", enable_assistant_and_load_no_turns)

    worker.run_jobs()
    worker.run_jobs()

    assert list_sent_texts() == ["Re: Hello"]
