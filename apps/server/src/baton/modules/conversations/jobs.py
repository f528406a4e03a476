"""Jobs that conversation changes enqueue. The `assistant` and `whatsapp` modules handle them."""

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
