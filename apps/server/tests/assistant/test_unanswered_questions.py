import pytest

QUESTIONS_PATH = "/assistant/unanswered-questions"
GIFT_CARD_ANSWER = {"question": "Do you sell gift cards?", "answer": "Yes, from £10."}


@pytest.fixture
def ask_questions(receive_text, worker):
    """Each question comes from another customer. Returns the conversation ids."""

    def ask_questions(*texts):
        conversation_ids = [
            receive_text(text, phone=f"+44770090020{index}") for index, text in enumerate(texts)
        ]
        worker.run_jobs()
        return conversation_ids

    return ask_questions


@pytest.fixture
def conversation_id(ask_questions):
    return ask_questions("Do you sell gift cards?")[0]


@pytest.fixture
def question_path(admin_api, conversation_id):
    return f"{QUESTIONS_PATH}/{admin_api.get(QUESTIONS_PATH).json()['items'][0]['id']}"


def list_question_counts(api):
    return [(item["text"], item["ask_count"]) for item in api.get(QUESTIONS_PATH).json()["items"]]


def test_similar_questions_are_grouped_most_asked_first(admin_api, ask_questions):
    ask_questions(
        "Do you sell gift cards?", "hi, do you have a gift card", "gift crads?", "Do you sell tea?"
    )

    assert list_question_counts(admin_api) == [
        ("Do you sell gift cards?", 3),
        ("Do you sell tea?", 1),
    ]


@pytest.mark.parametrize("text", ["When are you open?", "Can I talk to a human?", "👍"])
def test_message_that_needs_no_new_answer_is_not_listed(admin_api, ask_questions, text):
    ask_questions(text)

    assert list_question_counts(admin_api) == []


def test_service_error_is_not_listed(admin_api, ask_questions, simulator):
    simulator.put("/assistant", json={"mode": "error"})

    ask_questions("Do you sell gift cards?")

    assert list_question_counts(admin_api) == []


def test_second_handoff_of_one_message_counts_once(admin_api, conversation_id, worker):
    admin_api.update_conversation(conversation_id, mode="bot")
    worker.run_jobs()

    assert list_question_counts(admin_api) == [("Do you sell gift cards?", 1)]


def test_question_without_agent_reply_has_none(admin_api, question_path):
    assert admin_api.get(question_path).json()["agent_reply"] is None


def test_agent_reply_ends_at_next_customer_message(
    admin_api, agent_api, conversation_id, question_path, ask_questions
):
    agent_api.send_message(conversation_id, "We do.")
    agent_api.send_message(conversation_id, "They start at £10.")
    ask_questions("Thanks")
    agent_api.send_message(conversation_id, "Any time!")

    assert admin_api.get(question_path).json()["agent_reply"] == "We do.\nThey start at £10."


def test_note_is_not_an_agent_reply(admin_api, agent_api, conversation_id, question_path):
    agent_api.send_message(conversation_id, "Ask Maya", type="note").raise_for_status()

    assert admin_api.get(question_path).json()["agent_reply"] is None


def test_added_answer_reaches_the_next_customer(
    admin_api, question_path, receive_text, worker, list_sent_texts
):
    admin_api.post(f"{question_path}/answer", json=GIFT_CARD_ANSWER)

    receive_text("do you have gift cards", phone="+447700900300")
    worker.run_jobs()

    assert list_sent_texts()[-1] == "Yes, from £10."


def test_answered_question_leaves_the_list(admin_api, question_path):
    admin_api.post(f"{question_path}/answer", json=GIFT_CARD_ANSWER)

    assert list_question_counts(admin_api) == []


def test_question_is_attached_to_existing_answer(admin_api, question_path, save_knowledge):
    save_knowledge("Vouchers?\nYes, from £10.")

    workspace = admin_api.post(f"{question_path}/answer", json=GIFT_CARD_ANSWER).json()

    assert workspace["assistant_knowledge"] == "Vouchers?\nDo you sell gift cards?\nYes, from £10."


def test_full_knowledge_refuses_answer(admin_api, question_path, save_knowledge):
    save_knowledge("x" * 19_990)

    response = admin_api.post(f"{question_path}/answer", json=GIFT_CARD_ANSWER)

    assert response.json()["code"] == "knowledge_full"


def test_refused_answer_keeps_question(admin_api, question_path, save_knowledge):
    save_knowledge("x" * 19_990)

    admin_api.post(f"{question_path}/answer", json=GIFT_CARD_ANSWER)

    assert list_question_counts(admin_api) == [("Do you sell gift cards?", 1)]


def test_dismissed_question_leaves_the_list(admin_api, question_path):
    admin_api.delete(question_path)

    assert list_question_counts(admin_api) == []


def test_other_workspace_lists_no_question(other_workspace_api, question_path):
    assert list_question_counts(other_workspace_api) == []


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("DELETE", ""), ("POST", "/answer")])
def test_other_workspace_cannot_use_a_question(other_workspace_api, question_path, method, suffix):
    path = question_path + suffix

    assert other_workspace_api.send_request(method, path, json=GIFT_CARD_ANSWER).status_code == 404
