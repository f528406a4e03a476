import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from baton.providers.assistant.built_in import find_reply
from baton.providers.assistant.knowledge import KnowledgeEntry, parse_knowledge
from baton.providers.assistant.knowledge_editing import list_answers


@pytest.mark.parametrize(
    "knowledge",
    [
        "Do you deliver?\nYes, daily.\n\nIs there parking?\nNo.",
        "Do you deliver?\nYes, daily.\nIs there parking?\nNo.",
        "Do you deliver?\n\nYes, daily.\n\nIs there parking?\n\nNo.",
        "\ufeffDo you deliver? \r\nYes, daily.\r\n \r\nIs there parking?\r\nNo.\r\n",
        "Q: Do you deliver?\nA: Yes, daily.\nQ: Is there parking?\nA: No.",
        "Q1. Do you deliver?\nA1. Yes, daily.\n\nQ2. Is there parking?\nA2. No.",
        "Question: Do you deliver?\nAnswer: Yes, daily.\n\nQ: Is there parking? A: No.",
        "Q: Do you deliver? Yes, daily.\nQ: Is there parking? No.",
        "**Q:** Do you deliver?\n**A:** Yes, daily.\n\n**Q: Is there parking?**\nNo.",
        "# FAQ\n\n## Do you deliver?\nYes, daily.\n\n---\n\n## Is there parking?\nNo.",
        "1. Do you deliver?\n   Yes, daily.\n2. Is there parking?\n   No.",
        "- Do you deliver? Yes, daily.\n- Is there parking? No.",
        "Delivery\nDo you deliver?\nYes, daily.\n\nVisiting\nIs there parking?\nNo.",
    ],
)
def test_question_formats_give_the_same_entries(knowledge):
    assert parse_knowledge(knowledge) == [
        KnowledgeEntry("Yes, daily.", ("Do you deliver?",)),
        KnowledgeEntry("No.", ("Is there parking?",)),
    ]


def test_consecutive_questions_share_an_answer():
    assert parse_knowledge("When are you open?\nWhat are your hours?\n9 to 5.") == [
        KnowledgeEntry("9 to 5.", ("When are you open?", "What are your hours?"))
    ]


@pytest.mark.parametrize(
    ("knowledge", "expected_answers"),
    [
        ("We open at 9.\n\nParking is free.", ["We open at 9.", "Parking is free."]),
        ("We open at 9.\nParking is free.", ["We open at 9.", "Parking is free."]),
        ("• We open at 9\n• Parking is free", ["We open at 9", "Parking is free"]),
        ("We open at 9 and\nclose at 5.", ["We open at 9 and\nclose at 5."]),
        ("## Hours\n- Monday: 9\n- Friday: 10", ["- Monday: 9\n- Friday: 10"]),
        ("Hours\nFrom 9.\nParking\nIt is free.", ["Hours\nFrom 9.", "Parking\nIt is free."]),
        ("How do I pay?\nWe take:\n\n- Cash\n- Visa", ["We take:\n- Cash\n- Visa"]),
        ("Do you deliver?\nYes. What is your postcode?", ["Yes. What is your postcode?"]),
        ("Menu?\nSee example.com/?page=menu today.", ["See example.com/?page=menu today."]),
        ("Do you deliver?", []),
        ("", []),
    ],
)
def test_text_is_split_into_answers(knowledge, expected_answers):
    assert list_answers(knowledge) == expected_answers


def test_long_paragraph_is_split_into_sentences():
    assert list_answers("Parking is free. " * 40) == ["Parking is free."] * 40


@settings(deadline=None)
@given(st.text(alphabet="QAa1é字 \n:?？.#*-•"), st.text())
def test_any_knowledge_gives_text_or_a_handoff(knowledge, question):
    assert find_reply(knowledge, question) != ""
