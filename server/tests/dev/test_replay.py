import json
import os

import pytest
from click.testing import CliRunner

from dev_database import build_database_url, drop_database
from replay import replay_corpus


def build_line(source, title="Köprü açıldı", time="12:00", story_label="bridge"):
    article = {
        "source": source,
        "url": f"https://{source}/haber",
        "title": title,
        "published_at": f"2020-03-02T{time}:00Z",
        "story_label": story_label,
    }
    return json.dumps(article) + "\n"


@pytest.fixture
def run_replay(tmp_path):
    database_name = f"yelpaze_test_replay_{os.getpid()}"
    options = ["--output", str(tmp_path / "result.jsonl"), "--database", database_name]
    yield lambda corpus_path: CliRunner().invoke(replay_corpus, [str(corpus_path), *options])
    drop_database(build_database_url(database_name))


def test_replay_reports_stories_of_old_unordered_file(tmp_path, run_replay):
    corpus_path = tmp_path / "corpus.jsonl"
    corpus_path.write_text(
        build_line("a.example", time="15:30")
        + build_line("b.example", "Kitap fuarı başladı", story_label="fair")
        + build_line("c.example", time="09:00")
    )

    result = run_replay(corpus_path)

    assert result.output.splitlines() == [
        "3 articles, 2 stories, 1 with two or more sources",
        "precision 1.000, recall 1.000, F1 1.000, purity 1.000",
    ]
    lines = (tmp_path / "result.jsonl").read_bytes().splitlines()
    headlines = [json.loads(line)["headline"] for line in lines]
    assert headlines == ["Köprü açıldı", "Kitap fuarı başladı", "Köprü açıldı"]


def test_missing_file_gives_one_line_error(tmp_path, run_replay):
    result = run_replay(tmp_path / "missing.jsonl")

    [message] = result.output.splitlines()
    assert result.exit_code == 1
    assert message.startswith(f"Error: Cannot read {tmp_path / 'missing.jsonl'}")


@pytest.mark.parametrize(
    ("line", "expected_reason"),
    [("not json", "Invalid JSON"), ('{"source": "b.example"}', "url: Field required")],
)
def test_invalid_line_gives_one_line_error(tmp_path, run_replay, line, expected_reason):
    corpus_path = tmp_path / "corpus.jsonl"
    corpus_path.write_text(build_line("a.example") + line)

    result = run_replay(corpus_path)

    [message] = result.output.splitlines()
    assert result.exit_code == 1
    assert message.startswith(f"Error: {corpus_path}, line 2: {expected_reason}")
