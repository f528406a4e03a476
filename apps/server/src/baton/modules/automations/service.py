from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from baton.models.automation import AutomationSettings
from baton.models.workspace import Workspace
from baton.modules.automations.schemas import Automations, OpeningHours

DEFAULT_AUTOMATIONS = Automations(
    away_message_enabled=False,
    away_message="We are closed right now. We will reply as soon as we open.",
    time_zone="UTC",
    business_hours=[
        OpeningHours(weekday=weekday, opens_at="09:00", closes_at="17:00") for weekday in range(5)
    ],
    assignment_enabled=False,
    reminder_enabled=False,
    reminder_minutes=15,
    window_warning_enabled=False,
    idle_close_enabled=False,
    idle_close_hours=24,
)


def get_automations(session: Session, workspace_id: UUID) -> Automations:
    statement = (
        select(AutomationSettings.__table__, Workspace.time_zone)
        .join(Workspace)
        .where(Workspace.id == workspace_id)
    )
    row = session.execute(statement).mappings().first()
    if row is None:
        return DEFAULT_AUTOMATIONS
    return Automations.model_validate({name: row[name] for name in Automations.model_fields})


def update_automations(
    session: Session, workspace_id: UUID, automations: Automations
) -> Automations:
    session.get_one(Workspace, workspace_id).time_zone = automations.time_zone
    values = automations.model_dump(exclude={"time_zone"})
    session.execute(
        insert(AutomationSettings)
        .values(workspace_id=workspace_id, **values)
        .on_conflict_do_update(index_elements=[AutomationSettings.workspace_id], set_=values)
    )
    return automations
