from baton.core.text import fold_search_text
from baton.models.contact import Contact


def build_search_text(*values: str | None) -> str:
    return fold_search_text("\n".join(filter(None, values)))


def update_search_text(contact: Contact) -> None:
    """Call after a change to the contact's name, username or phone."""
    contact.search_text = build_search_text(contact.name, contact.whatsapp_username, contact.phone)
