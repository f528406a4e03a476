"""Assistant replies that only a member sees. Nothing is stored or sent."""

from uuid import UUID

from baton.core.context import AppContext
from baton.models.conversation import ConversationSource
from baton.models.member import Member
from baton.models.message import Message
from baton.models.workspace import Workspace
from baton.modules.assistant.calls import call_assistant
from baton.modules.assistant.errors import AssistantUnavailableError
from baton.modules.assistant.history import load_chat_turns
from baton.modules.assistant.schemas import AssistantReplyResponse, PreviewRequest
from baton.modules.conversations.handoff import HandoffReason
from baton.modules.conversations.queries import find_latest_customer_message, get_conversation
from baton.providers.assistant.interface import AssistantRequest, ChatTurn


def preview_reply(
    context: AppContext, workspace_id: UUID, preview: PreviewRequest
) -> AssistantReplyResponse:
    knowledge = preview.knowledge
    if knowledge is None:
        with context.database.begin() as session:
            knowledge = session.get_one(Workspace, workspace_id).assistant_knowledge
    request = AssistantRequest(knowledge, [ChatTurn("customer", preview.question)])
    return suggest_reply(context, request, ConversationSource.WEB)


def draft_reply(
    context: AppContext, member: Member, conversation_id: UUID
) -> AssistantReplyResponse:
    """Draft a reply to the customer's latest message that has text."""
    with context.database.begin() as session:
        conversation = get_conversation(session, member, conversation_id)
        question = find_latest_customer_message(
            session, conversation_id, Message.body != "", Message.deleted_at.is_(None)
        )
        if question is None:
            return AssistantReplyResponse(reply=None)
        knowledge = session.get_one(Workspace, member.workspace_id).assistant_knowledge
        request = AssistantRequest(knowledge, load_chat_turns(session, question))
    return suggest_reply(context, request, conversation.source)


def suggest_reply(
    context: AppContext, request: AssistantRequest, source: ConversationSource
) -> AssistantReplyResponse:
    outcome = call_assistant(context.providers.assistant, request, source)
    if outcome is HandoffReason.HANDED_OVER:
        return AssistantReplyResponse(reply=None)
    if isinstance(outcome, HandoffReason):
        raise AssistantUnavailableError(f"assistant call failed with reason={outcome}")
    return AssistantReplyResponse(reply=outcome)
