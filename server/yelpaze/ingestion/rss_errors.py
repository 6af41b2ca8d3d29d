"""The error that ends the poll of one RSS feed."""

from datetime import timedelta

from yelpaze.domain.rss_failures import RssFailureCause


class RssFeedError(Exception):
    """An RSS feed could not be fetched or parsed. The cause and message are shown to editors."""

    def __init__(
        self, cause: RssFailureCause, message: str, *, retry_after: timedelta = timedelta(0)
    ) -> None:
        super().__init__(message)
        self.cause = cause
        self.retry_after = retry_after
