from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from baton.models.base import Base, CreatedAt, PrimaryKey, WorkspaceId


class Contact(Base):
    __tablename__ = "contact"
    __table_args__ = (
        # A web visitor's phone is unverified, so it is outside the unique index.
        Index(
            None,
            "workspace_id",
            "phone",
            unique=True,
            postgresql_where=text("web_visitor_id IS NULL"),
        ),
        UniqueConstraint("workspace_id", "whatsapp_user_id"),
        UniqueConstraint("workspace_id", "web_visitor_id"),
        Index(
            None,
            "workspace_id",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    name: Mapped[str]
    # A profile name never overwrites a name that a member edited.
    is_name_edited: Mapped[bool] = mapped_column(default=False)
    phone: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")
    search_text: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreatedAt]

    # WhatsApp's `wa_id`, which can differ from the dialable `phone`.
    whatsapp_id: Mapped[str | None]
    # WhatsApp's business-scoped user id (BSUID).
    whatsapp_user_id: Mapped[str | None]
    whatsapp_username: Mapped[str | None]
    web_visitor_id: Mapped[str | None]
