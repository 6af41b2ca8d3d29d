import pytest

from dev_server import load_dev_settings

pytestmark = pytest.mark.usefixtures("environment")


@pytest.mark.parametrize(
    ("variable_value", "expected_url"),
    [
        ("", "postgresql://localhost/yelpaze_dev"),
        ("postgresql://db.example/news", "postgresql://db.example/news"),
    ],
)
def test_sample_outlets_use_database_url_or_default(monkeypatch, variable_value, expected_url):
    monkeypatch.setenv("DATABASE_URL", variable_value)

    assert load_dev_settings(is_live=False).database_url == expected_url


def test_real_outlets_use_own_database_on_same_server(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://db.example/news")

    assert load_dev_settings(is_live=True).database_url == "postgresql://db.example/yelpaze_live"
