from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from baton.core.clock import get_current_time
from baton.core.context import AppContext
from baton.core.jobs import enqueue_job
from baton.models.template import Template
from baton.models.workspace import Workspace
from baton.modules.templates.jobs import SyncTemplatesJob
from baton.modules.templates.sections import build_sections
from baton.modules.workspaces.credentials import get_whatsapp_credentials
from baton.modules.workspaces.locking import lock_workspace
from baton.providers.whatsapp.templates import ListedTemplate

# These webhooks do not carry the whole template, so each one causes a new listing.
TEMPLATE_WEBHOOK_FIELDS = {
    "message_template_status_update",
    "message_template_components_update",
    "template_category_update",
}


def enqueue_template_syncs(session: Session, business_account_id: str | None = None) -> None:
    """Enqueue a sync for each workspace of `business_account_id`, or of any account if None."""
    statement = select(Workspace.id).where(Workspace.whatsapp_business_account_id.is_not(None))
    if business_account_id is not None:
        statement = statement.where(Workspace.whatsapp_business_account_id == business_account_id)
    for workspace_id in session.scalars(statement).all():
        enqueue_job(session, SyncTemplatesJob(workspace_id=workspace_id))


def sync_templates(context: AppContext, workspace_id: UUID) -> None:
    """Raises WhatsAppError, and changes nothing, if any page of the listing fails."""
    listed_at = get_current_time()
    with context.database.begin() as session:
        workspace = session.get_one(Workspace, workspace_id)
    credentials = get_whatsapp_credentials(context.settings, workspace)
    templates = context.providers.whatsapp.list_templates(credentials) if credentials else []
    with context.database.begin() as session:
        store_listing(session, workspace_id, templates, listed_at)


def store_listing(
    session: Session, workspace_id: UUID, templates: list[ListedTemplate], listed_at: datetime
) -> None:
    # Without this lock, two listings in different orders could deadlock on the template rows.
    lock_workspace(session, workspace_id)
    is_outdated = Template.listed_at < listed_at
    for template in templates:
        values = build_column_values(template) | {"listed_at": listed_at}
        session.execute(
            insert(Template)
            .values(workspace_id=workspace_id, external_id=template.id, **values)
            .on_conflict_do_update(
                index_elements=[Template.workspace_id, Template.external_id],
                set_=values,
                where=is_outdated,
            )
        )
    session.execute(
        update(Template)
        .where(Template.workspace_id == workspace_id, is_outdated)
        .values(approved=False, listed_at=listed_at)
    )


def build_column_values(template: ListedTemplate) -> dict[str, Any]:
    components = template.components
    return {
        "name": template.name,
        "language": template.language,
        "category": template.category,
        "approved": template.status == "APPROVED",
        "body": next((component.text for component in components if component.type == "BODY"), ""),
        "variable_count": sum(len(section.variables) for section in build_sections(components)),
        "components": [component.model_dump(exclude_unset=True) for component in components],
    }
