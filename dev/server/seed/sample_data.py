from sqlalchemy import select

from baton.core.context import AppContext
from baton.models.member import MemberRole
from baton.models.user import User
from dev.server.seed.accounts import create_member, create_team, create_user, create_workspace
from dev.server.seed.conversation_writer import store_sample_conversation
from dev.server.seed.conversations import build_sample_conversations
from dev.server.seed.media import build_media_conversation
from dev.server.seed.saved_replies import store_sample_saved_replies
from dev.server.seed.templates import store_sample_templates
from dev.server.seed.unanswered_questions import store_sample_unanswered_questions


def seed_database_once(context: AppContext) -> None:
    with context.database.begin() as session:
        if session.scalar(select(User.id).where(User.email == "admin@example.com")):
            return
        team = create_team(session, context.settings)
        store_sample_templates(session, team.workspace)
        store_sample_saved_replies(session, team.workspace)
        for sample in build_sample_conversations(team):
            store_sample_conversation(session, team.workspace, sample)
        media_conversation = build_media_conversation(context.settings, team)
        store_sample_conversation(session, team.workspace, media_conversation)
        store_sample_unanswered_questions(session)
        empty_workspace = create_workspace(session, "Northside Cycles")
        create_member(session, empty_workspace, "empty@example.com", "Erin Walsh", MemberRole.ADMIN)
        create_user(session, "noworkspace@example.com")
