from sqlalchemy.orm import Session

from baton.core.clock import get_current_time
from baton.models.workspace import Workspace
from baton.modules.templates.synchronization import store_listing
from baton.providers.whatsapp.templates import ListedTemplate
from dev.simulator.whatsapp.sample_templates import build_sample_templates


def store_sample_templates(session: Session, workspace: Workspace) -> None:
    """Store what a sync would, without the simulator, which starts after seeding."""
    templates = [ListedTemplate.model_validate(item) for item in build_sample_templates()]
    store_listing(session, workspace.id, templates, get_current_time())
