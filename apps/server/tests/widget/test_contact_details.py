from concurrent.futures import ThreadPoolExecutor, wait
from uuid import UUID

from sqlalchemy import select

from baton.models.contact import Contact
from baton.models.conversation import Conversation


def test_callback_is_not_offered_while_assistant_answers(visitor_api, web_conversation_id):
    assert visitor_api.get_state()["is_callback_offered"] is False


def test_callback_is_offered_after_handoff(visitor_api, web_conversation_id, simulator, worker):
    simulator.put("/assistant", json={"mode": "handoff"})

    worker.run_jobs()

    assert visitor_api.get_state()["is_callback_offered"] is True


def test_callback_is_not_offered_once_phone_is_known(visitor_api, web_conversation_id, agent_api):
    agent_api.post(f"/conversations/{web_conversation_id}/take-over")

    visitor_api.patch("/widget/contact", json={"phone": "+447700900123"})

    assert visitor_api.get_state()["is_callback_offered"] is False


def test_typed_details_reach_the_team(visitor_api, web_conversation_id, agent_api):
    visitor_api.patch("/widget/contact", json={"name": " Ana ", "phone": "0044 (7700) 900-123"})

    contact = agent_api.get_conversation(web_conversation_id)["contact"]
    assert (contact["name"], contact["phone"]) == ("Ana", "+447700900123")


def test_repeated_details_write_one_event(visitor_api, web_conversation_id, agent_api):
    visitor_api.patch("/widget/contact", json={"name": "Ana", "phone": "+447700900123"})
    visitor_api.patch("/widget/contact", json={"name": "Ana", "phone": "+447700900123"})

    assert agent_api.list_message_bodies(web_conversation_id, type="event") == [
        "The visitor left their name and phone number"
    ]


def test_phone_without_country_code_is_refused(visitor_api, web_conversation_id):
    response = visitor_api.patch("/widget/contact", json={"phone": "07700 900123"})

    assert list(response.json()["details"]["fields"]) == ["phone"]


def test_details_before_first_message_are_refused(visitor_api):
    assert visitor_api.patch("/widget/contact", json={"name": "Ana"}).status_code == 404


def test_typed_name_does_not_replace_edited_name(
    visitor_api, web_conversation_id, agent_api, database
):
    with database.begin() as session:
        contact = session.get_one(Conversation, UUID(web_conversation_id)).contact
        contact.name, contact.is_name_edited = "Ana Silva (wholesale)", True

    visitor_api.patch("/widget/contact", json={"name": "Ana"})

    contact = agent_api.get_conversation(web_conversation_id)["contact"]
    assert contact["name"] == "Ana Silva (wholesale)"


def test_typed_phone_does_not_join_whatsapp_history(visitor_api, web_conversation_id, receive_text):
    receive_text("My WhatsApp message", phone="+447700900123")

    visitor_api.patch("/widget/contact", json={"phone": "+447700900123"}).raise_for_status()

    assert visitor_api.list_message_bodies() == ["When are you open?"]


def test_whatsapp_intake_does_not_match_typed_phone(
    visitor_api, web_conversation_id, receive_text, agent_api
):
    visitor_api.patch("/widget/contact", json={"phone": "+447700900123"}).raise_for_status()

    receive_text("My WhatsApp message", phone="+447700900123")

    assert len({item["contact_id"] for item in agent_api.list_conversations()}) == 2


def test_update_locks_contact_before_conversation(visitor_api, web_conversation_id, database):
    with ThreadPoolExecutor() as executor, database.begin() as session:
        session.execute(select(Contact.id).with_for_update())
        request = executor.submit(visitor_api.patch, "/widget/contact", json={"name": "Ana"})
        wait([request], timeout=0.3)

        unlocked_id = session.scalar(select(Conversation.id).with_for_update(skip_locked=True))

    assert unlocked_id == UUID(web_conversation_id)
