"""Run the development server for Playwright, on a database that exists only while it runs."""

import os
import signal
import sys

from dev_database import drop_database, recreate_database
from dev_server import run_dev_server
from e2e_routes import blueprint


def main() -> None:
    # The default handler would end the process without running the finally block.
    signal.signal(signal.SIGTERM, lambda _signal_number, _frame: sys.exit())
    database_url = recreate_database(f"yelpaze_e2e_{os.environ['PORT']}")
    os.environ["DATABASE_URL"] = database_url
    try:
        run_dev_server(is_live=False, extra_blueprints=[blueprint])
    finally:
        drop_database(database_url)


if __name__ == "__main__":
    main()
