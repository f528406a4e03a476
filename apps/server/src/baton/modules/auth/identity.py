from dataclasses import dataclass
from uuid import UUID

from baton.models.member import Member
from baton.models.workspace import Workspace


@dataclass(frozen=True)
class Identity:
    """The authenticated caller. Both rows are detached: load them again to change them."""

    auth_session_id: UUID
    member: Member
    workspace: Workspace
