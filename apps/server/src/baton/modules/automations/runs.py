from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from baton.core.clock import get_current_time
from baton.models.automation import AutomationKind, AutomationRun


def record_run(
    session: Session, conversation_id: UUID, kind: AutomationKind, trigger_at: datetime
) -> bool:
    """Record a run, and return False if the automation has already run for `trigger_at`."""
    values = {"trigger_at": trigger_at, "executed_at": get_current_time()}
    recorded_kind = session.scalar(
        insert(AutomationRun)
        .values(conversation_id=conversation_id, kind=kind, **values)
        .on_conflict_do_update(
            index_elements=[AutomationRun.conversation_id, AutomationRun.kind],
            set_=values,
            where=AutomationRun.trigger_at != trigger_at,
        )
        .returning(AutomationRun.kind)
    )
    return recorded_kind is not None
