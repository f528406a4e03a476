from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from baton.models.base import Base, WorkspaceId


class ContactAlias(Base):
    """A WhatsApp identifier that a contact had earlier. Delayed webhooks still carry it."""

    __tablename__ = "contact_alias"

    workspace_id: Mapped[WorkspaceId] = mapped_column(primary_key=True)
    # A business-scoped user id or a `wa_id`; their formats do not overlap.
    identifier: Mapped[str] = mapped_column(primary_key=True)
    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contact.id", ondelete="CASCADE"), index=True
    )
