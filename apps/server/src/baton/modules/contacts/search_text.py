from baton.core.text import fold_search_text
from baton.models.contact import Contact


def update_search_text(contact: Contact) -> None:
    """Call after a change to the contact's name, username or phone."""
    searchable_values = [contact.name, contact.whatsapp_username, contact.phone]
    contact.search_text = fold_search_text("\n".join(filter(None, searchable_values)))
