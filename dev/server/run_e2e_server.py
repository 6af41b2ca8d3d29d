"""Run the development server for Playwright, on a database that exists only while it runs."""

import os
import signal
from multiprocessing import Process

from dev_database import drop_database, recreate_database
from dev_server import run_dev_server
from e2e_routes import blueprint


def run_server() -> None:
    run_dev_server(is_live=False, extra_blueprints=[blueprint])


def main() -> None:
    database_url = recreate_database(f"yelpaze_e2e_{os.environ['PORT']}")
    os.environ["DATABASE_URL"] = database_url
    # A child process, so that the worker's threads have ended when the database is dropped.
    server_process = Process(target=run_server)
    server_process.start()
    signal.signal(signal.SIGTERM, lambda _signal_number, _frame: server_process.terminate())
    server_process.join()
    drop_database(database_url)


if __name__ == "__main__":
    main()
