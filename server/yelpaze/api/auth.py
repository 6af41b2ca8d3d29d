"""Bearer token authentication."""

from apiflask import HTTPTokenAuth
from flask import g

from yelpaze.api.context import get_api_context, get_db_session, is_read_request
from yelpaze.models import Profile, Role
from yelpaze.services.profiles import find_profile
from yelpaze.services.tokens import Principal, authenticate_token


def verify_token(token: str) -> Principal | None:
    """Refuse a deleted profile's read. A write is refused where it locks the profile's row."""
    db_session = get_db_session()
    principal = authenticate_token(db_session, token, get_api_context().token_key)
    if principal is None or not is_read_request():
        return principal
    profile = find_profile(db_session, principal.profile_id)
    if profile is None or profile.role is not principal.role:
        return None
    g.profile = profile
    return principal


auth = HTTPTokenAuth()
auth.verify_token(verify_token)
auth.get_user_roles(lambda principal: principal.role)

EDITOR_ROLES = [Role.EDITOR.value]


def get_principal() -> Principal:
    principal = auth.current_user
    assert isinstance(principal, Principal), "The view lacks auth_required"
    return principal


def get_current_profile() -> Profile:
    profile = g.get("profile")
    assert isinstance(profile, Profile), "Only an authenticated read request loads the profile"
    return profile
