from datetime import UTC, datetime

import pytest

from tests.rss_documents import FETCHED_AT, parse_item

MONTH_NAMES = "Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık"


def parse_publication_time(text):
    return parse_item(f"<pubDate>{text}</pubDate>").published_at


@pytest.mark.parametrize(
    "text",
    [
        "Tue, 03 Feb 2026 14:05:00 +0300",
        "Tue, 03 Feb 26 14:05:00 +0300",
        "Tue, 03 Feb 2026 11:05:00 GMT",
        "Tue, 03 Feb 2026 11:05:00 Z",
        "Tue, 03 Feb 2026 11:05:00 UT",
        "Tue, 03 Feb 2026 11:05:00 -0000",
        "Tue, 03 Feb 2026 06:05:00 EST",
        "Tue, 03 Feb 2026 14:05:00 GMT+3",
        "Tue Feb 03 2026 14:05:00 GMT+0300 (Türkiye Standard Time)",
        "Sal, 03 Şub 2026 14:05:00 +0300",
        "3 ŞUBAT 2026 SALI 14:05 TSİ",
        "2026-02-03T12:05:00+01:00",
        "2026-02-03T11:05:00.000Z",
        "03.02.2026 11:05:00 +00:00",
    ],
)
def test_time_with_zone_is_converted_to_utc(text):
    assert parse_publication_time(text) == datetime(2026, 2, 3, 11, 5, tzinfo=UTC)


@pytest.mark.parametrize(
    "text",
    [
        "Tue, 03 Feb 2026 14:05:00",
        "February 3, 2026 2:05 PM",
        "3 Şubat 2026 Salı, 14:05",
        "3 Şubat 2026 - 14:05",
        "3 Şubat 2026 14.05",
        "03.02.2026 14:05",
        "03.02.2026 - 14:05",
        "03/02/2026 14:05",
        "03-02-2026 14:05:00",
        "2026-02-03 14:05:00",
        "2026/02/03 14:05",
        "2026.02.03 14:05",
    ],
)
def test_time_without_zone_is_istanbul_time(text):
    assert parse_publication_time(text) == datetime(2026, 2, 3, 11, 5, tzinfo=UTC)


@pytest.mark.parametrize(("month", "name"), list(enumerate(MONTH_NAMES.split(), start=1)))
def test_every_turkish_month_name_is_read(month, name):
    assert parse_publication_time(f"9 {name} 2025 15:00") == datetime(
        2025, month, 9, 12, tzinfo=UTC
    )


def test_dc_date_is_read_without_pub_date():
    article = parse_item("<dc:date>2026-11-03T08:00:00Z</dc:date>")

    assert article.published_at == datetime(2026, 11, 3, 8, tzinfo=UTC)


def test_publication_time_is_preferred_to_update_time():
    article = parse_item(
        "<atom:updated>2026-11-04T08:00:00Z</atom:updated><pubDate>2026-11-03T08:00:00Z</pubDate>"
    )

    assert article.published_at == datetime(2026, 11, 3, 8, tzinfo=UTC)


def test_local_time_labelled_gmt_is_clamped_to_fetch_time():
    assert parse_publication_time("Wed, 04 Nov 2026 14:55:00 GMT") == FETCHED_AT


@pytest.mark.parametrize("text", ["", "az önce", "3", "31.02.2026 10:00", "2026-02-03 10:00 +9900"])
def test_unreadable_time_is_fetch_time(text):
    assert parse_publication_time(text) == FETCHED_AT


@pytest.mark.parametrize(
    "text",
    ["0001-01-01T00:00:00", "Mon, 01 Jan 0001 00:00:00 GMT", "Thu, 01 Jan 1970 02:00:00 +0200"],
)
def test_placeholder_time_is_fetch_time(text):
    assert parse_publication_time(text) == FETCHED_AT


def test_missing_time_is_fetch_time():
    assert parse_item().published_at == FETCHED_AT
