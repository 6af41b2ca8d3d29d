"""The editor console's sources."""

import re
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from apiflask import APIBlueprint
from pydantic import AfterValidator, Field, HttpUrl, field_validator

from yelpaze.api.auth import EDITOR_ROLES, auth
from yelpaze.api.context import get_db_session
from yelpaze.api.schemas import PlainText, RequestSchema, ResponseSchema
from yelpaze.api.sources import Source
from yelpaze.domain.categories import Category
from yelpaze.domain.leaning import MAX_LEANING, MIN_LEANING
from yelpaze.domain.rss_failures import RssFailureCause
from yelpaze.services import sources

SCHEME_PATTERN = re.compile(r"\w+://")
DOMAIN_PATTERN = re.compile(r"([a-z0-9-]{1,63}\.){1,8}[a-z][a-z0-9-]{1,62}")
# After percent-encoding; a longer value does not fit the unique index.
MAX_RSS_URL_LENGTH = 2000

blueprint = APIBlueprint("editor_sources", __name__)


def check_url_length(url: HttpUrl) -> HttpUrl:
    if len(url) > MAX_RSS_URL_LENGTH:
        raise ValueError(f"must have at most {MAX_RSS_URL_LENGTH} characters")
    return url


class RssFeedInput(RequestSchema):
    url: Annotated[HttpUrl, AfterValidator(check_url_length)]
    category: Category | None = None


class SourceInput(RequestSchema):
    name: PlainText = Field(min_length=1, max_length=80)
    domain: PlainText = Field(max_length=2000, description="A domain, or any URL on it.")
    leaning: int | None = Field(ge=MIN_LEANING, le=MAX_LEANING, strict=True)
    leaning_note: PlainText | None = Field(default=None, max_length=500)
    active: bool = True
    rss_feeds: list[RssFeedInput] | None = Field(
        default=None, max_length=20, description="If omitted, the RSS feeds stay as they are."
    )

    @field_validator("domain")
    @classmethod
    def extract_domain(cls, value: str) -> str:
        url = HttpUrl(value if SCHEME_PATTERN.match(value) else f"https://{value}")
        domain = (url.host or "").removeprefix("www.").removesuffix(".")
        if not DOMAIN_PATTERN.fullmatch(domain):
            raise ValueError("must be a domain name, such as example.com")
        return domain

    def to_source_values(self) -> sources.SourceValues:
        categories_by_rss_url = None
        if self.rss_feeds is not None:
            categories_by_rss_url = {str(item.url): item.category for item in self.rss_feeds}
        return sources.SourceValues(
            name=self.name,
            domain=self.domain,
            leaning=self.leaning,
            leaning_note=self.leaning_note or None,
            active=self.active,
            categories_by_rss_url=categories_by_rss_url,
        )


class RssFeed(ResponseSchema):
    url: str
    category: Category | None
    last_success_at: datetime | None
    failing_since: datetime | None
    failure_cause: RssFailureCause | None = Field(description="Null unless the last poll failed.")
    failure_detail: str | None


class EditorSource(Source):
    rss_feeds: list[RssFeed]
    last_article_at: datetime | None


class EditorSourceList(ResponseSchema):
    items: list[EditorSource] = Field(description="Failing ones first, deactivated ones last.")


@blueprint.get("/editor/sources")
@blueprint.auth_required(auth, roles=EDITOR_ROLES)
@blueprint.output(EditorSourceList)
def list_editor_sources() -> EditorSourceList:
    return EditorSourceList(items=sources.list_sources_with_health(get_db_session()))


@blueprint.post("/sources")
@blueprint.auth_required(auth, roles=EDITOR_ROLES)
@blueprint.input(SourceInput, arg_name="body")
@blueprint.output(EditorSource, status_code=201)
@blueprint.doc(responses=[409])
def create_source(body: SourceInput) -> EditorSource:
    db_session = get_db_session()
    source = sources.create_source(db_session, body.to_source_values(), datetime.now(UTC))
    sources.request_poll(db_session)
    db_session.commit()
    return EditorSource.model_validate(sources.get_source_with_health(db_session, source.id))


@blueprint.put("/sources/<uuid:source_id>")
@blueprint.auth_required(auth, roles=EDITOR_ROLES)
@blueprint.input(SourceInput, arg_name="body")
@blueprint.output(EditorSource)
@blueprint.doc(responses=[409])
def update_source(source_id: UUID, body: SourceInput) -> EditorSource:
    db_session = get_db_session()
    sources.update_source(db_session, source_id, body.to_source_values(), datetime.now(UTC))
    sources.request_poll(db_session)
    db_session.commit()
    return EditorSource.model_validate(sources.get_source_with_health(db_session, source_id))
