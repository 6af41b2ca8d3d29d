"""Editor accounts."""

from sqlalchemy import select
from sqlalchemy.orm import Session
from werkzeug.security import check_password_hash, generate_password_hash

from yelpaze.domain.turkish import fold_text
from yelpaze.errors import ErrorCode, YelpazeError
from yelpaze.models import EditorAccount, Role
from yelpaze.services.profiles import create_profile

MIN_PASSWORD_LENGTH = 12


def find_editor(db_session: Session, username: str) -> EditorAccount | None:
    return db_session.scalar(
        select(EditorAccount).where(EditorAccount.username == normalize_username(username))
    )


def normalize_username(username: str) -> str:
    """Phone keyboards add capitals and trailing spaces; neither changes a username."""
    return fold_text(username).strip()


def create_editor(db_session: Session, username: str, password: str) -> EditorAccount:
    if not normalize_username(username):
        raise YelpazeError(ErrorCode.INVALID_INPUT, "username must not be blank")
    if find_editor(db_session, username) is not None:
        raise YelpazeError(ErrorCode.INVALID_INPUT, f"Editor {username} already exists")
    account = EditorAccount(
        username=normalize_username(username),
        password_hash=_hash_password(password),
        profile_id=create_profile(db_session, Role.EDITOR).id,
    )
    db_session.add(account)
    db_session.flush()
    return account


def reset_editor(db_session: Session, username: str, password: str) -> None:
    """Set the password, end the account's sessions and enable it."""
    account = _get_editor(db_session, username)
    account.password_hash = _hash_password(password)
    account.password_version += 1
    account.active = True


def disable_editor(db_session: Session, username: str) -> None:
    _get_editor(db_session, username).active = False


def authenticate_editor(db_session: Session, username: str, password: str) -> EditorAccount:
    account = find_editor(db_session, username)
    if account is None:
        # Takes as long as a password check, so that timing does not reveal which usernames exist.
        generate_password_hash(password)
    elif check_password_hash(account.password_hash, password) and account.active:
        return account
    raise YelpazeError(ErrorCode.INVALID_CREDENTIALS, "username or password is incorrect")


def _get_editor(db_session: Session, username: str) -> EditorAccount:
    account = find_editor(db_session, username)
    if account is None:
        raise YelpazeError(ErrorCode.NOT_FOUND, f"Editor {username} does not exist")
    return account


def _hash_password(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise YelpazeError(
            ErrorCode.INVALID_INPUT, f"password must have at least {MIN_PASSWORD_LENGTH} characters"
        )
    return generate_password_hash(password)
