from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from baton.core.jobs import enqueue_job
from baton.models.automation import AutomationSettings
from baton.models.conversation import Conversation
from baton.modules.conversations.jobs import RouteWaitingConversationJob

IS_ROUTING_ENABLED_STATEMENT = select(
    AutomationSettings.assignment_enabled | AutomationSettings.away_message_enabled
).where(AutomationSettings.workspace_id == bindparam("workspace_id"))


def request_routing(session: Session, conversation: Conversation) -> None:
    """Start the enabled automations for a customer who needs a person."""
    parameters = {"workspace_id": conversation.workspace_id}
    if session.connection().scalar(IS_ROUTING_ENABLED_STATEMENT, parameters):
        job = RouteWaitingConversationJob(
            workspace_id=conversation.workspace_id, conversation_id=conversation.id
        )
        enqueue_job(session, job)
