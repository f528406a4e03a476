from sqlalchemy import tuple_
from sqlalchemy.orm import Session

from baton.core.pagination import PageQuery, decode_cursor, encode_cursor
from baton.models.conversation import Conversation
from baton.models.member import Member
from baton.modules.conversations.queries import CONVERSATION_STATEMENT, Viewer, nest_contact_columns
from baton.modules.conversations.schemas import ConversationResponse
from baton.modules.inbox.schemas import ConversationPage


def list_conversations(session: Session, member: Member, query: PageQuery) -> ConversationPage:
    statement = (
        CONVERSATION_STATEMENT.where(
            Viewer.id == member.id, Conversation.workspace_id == member.workspace_id
        )
        .order_by(Conversation.last_message_at.desc(), Conversation.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        sort_key = tuple_(Conversation.last_message_at, Conversation.id)
        statement = statement.where(sort_key < decode_cursor(query.cursor))
    rows = session.execute(statement).mappings().all()
    items = [
        ConversationResponse.model_validate(nest_contact_columns(row))
        for row in rows[: query.limit]
    ]
    has_next_page = len(rows) > query.limit
    next_cursor = encode_cursor(items[-1].last_message_at, items[-1].id) if has_next_page else None
    return ConversationPage(items=items, next_cursor=next_cursor)
