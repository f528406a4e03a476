from baton.core.jobs import Job


class SendPasswordResetJob(Job):
    kind = "send_password_reset"

    email: str


class DeleteExpiredPasswordResetsJob(Job):
    kind = "delete_expired_password_resets"
