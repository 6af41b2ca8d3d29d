"""Run the API, the worker and the sample outlets. Reads HOST, PORT and DATABASE_URL."""

import argparse
import signal
import sys


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--live", action="store_true", help="poll the real outlets, in the database yelpaze_live"
    )
    arguments = parser.parse_args()
    # KeyboardInterrupt would wait for running jobs. PostgreSQL rolls back what they leave undone.
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    try:
        from dev_server import run_dev_server
    except ModuleNotFoundError as error:
        sys.exit(f"Python module {error.name} is missing. Run: poetry --directory server install")
    run_dev_server(is_live=arguments.live)


if __name__ == "__main__":
    main()
