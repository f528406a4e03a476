"""Builds a conversation's rows in memory, with past timestamps.

The services cannot do this: they take the database's time and enqueue sends.
"""

from datetime import datetime, timedelta
from uuid import uuid4

from baton.core.text import fold_search_text
from baton.models.call import Call, CallState
from baton.models.contact import Contact
from baton.models.conversation import (
    Conversation,
    ConversationMode,
    ConversationSource,
    ConversationStatus,
)
from baton.models.conversation_period import ConversationPeriod
from baton.models.member import Member
from baton.models.message import (
    INTERNAL_MESSAGE_TYPES,
    DeliveryStatus,
    Message,
    MessageSender,
    MessageType,
)
from baton.models.message_codes import SystemEventKind
from baton.models.workspace import DEFAULT_HANDOFF_NOTICE
from baton.modules.calls.outcome_text import describe_outcome
from baton.modules.conversations.handoff import HandoffReason
from baton.modules.conversations.preview import build_preview
from baton.modules.intake.service import record_customer_activity
from baton.modules.snooze.jobs import EndSnoozeJob
from dev.simulator.whatsapp.webhooks import generate_message_id

MIN_MESSAGE_INTERVAL = timedelta(seconds=1)


class ConversationBuilder:
    def __init__(self, contact: Contact) -> None:
        self.conversation = Conversation(
            id=uuid4(),
            workspace_id=contact.workspace_id,
            contact=contact,
            source=ConversationSource.WHATSAPP if contact.phone else ConversationSource.WEB,
        )
        self.messages: list[Message] = []
        self.periods: list[ConversationPeriod] = []
        self.calls: list[Call] = []
        self.unanswered_questions: list[Message] = []
        self.snooze_job: EndSnoozeJob | None = None
        self._time = contact.created_at
        self._keys = {"workspace_id": contact.workspace_id, "conversation_id": self.conversation.id}
        self._open_period()

    def advance_time(self, time: datetime) -> None:
        self._time = max(self._time, time)

    def receive_message(self, message: Message) -> None:
        if self.conversation.status is ConversationStatus.CLOSED:
            self._open_period()
            self._append_event(SystemEventKind.STATUS_CHANGE, "Reopened by a new message")
        self._append_message(message, MessageSender.CUSTOMER)
        record_customer_activity(self.conversation, message)
        if self.conversation.mode is ConversationMode.HUMAN:
            self._record_agent_needed(message)

    def send_assistant_reply(self, reply: Message) -> None:
        self._append_outbound_message(reply, MessageSender.BOT)
        self.conversation.awaiting_reply_since = None
        period = self.periods[-1]
        period.first_assistant_reply_at = period.first_assistant_reply_at or reply.created_at

    def send_agent_message(self, message: Message, member: Member) -> None:
        message.member_id = member.id
        if message.type is MessageType.NOTE:
            self._append_message(message, MessageSender.AGENT)
            return
        self._append_outbound_message(message, MessageSender.AGENT)
        self.conversation.has_failed_delivery = message.delivery_failure is not None
        if message.delivery_failure:
            message.delivery, message.external_id = DeliveryStatus.FAILED, None
        else:
            self.conversation.awaiting_reply_since = None
        period = self.periods[-1]
        if period.first_agent_reply_at is None:
            period.first_agent_reply_at = message.created_at
            period.first_agent_reply_member_id = member.id

    def hand_off_conversation(self) -> None:
        question = self.messages[-1]
        reason = HandoffReason.UNREADABLE_ATTACHMENT
        if question.type is MessageType.TEXT:
            reason = HandoffReason.HANDED_OVER
            self.unanswered_questions.append(question)
        self.conversation.mode = ConversationMode.HUMAN
        event = self._append_event(SystemEventKind.HANDOFF, "Assistant unavailable")
        event.details = {"handoff_reason": reason}
        self._record_agent_needed(event)
        notice = Message(type=MessageType.TEXT, body=DEFAULT_HANDOFF_NOTICE)
        self._append_outbound_message(notice, MessageSender.SYSTEM)

    def take_over_conversation(self, member: Member) -> None:
        self.conversation.assignee_member_id = member.id
        self.conversation.mode = ConversationMode.HUMAN
        self.conversation.status = ConversationStatus.IN_PROGRESS
        self._append_event(SystemEventKind.TAKE_OVER, f"{member.display_name} took over", member)

    def snooze_conversation(self, member: Member, duration: timedelta) -> None:
        self.conversation.snoozed_until = self._time + duration
        self.snooze_job = EndSnoozeJob(
            **self._keys, member_id=member.id, snoozed_until=self.conversation.snoozed_until
        )
        body = f"{member.display_name} snoozed the chat"
        self._append_event(SystemEventKind.SNOOZE, body, member)

    def close_conversation(self, member: Member) -> None:
        self.conversation.status = ConversationStatus.CLOSED
        self.conversation.awaiting_reply_since = self.conversation.snoozed_until = None
        self.periods[-1].closed_at, self.periods[-1].closed_by_member_id = self._time, member.id
        body = f"{member.display_name} closed the chat"
        self._append_event(SystemEventKind.STATUS_CHANGE, body, member)

    def record_call(self, member: Member, duration: timedelta) -> None:
        started_at, self._time = self._time, self._time + duration
        call = Call(
            **self._keys,
            member_id=member.id,
            provider_call_id=str(uuid4()),
            agent_phone=member.callback_phone,
            customer_phone=self.conversation.contact.phone,
            state=CallState.COMPLETED,
            started_at=started_at,
            agent_dialed_at=started_at,
            customer_dialed_at=started_at,
            connected_at=started_at,
            ended_at=self._time,
            duration_s=round(duration.total_seconds()),
        )
        self.calls.append(call)
        body = describe_outcome(call, member.display_name)
        self._append_event(SystemEventKind.CALL, body, member)

    def _open_period(self) -> None:
        self.conversation.status = ConversationStatus.OPEN
        self.conversation.mode = ConversationMode.BOT
        self.conversation.assignee_member_id = None
        opened_at = self._time - MIN_MESSAGE_INTERVAL
        self.periods.append(ConversationPeriod(**self._keys, opened_at=opened_at))

    def _record_agent_needed(self, cause: Message) -> None:
        period = self.periods[-1]
        period.first_agent_needed_at = period.first_agent_needed_at or cause.created_at

    def _append_event(
        self, kind: SystemEventKind, body: str, actor: Member | None = None
    ) -> Message:
        member_id = actor.id if actor else None
        event = Message(type=MessageType.EVENT, event_kind=kind, body=body, member_id=member_id)
        self._append_message(event, MessageSender.SYSTEM)
        return event

    def _append_outbound_message(self, message: Message, sender: MessageSender) -> None:
        self._append_message(message, sender)
        message.delivery = DeliveryStatus.READ

    def _append_message(self, message: Message, sender: MessageSender) -> None:
        conversation = self.conversation
        message.id, message.sender, message.created_at = uuid4(), sender, self._time
        message.workspace_id, message.conversation_id = conversation.workspace_id, conversation.id
        message.delivery = DeliveryStatus.DELIVERED
        message.search_text = "" if message.event_kind else fold_search_text(message.body)
        self.messages.append(message)
        self._time += MIN_MESSAGE_INTERVAL
        if message.type in INTERNAL_MESSAGE_TYPES:
            return
        if conversation.source is ConversationSource.WHATSAPP:
            message.external_id = generate_message_id()
            if sender is MessageSender.CUSTOMER:
                message.provider_sent_at = message.created_at
        if sender is MessageSender.SYSTEM:
            return
        conversation.last_message_at = message.created_at
        conversation.last_message_id = message.id
        conversation.last_message_sender = sender
        conversation.last_message_member_id = message.member_id
        conversation.last_preview = build_preview(message)
