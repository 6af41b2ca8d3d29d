"""Anonymous and editor sign-in."""

from datetime import UTC, datetime
from uuid import UUID

from apiflask import APIBlueprint
from pydantic import Field

from yelpaze.api.context import get_api_context, get_db_session
from yelpaze.api.rate_limits import enforce_rate_limit
from yelpaze.api.schemas import PlainText, RequestSchema, ResponseSchema
from yelpaze.models import Role
from yelpaze.services import editors, profiles, rate_limits, tokens

blueprint = APIBlueprint("sessions", __name__, url_prefix="/session")


class EditorCredentials(RequestSchema):
    username: PlainText = Field(min_length=1)
    password: str = Field(min_length=1)


class Session(ResponseSchema):
    profile_id: UUID
    token: str


@blueprint.post("/anonymous")
@blueprint.output(Session, status_code=201)
@blueprint.doc(responses=[429])
def create_anonymous_session() -> Session:
    enforce_rate_limit(rate_limits.ANONYMOUS_SESSION_LIMIT)
    db_session = get_db_session()
    profile = profiles.create_profile(db_session, Role.READER)
    db_session.commit()
    token = tokens.issue_reader_token(profile.id, get_api_context().token_key)
    return Session(profile_id=profile.id, token=token)


@blueprint.post("/editor")
@blueprint.input(EditorCredentials, arg_name="body")
@blueprint.output(Session, status_code=201)
@blueprint.doc(responses=[401, 429])
def create_editor_session(body: EditorCredentials) -> Session:
    db_session = get_db_session()
    # The attempt counts as failed until it succeeds, so parallel guesses cannot pass the limit.
    counter_key = enforce_rate_limit(
        rate_limits.FAILED_SIGN_IN_LIMIT, editors.normalize_username(body.username)
    )
    db_session.commit()
    account = editors.authenticate_editor(db_session, body.username, body.password)
    rate_limits.decrement_request_count(db_session, counter_key)
    db_session.commit()
    token = tokens.issue_editor_token(account, get_api_context().token_key, datetime.now(UTC))
    return Session(profile_id=account.profile_id, token=token)
