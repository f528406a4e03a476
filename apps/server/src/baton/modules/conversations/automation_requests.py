from sqlalchemy.orm import Session

from baton.core.jobs import enqueue_job
from baton.models.automation import AutomationSettings
from baton.models.conversation import Conversation
from baton.modules.conversations.jobs import RouteWaitingConversationJob


def request_routing(session: Session, conversation: Conversation) -> None:
    """Start the enabled automations for a customer who needs a person."""
    settings = session.get(AutomationSettings, conversation.workspace_id)
    if settings and (settings.assignment_enabled or settings.away_message_enabled):
        job = RouteWaitingConversationJob(
            workspace_id=conversation.workspace_id, conversation_id=conversation.id
        )
        enqueue_job(session, job)
