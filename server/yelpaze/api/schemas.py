"""Base classes and field types of the API's schemas."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints, model_validator
from pydantic.alias_generators import to_camel

from yelpaze.services.story_lists import CURSOR_PATTERN, PageRequest

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50

# PostgreSQL cannot store a NUL character.
PlainText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
# The bounds keep the value within datetime's range in every time zone.
ClientTime = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC))
]


class RequestSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class QuerySchema(RequestSchema):
    @model_validator(mode="before")
    @classmethod
    def drop_empty_values(cls, parameters: dict[str, str]) -> dict[str, str]:
        """Read `?cursor=&limit=20` as `?limit=20`."""
        return {name: value for name, value in parameters.items() if value != ""}


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
    )


class PageQuery(QuerySchema):
    cursor: str | None = Field(default=None, pattern=CURSOR_PATTERN)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)

    def to_page_request(self) -> PageRequest:
        return PageRequest(self.cursor, self.limit)
