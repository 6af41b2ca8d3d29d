"""Runs functions on concurrent database connections."""

from concurrent.futures import ThreadPoolExecutor, wait
from threading import Barrier

from sqlalchemy import text

POLL_INTERVAL_SECONDS = 0.01
IS_BLOCKING_QUERY = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def map_concurrently(function, items):
    """Call `function` with each item, all threads starting together, and return the results."""
    barrier = Barrier(len(items))

    def call_after_barrier(item):
        barrier.wait()
        return function(item)

    with ThreadPoolExecutor(len(items)) as executor:
        return list(executor.map(call_after_barrier, items))


def run_during_transaction(db_session, function, last_statement=None):
    """Call `function` while `db_session` has uncommitted changes, and return its result.

    Once `function` waits for one of its locks or has returned, `db_session` runs `last_statement`
    and commits. This forces the interleaving in which a missing lock gives a wrong result.
    """
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(function)
        with db_session.get_transaction():
            while not future.done() and not db_session.scalar(IS_BLOCKING_QUERY):
                wait([future], POLL_INTERVAL_SECONDS)
            if last_statement is not None:
                db_session.execute(last_statement)
        return future.result()
