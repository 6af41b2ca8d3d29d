"""Anonymous usage events. The endpoint takes no token, so it cannot learn a profile."""

from datetime import UTC, datetime
from uuid import UUID

from apiflask import APIBlueprint

from yelpaze.api.context import get_db_session
from yelpaze.api.rate_limits import enforce_rate_limit
from yelpaze.api.schemas import RequestSchema
from yelpaze.models import AnalyticsEventName
from yelpaze.services import analytics
from yelpaze.services.rate_limits import ANALYTICS_LIMIT

blueprint = APIBlueprint("analytics", __name__)


class AnalyticsEvent(RequestSchema):
    install_id: UUID
    name: AnalyticsEventName


@blueprint.post("/analytics")
@blueprint.input(AnalyticsEvent, arg_name="body")
@blueprint.output({}, status_code=204)
@blueprint.doc(responses=[429])
def record_analytics_event(body: AnalyticsEvent) -> None:
    enforce_rate_limit(ANALYTICS_LIMIT)
    db_session = get_db_session()
    analytics.record_analytics_event(db_session, body.install_id, body.name, datetime.now(UTC))
    db_session.commit()
