from uuid import UUID

from baton.core.jobs import Job


class SendPushJob(Job):
    """Each recipient has their own job, so that a retry repeats no other recipient's push."""

    kind = "send_push"

    notification_id: UUID
    member_id: UUID
    # The conversation's id, or the notification's id if it has no conversation.
    collapse_key: UUID

    def get_ordering_key(self) -> str:
        # A retried push must not replace a newer one on the phone.
        return f"push:{self.member_id}:{self.collapse_key}"
