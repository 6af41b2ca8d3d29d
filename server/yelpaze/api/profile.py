"""The reader's own profile."""

from datetime import time
from typing import Annotated, Self
from uuid import UUID
from zoneinfo import available_timezones

from apiflask import APIBlueprint
from pydantic import (
    AfterValidator,
    Field,
    PlainSerializer,
    WithJsonSchema,
    field_validator,
    model_validator,
)

from yelpaze.api.auth import auth, get_current_profile, get_principal
from yelpaze.api.context import get_db_session
from yelpaze.api.schemas import RequestSchema, ResponseSchema
from yelpaze.domain.categories import MIN_INTEREST_COUNT, Category
from yelpaze.errors import ErrorCode, YelpazeError
from yelpaze.models import Role, ThemePreference
from yelpaze.models.profile import DEFAULT_TIME_ZONE
from yelpaze.services import profiles

TIME_ZONES = available_timezones()

blueprint = APIBlueprint("profile", __name__)


def check_time_is_local(value: time) -> time:
    if value.tzinfo is not None:
        raise ValueError("must have no UTC offset; timeZone gives the zone")
    return value


LocalTime = Annotated[
    time,
    AfterValidator(check_time_is_local),
    PlainSerializer(lambda value: value.isoformat("minutes"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"}),
]


class ProfileSettings(RequestSchema):
    categories: list[Category] = Field(min_length=MIN_INTEREST_COUNT)
    theme: ThemePreference = ThemePreference.SYSTEM
    notify_important: bool = False
    quiet_start: LocalTime | None = None
    quiet_end: LocalTime | None = None
    time_zone: str = Field(default=DEFAULT_TIME_ZONE, description="An IANA time zone name.")
    analytics_opt_out: bool = False
    push_device_id: str | None = Field(default=None, max_length=1024, pattern="^[!-~]+$")

    @field_validator("categories")
    @classmethod
    def check_categories_are_distinct(cls, categories: list[Category]) -> list[Category]:
        if len(set(categories)) < len(categories):
            raise ValueError("must not repeat a category")
        return categories

    @field_validator("time_zone")
    @classmethod
    def check_time_zone_exists(cls, time_zone: str) -> str:
        if time_zone not in TIME_ZONES:
            raise ValueError(f"must be an IANA time zone name, such as {DEFAULT_TIME_ZONE}")
        return time_zone

    @model_validator(mode="after")
    def check_quiet_hours_are_paired(self) -> Self:
        if (self.quiet_start is None) != (self.quiet_end is None):
            raise ValueError("quietStart and quietEnd must both be set or both be null")
        return self


class Profile(ResponseSchema):
    id: UUID
    anonymous: bool
    role: Role
    categories: list[Category]
    tags: list[str] = Field(description="The slugs of the followed tags.")
    theme: ThemePreference
    notify_important: bool
    quiet_start: LocalTime | None
    quiet_end: LocalTime | None
    time_zone: str
    analytics_opt_out: bool
    push_device_id: str | None


@blueprint.get("/profile")
@blueprint.auth_required(auth)
@blueprint.output(Profile)
def get_profile() -> Profile:
    return Profile.model_validate(get_current_profile())


@blueprint.put("/profile")
@blueprint.auth_required(auth)
@blueprint.input(ProfileSettings, arg_name="body")
@blueprint.output(Profile)
def update_profile(body: ProfileSettings) -> Profile:
    db_session = get_db_session()
    values = profiles.ProfileValues(**body.model_dump())
    profile = profiles.update_profile(db_session, get_principal().profile_id, values)
    db_session.commit()
    return Profile.model_validate(profile)


@blueprint.delete("/profile")
@blueprint.auth_required(auth)
@blueprint.output({}, status_code=204)
def delete_profile() -> None:
    principal = get_principal()
    if principal.role is Role.EDITOR:
        raise YelpazeError(ErrorCode.FORBIDDEN, "An editor's profile cannot be deleted")
    db_session = get_db_session()
    profiles.delete_profile(db_session, principal.profile_id)
    db_session.commit()
