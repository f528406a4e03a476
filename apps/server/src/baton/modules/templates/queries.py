from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from baton.core.errors import NotFoundError
from baton.models.template import Template
from baton.modules.templates.schemas import TemplatePage, TemplateResponse
from baton.modules.templates.sections import build_sections, find_unsupported_reason
from baton.providers.whatsapp.templates import TemplateComponent


def build_template_response(template: Template) -> TemplateResponse:
    components = [TemplateComponent.model_validate(item) for item in template.components]
    return TemplateResponse(
        id=template.id,
        workspace_id=template.workspace_id,
        name=template.name,
        language=template.language,
        category=template.category,
        body=template.body,
        variable_count=template.variable_count,
        approved=template.approved,
        sections=build_sections(components),
        unsupported_reason=find_unsupported_reason(template.category, components),
    )


def list_approved_templates(session: Session, workspace_id: UUID) -> TemplatePage:
    templates = session.scalars(
        select(Template)
        .where(Template.workspace_id == workspace_id, Template.approved)
        .order_by(Template.name, Template.language)
    )
    return TemplatePage(items=[build_template_response(template) for template in templates])


def get_template(
    session: Session, workspace_id: UUID, template_id: UUID | None
) -> TemplateResponse:
    template = session.scalar(
        select(Template).where(Template.workspace_id == workspace_id, Template.id == template_id)
    )
    if template is None:
        raise NotFoundError(f"template_id={template_id} does not exist")
    return build_template_response(template)
