"""The development editor account, whose login is in dev/editor-login.json."""

from pathlib import Path

from pydantic import BaseModel
from sqlalchemy.orm import Session
from werkzeug.security import check_password_hash

from yelpaze.services.editors import create_editor, find_editor, reset_editor

EDITOR_LOGIN_PATH = Path(__file__).parent.parent / "editor-login.json"


class EditorLogin(BaseModel):
    username: str
    password: str


def load_editor_login() -> EditorLogin:
    return EditorLogin.model_validate_json(EDITOR_LOGIN_PATH.read_bytes())


def store_editor(db_session: Session, login: EditorLogin) -> None:
    """Make `login` valid. The editor's sessions end only if the password has changed."""
    account = find_editor(db_session, login.username)
    if account is None:
        create_editor(db_session, login.username, login.password)
    elif not check_password_hash(account.password_hash, login.password):
        reset_editor(db_session, login.username, login.password)
