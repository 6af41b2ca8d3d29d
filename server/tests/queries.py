"""Reads of database state that the API does not expose."""

from sqlalchemy import func, select, text

from yelpaze.models import Base


def count_rows(db_session, model):
    return db_session.scalar(select(func.count()).select_from(model))


def list_job_names(db_session):
    return db_session.scalars(text("SELECT task_name FROM procrastinate_jobs ORDER BY id")).all()


def find_tables_containing(db_session, value):
    """Return the names of the tables in which the text of any row contains `value`."""
    return {
        name
        for name in Base.metadata.tables
        if any(value in row for row in db_session.scalars(text(f"SELECT t::text FROM {name} t")))
    }
