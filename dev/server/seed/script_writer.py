from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from baton.core.jobs import enqueue_job
from baton.core.settings import Settings
from baton.models.contact import Contact
from baton.models.conversation import Conversation
from baton.models.member import Member
from baton.models.message import Message, MessageSender
from baton.models.read_mark import ReadMark
from baton.models.template import Template
from baton.modules.assistant.unanswered_questions import record_unanswered_question
from baton.modules.contacts.search_text import update_search_text
from baton.modules.templates.rendering import render_template_message
from dev.server.seed.accounts import Team
from dev.server.seed.conversation_builder import ConversationBuilder
from dev.server.seed.media import store_attachment
from dev.server.seed.scripts import Script, Step
from dev.simulator.whatsapp.state import convert_phone_to_wa_id


@dataclass(frozen=True)
class ScriptWriter:
    """Stores scripts as conversations of `team`. It sends no message and no notification."""

    session: Session
    settings: Settings
    team: Team
    now: datetime

    @property
    def _members_by_login(self) -> dict[str, Member]:
        team = self.team
        return {"admin": team.admin, "agent": team.agent, "agent2": team.second_agent}

    def store_scripts(self, scripts: list[Script]) -> list[Conversation]:
        builders = [self._run_script(script) for script in scripts]
        conversations = [builder.conversation for builder in builders]
        self.session.add_all(conversations)
        self.session.flush()
        for script, builder in zip(scripts, builders, strict=True):
            self.session.add_all([*builder.periods, *builder.messages, *builder.calls])
            self.session.add_all(self._build_read_marks(builder, script.unread_count))
        self.session.flush()
        for builder in builders:
            for question in builder.unanswered_questions:
                record_unanswered_question(self.session, question)
            if builder.snooze_job:
                enqueue_job(self.session, builder.snooze_job, builder.snooze_job.snoozed_until)
        return conversations

    def _run_script(self, script: Script) -> ConversationBuilder:
        contact = Contact(
            workspace_id=self.team.workspace.id,
            name=script.name or script.phone,
            phone=script.phone,
            notes=script.notes,
            whatsapp_id=convert_phone_to_wa_id(script.phone) if script.phone else None,
            web_visitor_id=None if script.phone else str(uuid4()),
            created_at=self.now - script.steps[0].age,
        )
        update_search_text(contact)
        builder = ConversationBuilder(contact)
        for step in script.steps:
            builder.advance_time(self.now - step.age)
            self._run_step(builder, step)
        return builder

    def _run_step(self, builder: ConversationBuilder, step: Step) -> None:
        members = self._members_by_login
        match step.action, step.actor:
            case "send", "customer":
                builder.receive_message(self._build_message(builder, step))
            case "send", "bot":
                builder.send_assistant_reply(self._build_message(builder, step))
            case "send", login:
                builder.send_agent_message(self._build_message(builder, step), members[login])
            case "hand_off", _:
                builder.hand_off_conversation()
            case "take_over", login:
                builder.take_over_conversation(members[login])
            case "call", login:
                builder.record_call(members[login], step.duration)
            case "snooze", login:
                builder.snooze_conversation(members[login], step.duration)
            case "close", login:
                builder.close_conversation(members[login])

    def _build_message(self, builder: ConversationBuilder, step: Step) -> Message:
        workspace_id = self.team.workspace.id
        message = Message(
            type=step.type,
            body=step.text,
            details=step.details,
            reaction=step.reaction,
            delivery_failure=step.delivery_failure,
        )
        if step.quoted_text:
            ids_by_body = {earlier.body: earlier.id for earlier in builder.messages}
            message.quoted_message_id = ids_by_body[step.quoted_text]
        if step.attachment:
            media = store_attachment(self.settings, workspace_id, step.attachment, step.type)
            if step.actor == "customer" and builder.conversation.contact.whatsapp_id:
                media.provider_media_id = f"sample-{step.attachment.sample_name}"
            message.media = media
        if template := step.template:
            message.template_id = self.session.scalars(
                select(Template.id).filter_by(
                    workspace_id=workspace_id, name=template.name, language=template.language
                )
            ).one()
            render_template_message(self.session, builder.conversation, message, template.variables)
        return message

    def _build_read_marks(self, builder: ConversationBuilder, unread_count: int) -> list[ReadMark]:
        read_messages = builder.messages
        if unread_count:
            received = [item for item in read_messages if item.sender is MessageSender.CUSTOMER]
            read_messages = read_messages[: read_messages.index(received[-unread_count])]
        if not read_messages:
            return []
        return [
            ReadMark(
                member_id=member.id,
                conversation_id=builder.conversation.id,
                last_read_at=read_messages[-1].created_at,
            )
            for member in self._members_by_login.values()
        ]
