from uuid import uuid4

import pytest

from tests.api_requests import (
    format_ids,
    get_article_ids,
    get_bucket_counts,
    get_error,
    get_story,
    list_story_ids,
    mark_important,
    merge_story,
    save_story,
)
from tests.factories import create_source, create_story, get_past_time
from yelpaze.models import Story, StoryStatus
from yelpaze.services.story_recomputation import recompute_stories


def edit_story(client, story, **fields):
    return client.patch(f"/stories/{story.id}", json=fields)


def split_story(client, story, article_ids):
    return client.post(f"/stories/{story.id}/split", json={"articleIds": article_ids})


EDITOR_ACTIONS = {
    "edit": lambda client, story, _: edit_story(client, story, headline="Yeni başlık"),
    "merge": lambda client, story, other_story: merge_story(client, other_story, story),
    "split": lambda client, story, _: split_story(
        client, story, get_article_ids(client, story)[:1]
    ),
    "mark": lambda client, story, _: mark_important(client, story),
}


def test_list_holds_open_stories_including_single_source(db_session, editor_client):
    story = create_story(db_session, leanings=[0])
    create_story(db_session, status=StoryStatus.ARCHIVED)

    assert list_story_ids(editor_client, "/editor/stories") == format_ids(story)


def test_list_is_paged(db_session, editor_client):
    create_story(db_session)
    older_story = create_story(db_session, published_at=get_past_time(hours=5))

    cursor = editor_client.get("/editor/stories?limit=1").json["nextCursor"]

    story_ids = list_story_ids(editor_client, f"/editor/stories?cursor={cursor}")
    assert story_ids == format_ids(older_story)


@pytest.mark.parametrize("search", ["KÖPRÜ", "kopru", "açıldı köprü"])
def test_search_matches_every_folded_word(db_session, editor_client, search):
    story = create_story(db_session, title="Tarihi köprü trafiğe açıldı")
    create_story(db_session, title="Yeni kütüphane açıldı")

    assert list_story_ids(editor_client, f"/editor/stories?search={search}") == format_ids(story)


def test_search_finds_edited_headline(db_session, editor_client):
    story = create_story(db_session)

    edit_story(editor_client, story, headline="Feribotlar çalışıyor")

    assert list_story_ids(editor_client, "/editor/stories?search=feribot") == format_ids(story)


def test_edited_headline_and_category_survive_recomputation(db_session, editor_client):
    story = create_story(db_session, category=None)
    edit_story(editor_client, story, headline=" Yeni başlık ", category="science")

    db_session.expire_all()
    recompute_stories(db_session, [story.id])

    assert (story.headline, story.category) == ("Yeni başlık", "science")


def test_category_edit_keeps_headline(db_session, editor_client):
    story = create_story(db_session, title="Yeni kütüphane açıldı")

    body = edit_story(editor_client, story, category="culture").json

    assert (body["headline"], body["category"]) == ("Yeni kütüphane açıldı", "culture")


def test_blank_headline_is_refused(db_session, editor_client):
    response = edit_story(editor_client, create_story(db_session), headline="  ")

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("action", EDITOR_ACTIONS)
def test_action_excludes_story_from_automatic_merges(db_session, editor_client, action):
    story = create_story(db_session)

    response = EDITOR_ACTIONS[action](editor_client, story, create_story(db_session))

    db_session.expire_all()
    assert story.is_curated
    assert db_session.get(Story, response.json["id"]).is_curated


@pytest.mark.parametrize("action", EDITOR_ACTIONS)
def test_action_on_archived_story_is_refused(db_session, editor_client, action):
    story = create_story(db_session, status=StoryStatus.ARCHIVED)

    response = EDITOR_ACTIONS[action](editor_client, story, create_story(db_session))

    assert get_error(response) == (409, "story_archived")


def test_merge_sums_articles_and_saved_story_opens_target(db_session, editor_client, reader_client):
    target = create_story(db_session, leanings=[0] * 2)
    story = create_story(db_session, leanings=[0] * 3)
    save_story(reader_client, story)

    merge_story(editor_client, story, target)

    body = get_story(reader_client, story)
    assert (body["id"], body["articleCount"], len(body["articles"])) == (str(target.id), 5, 5)
    assert list_story_ids(reader_client, "/saved") == format_ids(target)


def test_merge_sets_status_and_merged_into(db_session, editor_client):
    story, target = create_story(db_session), create_story(db_session)

    merge_story(editor_client, story, target)

    db_session.refresh(story)
    assert (story.status, story.merged_into) == ("merged", target.id)


def test_merge_keeps_headline_of_smaller_target(db_session, editor_client):
    story = create_story(db_session, title="Tarihi köprü trafiğe açıldı", leanings=[0] * 4)
    target = create_story(db_session, title="Onarım bitti", leanings=[0])

    assert merge_story(editor_client, story, target).json["headline"] == "Onarım bitti"


