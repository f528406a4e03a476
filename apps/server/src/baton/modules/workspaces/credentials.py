from baton.core.encryption import decrypt_secret, encrypt_secret
from baton.core.settings import Settings
from baton.models.workspace import Workspace
from baton.providers.whatsapp.interface import WhatsAppCredentials


def set_whatsapp_credentials(
    settings: Settings, workspace: Workspace, credentials: WhatsAppCredentials
) -> None:
    workspace.whatsapp_phone_number_id = credentials.phone_number_id
    workspace.whatsapp_business_account_id = credentials.business_account_id
    workspace.whatsapp_encrypted_access_token = encrypt_secret(settings, credentials.access_token)


def get_whatsapp_credentials(
    settings: Settings, workspace: Workspace
) -> WhatsAppCredentials | None:
    """Return None when the workspace has not connected WhatsApp."""
    if not (
        workspace.whatsapp_phone_number_id
        and workspace.whatsapp_business_account_id
        and workspace.whatsapp_encrypted_access_token
    ):
        return None
    return WhatsAppCredentials(
        phone_number_id=workspace.whatsapp_phone_number_id,
        business_account_id=workspace.whatsapp_business_account_id,
        access_token=decrypt_secret(settings, workspace.whatsapp_encrypted_access_token),
    )
