"""Signed session tokens."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy.orm import Session

from yelpaze.errors import ErrorCode, YelpazeError
from yelpaze.models import EditorAccount, Role

ALGORITHM = "HS256"
EDITOR_TOKEN_LIFETIME = timedelta(hours=12)


@dataclass(frozen=True)
class Principal:
    profile_id: UUID
    role: Role


def load_token_key(signing_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(signing_key.get_secret_value(), ALGORITHM)


def issue_reader_token(profile_id: UUID, token_key: jwt.Key) -> str:
    """The token never expires: it is the only credential of an anonymous profile."""
    return jwt.encode({"sub": str(profile_id), "role": Role.READER}, token_key)


def issue_editor_token(account: EditorAccount, token_key: jwt.Key, now: datetime) -> str:
    claims = {
        "sub": str(account.profile_id),
        "role": Role.EDITOR,
        "passwordVersion": account.password_version,
        "exp": now + EDITOR_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, token_key)


def authenticate_token(db_session: Session, token: str, token_key: jwt.Key) -> Principal | None:
    """Return None if `token` is invalid, expired or revoked. A disabled editor is forbidden.

    A reader's token needs no query, so its profile may have been deleted.
    """
    try:
        claims = jwt.decode(
            token, token_key, algorithms=[ALGORITHM], options={"require": ["sub", "role"]}
        )
    except jwt.InvalidTokenError:
        return None
    principal = Principal(UUID(claims["sub"]), Role(claims["role"]))
    if principal.role is Role.READER:
        return principal
    account = db_session.get(EditorAccount, principal.profile_id)
    if account is None:
        return None
    if not account.active:
        raise YelpazeError(ErrorCode.FORBIDDEN, "The editor account is disabled")
    return principal if claims.get("passwordVersion") == account.password_version else None
