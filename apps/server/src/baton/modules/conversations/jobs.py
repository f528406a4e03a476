"""Jobs that conversation changes enqueue. Higher-level modules handle them."""

from uuid import UUID

from baton.core.jobs import Job, JobQueue


class MessageJob(Job):
    conversation_id: UUID
    message_id: UUID

    def get_ordering_key(self) -> str:
        return f"{self.kind}:{self.conversation_id}"


class AnswerMessageJob(MessageJob):
    kind = "answer_message"
    queue = JobQueue.ASSISTANT


class DispatchMessageJob(MessageJob):
    kind = "dispatch_message"

    has_media: bool


class RouteWaitingConversationJob(Job):
    kind = "route_waiting_conversation"

    workspace_id: UUID
    conversation_id: UUID


class AnswerWaitingConversationsJob(Job):
    kind = "answer_waiting_conversations"

    workspace_id: UUID


class SendReadReceiptJob(MessageJob):
    kind = "send_read_receipt"
