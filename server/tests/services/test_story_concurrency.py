from datetime import UTC, datetime

from sqlalchemy import text

from tests.api_requests import get_bucket_counts, get_error, get_story, merge_story, put_source
from tests.concurrency import run_during_transaction
from tests.factories import create_article, create_source, create_story
from yelpaze.ingestion.pipeline import cluster_pending_articles
from yelpaze.services.story_editing import merge_stories_as_editor

BRIDGE_TITLE = "Tarihi taş köprü iki yıllık onarımın ardından trafiğe açıldı"


def get_article_counts(client, story):
    """Return the stored count and the length of the article list."""
    body = get_story(client, story)
    return body["articleCount"], len(body["articles"])


def test_opposite_merges_form_no_cycle(db_session, editor_client):
    first, second = create_story(db_session), create_story(db_session)
    merge_stories_as_editor(db_session, first.id, second.id)

    response = run_during_transaction(db_session, lambda: merge_story(editor_client, second, first))

    db_session.expire_all()
    assert (first.merged_into, second.merged_into) == (second.id, None)
    assert get_error(response) == (409, "already_merged")


def test_ingestion_during_merge_loses_no_article(db_session, session_factory, reader_client):
    def run_ingestion():
        with session_factory.begin() as worker_db_session:
            cluster_pending_articles(worker_db_session, datetime.now(UTC))

    story, target = create_story(db_session, title=BRIDGE_TITLE), create_story(db_session)
    create_article(db_session, create_source(db_session), title=BRIDGE_TITLE)
    merge_stories_as_editor(db_session, story.id, target.id)

    run_during_transaction(db_session, run_ingestion)

    assert get_article_counts(reader_client, target) == (5, 5)


def test_merge_during_ingestion_loses_no_article(db_session, editor_client):
    story, target = create_story(db_session, title=BRIDGE_TITLE), create_story(db_session)
    create_article(db_session, create_source(db_session), title=BRIDGE_TITLE)
    cluster_pending_articles(db_session, datetime.now(UTC))

    run_during_transaction(db_session, lambda: merge_story(editor_client, story, target))

    assert get_article_counts(editor_client, target) == (5, 5)


def test_rerating_during_merge_reaches_target(db_session, editor_client):
    source = create_source(db_session, leaning=-1)
    story = create_story(db_session, sources=[source])
    target = create_story(db_session, leanings=[0])
    merge_stories_as_editor(db_session, story.id, target.id)

    run_during_transaction(db_session, lambda: put_source(editor_client, source, leaning=2))

    assert get_bucket_counts(get_story(editor_client, target)) == (0, 1, 1)


def test_story_opened_during_merge_has_articles(db_session, reader_client):
    story, target = create_story(db_session), create_story(db_session)
    merge_stories_as_editor(db_session, story.id, target.id)
    # Blocks the request between its reads of the story and of the articles.
    db_session.execute(text("LOCK TABLE articles"))

    body = run_during_transaction(db_session, lambda: get_story(reader_client, story))

    assert len(body["articles"]) == 4
