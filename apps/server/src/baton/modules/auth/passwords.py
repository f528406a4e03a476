from typing import Annotated

from passlib.context import CryptContext
from pydantic import StringConstraints

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 200

Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, StringConstraints(min_length=MIN_PASSWORD_LENGTH)]

# The SHA-256 step removes bcrypt's limit of 72 bytes, which is 24 Chinese characters.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return str(password_context.hash(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None takes as long to refuse as a wrong password."""
    return bool(password_context.verify(password, password_hash))
