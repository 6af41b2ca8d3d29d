"""Alembic's environment."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from yelpaze.config import load_settings
from yelpaze.models import Base


def include_name(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Keep autogenerate from dropping the job queue's tables, which have their own revisions."""
    return not (object_type == "table" and str(name).startswith("procrastinate_"))


database_url = context.config.attributes.get("database_url") or load_settings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_name=include_name,
        transaction_per_migration=True,
    )
    with context.begin_transaction():
        context.run_migrations()
