"""An editor's changes to stories. Each one excludes its stories from automatic merges."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from yelpaze.domain.categories import Category
from yelpaze.errors import ErrorCode, YelpazeError
from yelpaze.models import Story
from yelpaze.services.stories import StoryCardRow, get_story_detail, list_visible_articles
from yelpaze.services.story_lock import lock_open_story
from yelpaze.services.story_merging import merge_stories
from yelpaze.services.story_recomputation import build_new_story, recompute_stories


def edit_story(
    db_session: Session, story_id: UUID, headline: str | None, category: Category | None
) -> None:
    """Set the values that are not None; later articles no longer change them."""
    story = lock_open_story(db_session, story_id)
    if headline is not None:
        story.headline = headline
        story.is_headline_locked = True
    if category is not None:
        story.category = category
        story.is_category_locked = True
    story.is_curated = True
    recompute_stories(db_session, [story.id])


def merge_stories_as_editor(db_session: Session, story_id: UUID, target_story_id: UUID) -> None:
    target = merge_stories(db_session, story_id, target_story_id)
    target.is_curated = True
    target.is_headline_locked = True


def preview_merge(
    db_session: Session, story_id: UUID, target_story_id: UUID, now: datetime
) -> StoryCardRow:
    """Return the story that the merge would produce, by running it and rolling it back."""
    with db_session.begin_nested() as savepoint:
        merge_stories(db_session, story_id, target_story_id)
        story_detail = get_story_detail(db_session, target_story_id, now)
        savepoint.rollback()
    return story_detail


def split_story(db_session: Session, story_id: UUID, article_ids: set[UUID]) -> Story:
    """Move `article_ids` to a new story, which is returned. Saves and `important` do not move."""
    story = lock_open_story(db_session, story_id)
    articles = list_visible_articles(db_session, story.id)
    if not article_ids or not article_ids < {article.id for article in articles}:
        raise YelpazeError(
            ErrorCode.INVALID_INPUT,
            f"articleIds must be a non-empty proper subset of the articles of story {story.id}",
            field="articleIds",
        )
    moved_articles = [article for article in articles if article.id in article_ids]
    new_story = build_new_story(moved_articles[0].title, moved_articles[0].published_at)
    new_story.is_curated = story.is_curated = True
    db_session.add(new_story)
    db_session.flush()
    for article in moved_articles:
        article.story_id = new_story.id
    recompute_stories(db_session, [story.id, new_story.id])
    return new_story
