from baton.core.jobs import Job


class SendInvitationJob(Job):
    kind = "send_invitation"

    encrypted_token: str


class DeleteExpiredInvitationsJob(Job):
    kind = "delete_expired_invitations"
