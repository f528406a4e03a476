from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from pathlib import Path
from uuid import uuid4

from sqlalchemy.orm import Session

from baton.core.clock import get_current_time
from baton.core.settings import Settings
from baton.models.member import Member, MemberRole
from baton.models.user import User
from baton.models.workspace import Workspace
from baton.modules.auth.passwords import password_context
from baton.modules.workspaces.credentials import set_whatsapp_credentials
from baton.providers.whatsapp.interface import WhatsAppCredentials
from dev.server.seed.logins import PASSWORD
from dev.server.seed.templates import store_sample_templates
from dev.simulator.whatsapp import account

KNOWLEDGE = (Path(__file__).parent / "knowledge.txt").read_text(encoding="utf-8").strip()
MEMBERSHIP_AGE = timedelta(days=365)


@dataclass(frozen=True)
class Team:
    workspace: Workspace
    admin: Member
    agent: Member
    second_agent: Member


@dataclass(frozen=True)
class IsolatedWorkspace:
    """Its logins are `admin`, `agent` and `agent2` at `email_domain`."""

    phone_number_id: str
    email_domain: str


@cache
def get_password_hash() -> str:
    # The minimum cost keeps sign-in fast in tests; this password is public.
    return str(password_context.copy(bcrypt_sha256__rounds=4).hash(PASSWORD))


def create_user(session: Session, email: str) -> User:
    user = User(email=email, password_hash=get_password_hash())
    session.add(user)
    session.flush()
    return user


def create_member(
    session: Session,
    workspace: Workspace,
    email: str,
    display_name: str,
    role: MemberRole = MemberRole.AGENT,
    callback_phone: str | None = None,
) -> Member:
    member = Member(
        workspace_id=workspace.id,
        user_id=create_user(session, email).id,
        email=email,
        display_name=display_name,
        role=role,
        callback_phone=callback_phone,
        created_at=get_current_time() - MEMBERSHIP_AGE,
    )
    session.add(member)
    session.flush()
    return member


def create_workspace(session: Session, name: str) -> Workspace:
    workspace = Workspace(name=name)
    session.add(workspace)
    session.flush()
    return workspace


def create_team(
    session: Session,
    settings: Settings,
    email_domain: str = "example.com",
    phone_number_id: str = account.PHONE_NUMBER_ID,
) -> Team:
    workspace = create_workspace(session, "Fernhill Coffee")
    workspace.assistant_knowledge = KNOWLEDGE
    credentials = WhatsAppCredentials(
        phone_number_id, account.BUSINESS_ACCOUNT_ID, account.ACCESS_TOKEN
    )
    set_whatsapp_credentials(settings, workspace, credentials)
    workspace.whatsapp_display_phone_number = account.FORMATTED_PHONE_NUMBER
    workspace.whatsapp_verified_name = account.VERIFIED_NAME
    admin, agent, second_agent = (
        create_member(session, workspace, f"{login}@{email_domain}", name, role, phone)
        for login, name, role, phone in [
            ("admin", "Maya Okafor", MemberRole.ADMIN, "+447700900456"),
            ("agent", "Jonas Lind", MemberRole.AGENT, "+447700900457"),
            ("agent2", "Sofia Rossi", MemberRole.AGENT, "+447700900458"),
        ]
    )
    return Team(workspace, admin, agent, second_agent)


def create_isolated_workspace(session: Session, settings: Settings) -> IsolatedWorkspace:
    """Create a team with no conversations, so that an end-to-end test shares no data."""
    phone_number_id = str(uuid4().int)[:15]
    email_domain = f"team{phone_number_id}.example.com"
    team = create_team(session, settings, email_domain, phone_number_id)
    store_sample_templates(session, team.workspace)
    return IsolatedWorkspace(phone_number_id, email_domain)
