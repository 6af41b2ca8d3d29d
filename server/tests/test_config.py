import pytest

from yelpaze.app import create_production_app
from yelpaze.config import load_settings

pytestmark = pytest.mark.usefixtures("environment")


@pytest.mark.parametrize("name", ["DATABASE_URL", "SIGNING_KEY"])
def test_missing_setting_stops_startup_with_its_name(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"^Environment variable {name}: Field required$"):
        create_production_app()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://user:secret@localhost/yelpaze"),
        ("DATABASE_URL", "postgresql://user:secret@localhost:port/yelpaze"),
        ("SIGNING_KEY", "secret"),
        ("TRUSTED_PROXY_COUNT", "-1"),
        ("PUSH_RELAY_URL", "relay"),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as exit_info:
        load_settings()

    assert value not in exit_info.value.code


def test_empty_optional_setting_is_unset(monkeypatch):
    monkeypatch.setenv("PUSH_RELAY_URL", "")

    assert load_settings().push_relay_url is None


def test_no_proxy_is_trusted_by_default():
    assert load_settings().trusted_proxy_count == 0


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_scheme_is_normalized(monkeypatch, scheme):
    monkeypatch.setenv("DATABASE_URL", f"{scheme}://postgres:p%40ss@localhost/yelpaze")

    assert load_settings().database_url == "postgresql://postgres:p%40ss@localhost/yelpaze"


def test_representation_holds_no_secret(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://user:private@localhost/yelpaze")
    monkeypatch.setenv("SIGNING_KEY", "private" * 5)

    assert "private" not in repr(load_settings())
