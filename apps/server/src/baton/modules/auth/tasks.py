from datetime import timedelta

from sqlalchemy import delete, exists, update

from baton.core.clock import get_current_time
from baton.core.context import AppContext
from baton.core.jobs import Job
from baton.core.tasks import Task
from baton.models.auth_session import AuthSession
from baton.models.member import Member


class DeleteExpiredSessionsJob(Job):
    kind = "delete_expired_sessions"


def delete_expired_sessions(context: AppContext, _job: DeleteExpiredSessionsJob) -> None:
    """A member whose last session has expired is signed out, so their pushes stop too."""
    with context.database.begin() as session:
        member_ids = session.scalars(
            delete(AuthSession)
            .where(AuthSession.expires_at <= get_current_time())
            .returning(AuthSession.member_id)
        )
        session.execute(
            update(Member)
            .where(
                Member.id.in_(set(member_ids)), ~exists().where(AuthSession.member_id == Member.id)
            )
            .values(push_token=None, push_platform=None)
        )


TASKS = [Task(DeleteExpiredSessionsJob, delete_expired_sessions, interval=timedelta(hours=1))]
