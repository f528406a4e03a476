"""The statements of a search. Building one is slow, so each is cached per selection."""

from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    FromClause,
    Select,
    Text,
    any_,
    bindparam,
    func,
    or_,
    select,
    true,
    union_all,
)

from baton.models.contact import Contact
from baton.models.conversation import Conversation
from baton.models.message import Message
from baton.modules.conversations.queries import CONVERSATION_STATEMENT, Viewer
from baton.modules.inbox.selection import Selection

IS_CONTACT_MATCH = Contact.search_text.like(any_(bindparam("contact_patterns", type_=ARRAY(Text))))
# Matches within one conversation. Unlike LIKE, `strpos` never selects the trigram index.
IS_MESSAGE_MATCH = func.strpos(Message.search_text, bindparam("text", type_=Text)) > 0
# One conversation id per matching message or contact.
INDEX_MATCHES = (
    union_all(
        select(Message.conversation_id).where(
            Message.workspace_id == bindparam("workspace_id"),
            Message.search_text.like(bindparam("message_pattern")),
        ),
        select(Conversation.id)
        .join(Contact)
        .where(Contact.workspace_id == bindparam("workspace_id"), IS_CONTACT_MATCH),
    )
    .limit(bindparam("match_limit"))
    .cte()
    .prefix_with("MATERIALIZED")
)
NEWEST_MATCH = (
    select(Message.id.label("message_id"), Message.body.label("message_body"))
    .where(Message.conversation_id == Conversation.id, IS_MESSAGE_MATCH)
    .order_by(Message.created_at.desc())
    .limit(1)
    .lateral()
)


def select_candidates(selection: Selection) -> Select[datetime, UUID]:
    return select(selection.sort_column.label("sorted_at"), Conversation.id).where(
        *selection.build_conditions()
    )


def select_ordered_candidates(selection: Selection) -> Select[datetime, UUID]:
    order = selection.build_order(selection.sort_column, Conversation.id)
    return select_candidates(selection).order_by(*order)


def select_page(selection: Selection, candidates: FromClause) -> Select[datetime, UUID]:
    sort_key = (candidates.c.sorted_at, candidates.c.id)
    return select(*sort_key).order_by(*selection.build_order(*sort_key)).limit(bindparam("limit"))


@cache
def build_scan_statement(selection: Selection) -> Select[datetime, UUID]:
    candidates = select_ordered_candidates(selection).add_columns(Conversation.contact_id)
    scanned = candidates.limit(bindparam("scan_size")).subquery()
    # Scalar subqueries run once per row. EXISTS can be planned as a scan of the whole table.
    has_contact_match = select(IS_CONTACT_MATCH).where(Contact.id == scanned.c.contact_id)
    has_message_match = (
        select(true()).where(Message.conversation_id == scanned.c.id, IS_MESSAGE_MATCH).limit(1)
    )
    return select_page(selection, scanned).where(
        or_(has_contact_match.scalar_subquery(), has_message_match.scalar_subquery())
    )


@cache
def build_candidate_at_offset_statement(selection: Selection) -> Select[datetime, UUID]:
    return select_ordered_candidates(selection).offset(bindparam("offset")).limit(1)


@cache
def build_index_statement(selection: Selection) -> Select[*tuple[Any, ...]]:
    total = select(func.count().label("match_count")).select_from(INDEX_MATCHES).subquery()
    candidates = select_candidates(selection).where(Conversation.id.in_(select(INDEX_MATCHES)))
    # Without MATERIALIZED, the page's LIMIT leads the planner to a quadratic nested loop.
    page = select_page(selection, candidates.cte().prefix_with("MATERIALIZED")).subquery()
    # The outer join returns the count even when the filters leave no row.
    return (
        select(total, page)
        .outerjoin_from(total, page, true())
        .order_by(*selection.build_order(*page.c))
    )


@cache
def build_result_statement(selection: Selection) -> Select[*tuple[Any, ...]]:
    return (
        CONVERSATION_STATEMENT.outerjoin(NEWEST_MATCH, true())
        .add_columns(NEWEST_MATCH, IS_CONTACT_MATCH.label("has_contact_match"))
        .where(
            Viewer.id == bindparam("member_id"),
            # Through the join alone, the planner assumes an average workspace and scans all of it.
            Conversation.workspace_id == bindparam("workspace_id"),
            Conversation.id.in_(bindparam("conversation_ids", expanding=True)),
        )
        .order_by(*selection.build_order(selection.sort_column, Conversation.id))
    )
