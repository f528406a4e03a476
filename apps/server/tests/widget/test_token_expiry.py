from datetime import timedelta

import pytest

from baton.modules.auth.signed_tokens import encode_token
from baton.modules.widget.tokens import TOKEN_PURPOSE
from tests.fixtures.visitors import VisitorApi


def get_renewed_token(visitor_api):
    return visitor_api.get("/widget/messages").json()["renewed_token"]


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (90, 401)])
def test_token_expires_after_90_days(visitor_api, clock, age_days, expected_status):
    clock.shift(timedelta(days=age_days))

    assert visitor_api.get("/widget/messages").status_code == expected_status


def test_token_without_expiry_is_refused(client, settings, team):
    claims = {"sub": "visitor", "workspace_id": str(team.workspace.id)}
    visitor_api = VisitorApi(client, encode_token(settings, TOKEN_PURPOSE, claims))

    assert visitor_api.get("/widget/messages").status_code == 401


def test_token_is_not_renewed_on_its_first_day(visitor_api, clock):
    clock.shift(timedelta(hours=23))

    assert get_renewed_token(visitor_api) is None


def test_renewed_token_opens_conversation_after_first_token_expires(client, visitor_api, clock):
    visitor_api.send_text("Is my order ready?")
    clock.shift(timedelta(days=60))
    returning_visitor_api = VisitorApi(client, get_renewed_token(visitor_api))

    clock.shift(timedelta(days=60))

    assert returning_visitor_api.list_message_bodies() == ["Is my order ready?"]
