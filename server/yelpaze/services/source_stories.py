"""Updates a source's stories after it is renamed, re-rated, deactivated or reactivated."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, sessionmaker

from yelpaze.models import Article, Story
from yelpaze.services.jobs import JobName, enqueue_job
from yelpaze.services.story_lock import lock_stories
from yelpaze.services.story_recomputation import recompute_stories

# An editor's request waits for one batch: the one that it runs, or the one that holds the lock.
BATCH_SIZE = 100


def refresh_source_stories(db_session: Session, source_id: UUID) -> None:
    """Recompute the top-ranked batch at once, and leave any further stories to the worker."""
    story_ids = db_session.scalars(_select_story_ids(source_id).limit(BATCH_SIZE)).all()
    recompute_stories(db_session, story_ids)
    if len(story_ids) == BATCH_SIZE:
        enqueue_job(db_session, JobName.RECOMPUTE_SOURCE_STORIES, source_id=str(source_id))


def recompute_source_stories(session_factory: sessionmaker[Session], source_id: UUID) -> None:
    """Recompute all of them, releasing the lock between batches for ingestion and editors."""
    with session_factory() as db_session:
        batches = list(db_session.scalars(_select_story_ids(source_id)).partitions(BATCH_SIZE))
    for story_ids in batches:
        with session_factory.begin() as db_session:
            lock_stories(db_session)
            recompute_stories(db_session, story_ids)


def _select_story_ids(source_id: UUID) -> Select[UUID]:
    return (
        select(Story.id)
        .where(Story.id.in_(select(Article.story_id).where(Article.source_id == source_id)))
        .order_by(Story.feed_rank.desc())
    )
