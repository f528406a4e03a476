"""Finds and runs the timed automations that are due.

Each is a query over the current state, so a reply or a changed setting needs no cancellation.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Exists, Select, and_, bindparam, exists, or_, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from baton.core.clock import get_current_time
from baton.core.database import Database
from baton.models.automation import AutomationKind, AutomationRun, AutomationSettings
from baton.models.conversation import (
    REPLY_WINDOW,
    Conversation,
    ConversationMode,
    ConversationSource,
    ConversationStatus,
)
from baton.models.message import MessageSender
from baton.models.workspace import Workspace
from baton.modules.automations import timed_actions
from baton.modules.automations.runs import record_run
from baton.modules.conversations.locking import lock_conversation

BATCH_SIZE = 500
WINDOW_WARNING_AGE = REPLY_WINDOW - timedelta(hours=2)

NOW = bindparam("now", type_=Conversation.last_message_at.type)
REMINDER_DELAY = AutomationSettings.reminder_minutes * timedelta(minutes=1)
IDLE_DELAY = AutomationSettings.idle_close_hours * timedelta(hours=1)
NEEDS_AGENT = and_(
    Conversation.awaiting_reply_since.is_not(None),
    or_(Conversation.mode == ConversationMode.HUMAN, ~Workspace.assistant_enabled),
)
NEEDS_REMINDER = and_(
    AutomationSettings.reminder_enabled, NEEDS_AGENT, Conversation.snoozed_until.is_(None)
)


def build_run_exists(kind: AutomationKind, trigger_at: InstrumentedAttribute[Any]) -> Exists:
    return exists().where(
        AutomationRun.conversation_id == Conversation.id,
        AutomationRun.kind == kind,
        AutomationRun.trigger_at == trigger_at,
    )


@dataclass(frozen=True)
class TimedAutomation:
    kind: AutomationKind
    trigger_at: InstrumentedAttribute[Any]
    is_due: ColumnElement[bool]
    apply_action: Callable[[Session, Conversation], None]

    def select_due_conversations(self) -> Select[Any, Any, datetime]:
        return (
            select(Conversation.workspace_id, Conversation.id, self.trigger_at.label("trigger_at"))
            .join(Workspace)
            .join(AutomationSettings)
            .where(self.is_due, ~build_run_exists(self.kind, self.trigger_at))
        )


TIMED_AUTOMATIONS = [
    TimedAutomation(
        AutomationKind.ASSIGNEE_REMINDER,
        Conversation.awaiting_reply_since,
        and_(NEEDS_REMINDER, Conversation.awaiting_reply_since <= NOW - REMINDER_DELAY),
        timed_actions.remind_assignee,
    ),
    TimedAutomation(
        AutomationKind.ADMIN_REMINDER,
        Conversation.awaiting_reply_since,
        and_(
            NEEDS_REMINDER,
            build_run_exists(
                AutomationKind.ASSIGNEE_REMINDER, Conversation.awaiting_reply_since
            ).where(AutomationRun.executed_at <= NOW - REMINDER_DELAY),
        ),
        timed_actions.remind_admins,
    ),
    TimedAutomation(
        AutomationKind.WINDOW_WARNING,
        Conversation.last_customer_message_at,
        and_(
            AutomationSettings.window_warning_enabled,
            NEEDS_AGENT,
            Conversation.source == ConversationSource.WHATSAPP,
            Conversation.last_customer_message_at.between(
                NOW - REPLY_WINDOW, NOW - WINDOW_WARNING_AGE
            ),
        ),
        timed_actions.warn_about_window,
    ),
    TimedAutomation(
        AutomationKind.IDLE_CLOSE,
        Conversation.last_message_at,
        and_(
            AutomationSettings.idle_close_enabled,
            Conversation.status.in_([ConversationStatus.OPEN, ConversationStatus.IN_PROGRESS]),
            Conversation.mode == ConversationMode.BOT,
            Conversation.last_message_sender == MessageSender.BOT,
            Conversation.awaiting_reply_since.is_(None),
            Conversation.snoozed_until.is_(None),
            Conversation.last_message_at <= NOW - IDLE_DELAY,
        ),
        timed_actions.close_idle_conversation,
    ),
]


def run_timed_automation(database: Database, automation: TimedAutomation) -> None:
    statement = automation.select_due_conversations()
    parameters = {"now": get_current_time()}
    with database.begin() as session:
        candidates = session.execute(statement.limit(BATCH_SIZE), parameters).all()
    for workspace_id, conversation_id, _ in candidates:
        with database.begin() as session:
            conversation = lock_conversation(session, workspace_id, conversation_id)
            # A reply can arrive between the first query and the lock.
            due_row = session.execute(
                statement.where(Conversation.id == conversation_id), parameters
            ).first()
            if due_row:
                record_run(session, conversation_id, automation.kind, due_row.trigger_at)
                automation.apply_action(session, conversation)
