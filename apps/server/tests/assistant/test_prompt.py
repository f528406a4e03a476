from baton.providers.assistant.interface import AssistantRequest, ChatTurn
from baton.providers.assistant.prompt import build_chat_messages

REQUEST = AssistantRequest("We open at 9.", [ChatTurn("customer", "When do you open?")])


def test_system_message_does_not_depend_on_customer_text():
    other_request = AssistantRequest(REQUEST.knowledge, [ChatTurn("customer", "{knowledge}")])

    assert build_chat_messages(other_request)[0] == build_chat_messages(REQUEST)[0]


def test_handoff_rule_follows_the_knowledge():
    instructions = build_chat_messages(REQUEST)[0]["content"]

    assert instructions.index("We open at 9.") < instructions.index("HANDOFF")


def test_roles_alternate_starting_with_the_customer():
    turns = [
        ChatTurn("business", "Welcome"),
        ChatTurn("customer", "Hi"),
        ChatTurn("business", "Hello"),
        ChatTurn("customer", "[photo]"),
        ChatTurn("customer", "In stock?"),
    ]

    assert build_chat_messages(AssistantRequest("", turns))[1:] == [
        {"role": "user", "content": "Hi"},
        {"role": "assistant", "content": "Hello"},
        {"role": "user", "content": "[photo]\nIn stock?"},
    ]
