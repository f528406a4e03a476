import pytest

from baton.providers.assistant.built_in import find_reply
from baton.providers.assistant.knowledge_editing import add_question


def test_new_answer_is_appended():
    knowledge = add_question("Hours?\n9 to 5.\n", "Gift cards?", "Yes.")

    assert knowledge == "Hours?\n9 to 5.\n\nGift cards?\nYes."


def test_question_joins_the_entry_that_has_its_answer():
    knowledge = add_question("Hours?\n9 to 5.\n\nParking?\nNo.", "Open late?", "9 to 5.")

    assert knowledge == "Hours?\nOpen late?\n9 to 5.\n\nParking?\nNo."


def test_question_attached_to_a_bullet_leaves_other_bullets_separate():
    knowledge = add_question("- Cash only\n- Dogs welcome\n- No wifi", "Pets?", "Dogs welcome")

    assert knowledge == "- Cash only\n\nPets?\n- Dogs welcome\n\n- No wifi"


@pytest.mark.parametrize(
    ("question", "answer", "expected_reply"),
    [
        ("gift cards please", "Yes.", "Yes."),
        ("Hi! Gift cards?\nThanks", "Yes.", "Yes."),
        ("Gift cards? I need one", "Yes.", "Yes."),
        ("Gift cards?", "Which amount?", "Which amount?"),
        ("Gift cards?", "Yes.\n\nFrom £10.", "Yes.\nFrom £10."),
    ],
)
def test_added_question_gets_its_answer(question, answer, expected_reply):
    knowledge = add_question("Hours?\n9 to 5.", question, answer)

    assert find_reply(knowledge, question) == expected_reply


def test_added_answer_is_not_given_to_an_unfinished_question():
    knowledge = add_question("Hours?\n9 to 5.\n\nDo you deliver?", "Gift cards?", "Yes.")

    assert find_reply(knowledge, "Do you deliver?") is None