def test_representative_does_not_repeat_headline_that_merge_kept(db_session, editor_client):
    story = create_story(db_session, title="Tarihi köprü trafiğe açıldı", leanings=[-1, 0, 0, 0])
    target = create_story(db_session, title="Onarım bitti", leanings=[-1, -1])

    left_article, _ = merge_story(editor_client, story, target).json["representativeArticles"]

    assert left_article["title"] == "Tarihi köprü trafiğe açıldı"


def test_merge_counts_shared_source_once(db_session, editor_client):
    source = create_source(db_session, leaning=-1)
    stories = [create_story(db_session, sources=[source]) for _ in range(2)]

    assert get_bucket_counts(merge_story(editor_client, *stories).json) == (1, 0, 0)


@pytest.mark.parametrize(
    ("flags", "expected"), [((True, False), True), ((False, True), True), ((False, False), False)]
)
def test_merge_is_important_if_either_story_was(db_session, editor_client, flags, expected):
    stories = [create_story(db_session, important=important) for important in flags]

    assert merge_story(editor_client, *stories).json["important"] is expected


def test_story_follows_chain_of_merges(db_session, editor_client):
    first, second, third = (create_story(db_session) for _ in range(3))

    merge_story(editor_client, first, second)
    merge_story(editor_client, second, third)

    body = get_story(editor_client, first)
    assert (body["id"], body["articleCount"]) == (str(third.id), 6)


def test_merge_into_merged_story_uses_its_target(db_session, editor_client):
    first, second, third = (create_story(db_session) for _ in range(3))
    merge_story(editor_client, second, third)

    assert merge_story(editor_client, first, second).json["id"] == str(third.id)


def test_merge_into_itself_is_refused(db_session, editor_client):
    story = create_story(db_session)

    assert get_error(merge_story(editor_client, story, story)) == (409, "already_merged")


def test_merge_into_unknown_story_is_not_found(db_session, editor_client):
    response = merge_story(editor_client, create_story(db_session), Story(id=uuid4()))

    assert get_error(response) == (404, "not_found")


def test_merge_preview_shows_result_and_changes_nothing(db_session, editor_client):
    story, target = create_story(db_session, leanings=[-1]), create_story(db_session, leanings=[2])

    path = f"/editor/stories/{story.id}/merge-preview?targetStoryId={target.id}"

    assert get_bucket_counts(editor_client.get(path).json) == (1, 0, 1)
    assert get_bucket_counts(get_story(editor_client, story)) == (1, 0, 0)
    assert get_bucket_counts(get_story(editor_client, target)) == (0, 0, 1)


def test_merge_candidates_start_with_most_similar_story(db_session, editor_client):
    story = create_story(db_session, title="Tarihi taş köprü onarımın ardından trafiğe açıldı")
    create_story(db_session, title="Yeni kütüphane törenle açıldı")
    similar_story = create_story(db_session, title="Onarımı biten tarihi taş köprü açıldı")

    story_ids = list_story_ids(editor_client, f"/editor/stories/{story.id}/merge-candidates")

    assert story_ids[0] == str(similar_story.id)
    assert str(story.id) not in story_ids


def test_split_moves_articles_to_new_story(db_session, editor_client):
    story = create_story(db_session, leanings=[0] * 5)
    article_ids = get_article_ids(editor_client, story)

    response = split_story(editor_client, story, article_ids[:2])

    assert response.status_code == 201
    assert [article["id"] for article in response.json["articles"]] == article_ids[:2]
    assert (response.json["sourceCount"], get_story(editor_client, story)["sourceCount"]) == (2, 3)


def test_split_leaves_saves_and_important_with_original(db_session, editor_client, reader_client):
    story = create_story(db_session, important=True)
    save_story(reader_client, story)

    response = split_story(editor_client, story, get_article_ids(editor_client, story)[:1])

    assert response.json["important"] is False
    assert get_story(reader_client, story)["important"] is True
    assert list_story_ids(reader_client, "/saved") == format_ids(story)


@pytest.mark.parametrize("article_count", [0, 2])
def test_split_requires_non_empty_proper_subset(db_session, editor_client, article_count):
    story = create_story(db_session, leanings=[0, 0])
    article_ids = get_article_ids(editor_client, story)[:article_count]

    assert get_error(split_story(editor_client, story, article_ids)) == (422, "invalid_input")


def test_split_refuses_article_of_other_story(db_session, editor_client):
    other_article_ids = get_article_ids(editor_client, create_story(db_session))

    response = split_story(editor_client, create_story(db_session), other_article_ids[:1])

    assert get_error(response) == (422, "invalid_input")
