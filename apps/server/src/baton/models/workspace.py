from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from baton.models.base import Base, CreatedAt, PrimaryKey

DEFAULT_HANDOFF_NOTICE = "Thanks for your message. Someone from our team will reply here."


class ChannelFailure(StrEnum):
    """The `DeliveryFailure` values that affect every WhatsApp send of a workspace."""

    CHANNEL_DISCONNECTED = auto()
    NUMBER_NOT_REGISTERED = auto()
    ACCOUNT_RESTRICTED = auto()
    BILLING_PROBLEM = auto()


class Workspace(Base):
    __tablename__ = "workspace"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    created_at: Mapped[CreatedAt]

    assistant_enabled: Mapped[bool] = mapped_column(default=True)
    assistant_knowledge: Mapped[str] = mapped_column(default="", deferred=True)
    handoff_notice: Mapped[str] = mapped_column(default=DEFAULT_HANDOFF_NOTICE)

    whatsapp_phone_number_id: Mapped[str | None] = mapped_column(unique=True)
    whatsapp_business_account_id: Mapped[str | None] = mapped_column(index=True)
    whatsapp_encrypted_access_token: Mapped[str | None]
    whatsapp_display_phone_number: Mapped[str | None]
    whatsapp_verified_name: Mapped[str | None]
    whatsapp_failure: Mapped[ChannelFailure | None]
    whatsapp_failed_at: Mapped[datetime | None]
