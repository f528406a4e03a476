import hmac
from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet

from baton.core.settings import Settings


def derive_key(settings: Settings, purpose: str) -> bytes:
    """Derive a 32-byte key from `SECRET_KEY`, so that no two purposes share a key."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), purpose.encode(), "sha256")


def create_cipher(settings: Settings) -> Fernet:
    return Fernet(urlsafe_b64encode(derive_key(settings, "stored-secret")))


def encrypt_secret(settings: Settings, plaintext: str) -> str:
    return create_cipher(settings).encrypt(plaintext.encode()).decode()


def decrypt_secret(settings: Settings, ciphertext: str) -> str:
    return create_cipher(settings).decrypt(ciphertext).decode()
