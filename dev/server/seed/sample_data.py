from sqlalchemy import select

from baton.core.clock import get_current_time
from baton.core.context import AppContext
from baton.models.member import MemberRole
from baton.models.user import User
from dev.server.seed.accounts import create_member, create_team, create_user, create_workspace
from dev.server.seed.history import generate_history
from dev.server.seed.saved_replies import store_sample_saved_replies
from dev.server.seed.script_writer import ScriptWriter
from dev.server.seed.scripts import load_scripts
from dev.server.seed.templates import store_sample_templates


def seed_database_once(context: AppContext) -> None:
    with context.database.begin() as session:
        if session.scalar(select(User.id).where(User.email == "admin@example.com")):
            return
        team = create_team(session, context.settings)
        store_sample_templates(session, team.workspace)
        store_sample_saved_replies(session, team.workspace)

        now = get_current_time()
        scripts = [*load_scripts(), *generate_history(now)]
        ScriptWriter(session, context.settings, team, now).store_scripts(scripts)

        empty_workspace = create_workspace(session, "Northside Cycles")
        create_member(session, empty_workspace, "empty@example.com", "Erin Walsh", MemberRole.ADMIN)
        create_user(session, "noworkspace@example.com")
