import pytest


def test_answers_are_listed_with_their_titles(admin_api, save_knowledge):
    save_knowledge("Hours?\n9 to 5.\n\nParking is free.")

    assert admin_api.get("/assistant/answers").json()["items"] == [
        {"title": "Hours?", "answer": "9 to 5."},
        {"title": None, "answer": "Parking is free."},
    ]


@pytest.mark.parametrize(("expected_knowledge", "expected_status"), [("New", 200), ("Old", 409)])
def test_save_requires_the_expected_knowledge(save_knowledge, expected_knowledge, expected_status):
    save_knowledge("New")

    response = save_knowledge("Mine", expected_assistant_knowledge=expected_knowledge)

    assert response.status_code == expected_status
