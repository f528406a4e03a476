"""Reactions, edits and deletions. A message's revisions are replayed in the order of sending."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from baton.models.contact import Contact
from baton.models.conversation import Conversation
from baton.models.message import Message, MessageSender, MessageType
from baton.models.message_revision import MessageRevision, RevisionKind
from baton.modules.conversations.locking import lock_message
from baton.modules.conversations.message_updates import propagate_message_update
from baton.modules.messages.awaiting_reply import exclude_deleted_questions
from baton.modules.whatsapp_webhook.content_schemas import (
    EditContent,
    ReactionContent,
    RevokeContent,
)
from baton.modules.whatsapp_webhook.queries import find_referenced_message_id
from baton.modules.whatsapp_webhook.schemas import WebhookEcho, WebhookMessage
from baton.modules.whatsapp_webhook.validation import parse_item

REVISIONS_STATEMENT = (
    select(MessageRevision)
    .where(
        MessageRevision.contact_id == bindparam("contact_id"),
        MessageRevision.target_external_id == bindparam("external_id"),
    )
    .order_by(MessageRevision.provider_sent_at, MessageRevision.created_at)
)


def parse_revision(item: WebhookMessage) -> MessageRevision | None:
    """Return None when `item` is not a reaction, edit or deletion with readable content."""
    if item.type == "reaction" and (reaction := parse_item(ReactionContent, item.content)):
        return build_revision(item, RevisionKind.REACTION, reaction.message_id, reaction.emoji)
    if item.type == "revoke" and (revoke := parse_item(RevokeContent, item.content)):
        return build_revision(item, RevisionKind.DELETION, revoke.original_message_id, "")
    if item.type == "edit" and (edit := parse_item(EditContent, item.content)):
        return build_revision(item, RevisionKind.EDIT, edit.original_message_id, edit.text)
    return None


def build_revision(
    item: WebhookMessage, kind: RevisionKind, target_external_id: str, text: str
) -> MessageRevision:
    return MessageRevision(
        external_id=item.id,
        target_external_id=target_external_id,
        kind=kind,
        is_echo=isinstance(item, WebhookEcho),
        text=text,
        provider_sent_at=item.timestamp,
    )


def store_revision(session: Session, contact: Contact, revision: MessageRevision) -> None:
    if session.get(MessageRevision, (contact.workspace_id, revision.external_id)):
        return
    revision.workspace_id, revision.contact_id = contact.workspace_id, contact.id
    session.add(revision)
    if message_id := find_referenced_message_id(session, contact, revision.target_external_id):
        revise_stored_message(session, *lock_message(session, message_id))


def revise_stored_message(session: Session, conversation: Conversation, message: Message) -> None:
    if revisions := list_revisions(session, conversation.contact_id, message):
        apply_revisions(message, revisions)
        propagate_message_update(session, conversation, message)
    if message.deleted_at:
        exclude_deleted_questions(session, conversation)


def list_revisions(
    session: Session, contact_id: UUID, message: Message
) -> Sequence[MessageRevision]:
    parameters = {"contact_id": contact_id, "external_id": message.external_id}
    return session.scalars(REVISIONS_STATEMENT, parameters).all()


def apply_revisions(message: Message, revisions: Sequence[MessageRevision]) -> None:
    is_business_message = message.sender is not MessageSender.CUSTOMER
    for revision in revisions:
        is_by_author = revision.is_echo == is_business_message
        if revision.kind is RevisionKind.REACTION and not revision.is_echo:
            message.reaction = revision.text or None
        elif revision.kind is RevisionKind.EDIT and is_by_author:
            message.body, message.edited_at = revision.text, revision.provider_sent_at
        elif revision.kind is RevisionKind.DELETION and is_by_author:
            message.deleted_at = revision.provider_sent_at
    if message.deleted_at:
        erase_content(message, revisions)


def erase_content(message: Message, revisions: Sequence[MessageRevision]) -> None:
    message.type, message.body = MessageType.TEXT, ""
    message.media = message.details = message.reaction = message.edited_at = None
    message.quoted_message_id, message.is_quote_unavailable = None, False
    message.is_awaiting_assistant = False
    for revision in revisions:
        revision.text = ""
