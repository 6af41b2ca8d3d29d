"""The operator's health check."""

from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from yelpaze.api.context import get_db_session
from yelpaze.api.schemas import ResponseSchema

blueprint = APIBlueprint("health", __name__)


class Health(ResponseSchema):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
def get_health() -> Health:
    get_db_session().execute(select(1))
    return Health(status="ok")
