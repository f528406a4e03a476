from sqlalchemy.orm import Session

from baton.models.saved_reply import SavedReply
from baton.models.workspace import Workspace

BODIES_BY_SHORTCUT = {
    "hello": "Hi {name}, thanks for writing. How can I help?",
    "order": "Could you send me your order number, {name}? I'll look it up.",
    "photo": "Sorry about that, {name}. Could you send us a photo?",
    "thanks": "You're welcome, {name}. Write any time.",
}


def store_sample_saved_replies(session: Session, workspace: Workspace) -> None:
    session.add_all(
        SavedReply(workspace_id=workspace.id, shortcut=shortcut, body=body)
        for shortcut, body in BODIES_BY_SHORTCUT.items()
    )
