"""Bearer token authentication."""

from apiflask import HTTPTokenAuth

from yelpaze.api.context import get_api_context, get_db_session
from yelpaze.models import Profile, Role
from yelpaze.services.tokens import authenticate_token


def verify_token(token: str) -> Profile | None:
    return authenticate_token(get_db_session(), token, get_api_context().token_key)


auth = HTTPTokenAuth()
auth.verify_token(verify_token)
auth.get_user_roles(lambda profile: profile.role)

EDITOR_ROLES = [Role.EDITOR.value]


def get_current_profile() -> Profile:
    profile = auth.current_user
    assert isinstance(profile, Profile), "The view lacks auth_required"
    return profile
