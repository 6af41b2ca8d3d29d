"""Reader profiles: settings and followed tags."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import time
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Text, bindparam, delete, exists, func, select, update
from sqlalchemy.orm import Session

from yelpaze.domain.categories import Category
from yelpaze.errors import ErrorCode, YelpazeError
from yelpaze.models import Profile, Role, Tag, ThemePreference
from yelpaze.models.profile import MAX_FOLLOWED_TAG_COUNT

Value = TypeVar("Value")

IS_PROFILE = Profile.id == bindparam("profile_id")
SELECT_PROFILE = select(Profile).where(IS_PROFILE)
LOCK_PROFILE = select(Profile.id).where(IS_PROFILE).with_for_update()
UPDATE_PROFILE = (
    update(Profile)
    .where(IS_PROFILE)
    .returning(Profile)
    .execution_options(synchronize_session=False, populate_existing=True)
)
DELETE_PROFILE = delete(Profile).where(IS_PROFILE).returning(Profile.id)
TAG_SLUG = bindparam("tag_slug", type_=Text)
LOCK_FOLLOW_STATE = LOCK_PROFILE.with_only_columns(
    Profile.tags, exists().where(Tag.slug == TAG_SLUG)
)
APPEND_TAG = (
    update(Profile).where(IS_PROFILE).values(tags=func.array_append(Profile.tags, TAG_SLUG))
)
REMOVE_TAG = (
    update(Profile)
    .where(IS_PROFILE)
    .values(tags=func.array_remove(Profile.tags, TAG_SLUG))
    .returning(Profile.id)
)
# In id order, so that transactions that lock several profiles cannot deadlock.
LOCK_PROFILES = select(Profile.id).order_by(Profile.id).with_for_update()
IS_DEVICE_OWNER = Profile.push_device_id == bindparam("device_id")
LOCK_OLD_AND_NEW_OWNER = LOCK_PROFILES.where(IS_DEVICE_OWNER | IS_PROFILE)
LOCK_DEVICE_ID = select(
    func.pg_advisory_xact_lock(func.hashtextextended(bindparam("device_id"), 0))
)


@dataclass(frozen=True)
class ProfileValues:
    categories: list[Category]
    theme: ThemePreference
    notify_important: bool
    quiet_start: time | None
    quiet_end: time | None
    time_zone: str
    analytics_opt_out: bool
    push_device_id: str | None


def create_profile(db_session: Session, role: Role) -> Profile:
    profile = Profile(role=role)
    db_session.add(profile)
    db_session.flush()
    return profile


def find_profile(db_session: Session, profile_id: UUID) -> Profile | None:
    return db_session.scalar(SELECT_PROFILE, {"profile_id": profile_id})


def lock_profile(db_session: Session, profile_id: UUID) -> None:
    """Serialise one reader's writes, and keep the profile from being deleted under them."""
    _require_profile(db_session.connection().scalar(LOCK_PROFILE, {"profile_id": profile_id}))


def lock_profiles(db_session: Session, condition: ColumnElement[bool]) -> None:
    db_session.execute(LOCK_PROFILES.where(condition))


def update_profile(db_session: Session, profile_id: UUID, values: ProfileValues) -> Profile:
    if values.push_device_id is not None:
        _release_device_id(db_session, values.push_device_id, profile_id)
    parameters = {"profile_id": profile_id, **vars(values)}
    return _require_profile(db_session.scalar(UPDATE_PROFILE, parameters))


def delete_profile(db_session: Session, profile_id: UUID) -> None:
    """Delete a reader's profile and, by cascade, its saves and view events."""
    _require_profile(db_session.connection().scalar(DELETE_PROFILE, {"profile_id": profile_id}))


def follow_tag(db_session: Session, profile_id: UUID, slug: str) -> None:
    connection = db_session.connection()
    parameters = {"profile_id": profile_id, "tag_slug": slug}
    follow_state = connection.execute(LOCK_FOLLOW_STATE, parameters).one_or_none()
    followed_slugs, tag_exists = _require_profile(follow_state)
    if slug in followed_slugs:
        return
    if not tag_exists:
        raise YelpazeError(ErrorCode.NOT_FOUND, f"Tag {slug} does not exist")
    if len(followed_slugs) >= MAX_FOLLOWED_TAG_COUNT:
        raise YelpazeError(
            ErrorCode.TAG_LIMIT_REACHED, f"A profile follows at most {MAX_FOLLOWED_TAG_COUNT} tags"
        )
    connection.execute(APPEND_TAG, parameters)


def unfollow_tag(db_session: Session, profile_id: UUID, slug: str) -> None:
    parameters = {"profile_id": profile_id, "tag_slug": slug}
    _require_profile(db_session.connection().scalar(REMOVE_TAG, parameters))


def delete_device_ids(db_session: Session, device_ids: Collection[str]) -> None:
    is_owner = Profile.push_device_id.in_(device_ids)
    lock_profiles(db_session, is_owner)
    db_session.execute(update(Profile).where(is_owner).values(push_device_id=None))


def _require_profile(value: Value | None) -> Value:
    """`value` comes from a statement on the profile's row, and is None if there was no row."""
    if value is None:
        raise YelpazeError(ErrorCode.UNAUTHORIZED, "The token's profile was deleted")
    return value


def _release_device_id(db_session: Session, device_id: str, new_owner_id: UUID) -> None:
    """Take `device_id` from any other profile. The lock orders simultaneous claims of it."""
    connection = db_session.connection()
    parameters = {"device_id": device_id}
    connection.execute(LOCK_DEVICE_ID, parameters)
    locked_ids = connection.scalars(
        LOCK_OLD_AND_NEW_OWNER, {**parameters, "profile_id": new_owner_id}
    )
    if set(locked_ids) != {new_owner_id}:
        statement = update(Profile).where(IS_DEVICE_OWNER).values(push_device_id=None)
        connection.execute(statement, parameters)
