import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from yelpaze.domain.turkish import create_slug, fold_text, lowercase_text, uppercase_text


def test_lowercase_text_keeps_dotted_and_dotless_i_distinct():
    assert lowercase_text("IĞDIR İLİ") == "ığdır ili"


def test_uppercase_text_keeps_dotted_and_dotless_i_distinct():
    assert uppercase_text("ığdır ili") == "IĞDIR İLİ"


@pytest.mark.parametrize("text", ["ist", "İST", "IST", "ıst", "I\u0307st"])
def test_fold_text_gives_one_form_for_every_i(text):
    assert fold_text(text) == "ist"


def test_fold_text_drops_diacritics():
    assert fold_text("Çağ Öykü Şükrü Zekâ") == "cag oyku sukru zeka"


def test_create_slug_joins_words_with_single_hyphens():
    assert create_slug("  Millî Eğitim / Bakanlığı! ") == "milli-egitim-bakanligi"


@settings(derandomize=True, deadline=None)
@given(st.text())
def test_create_slug_is_url_safe(text):
    assert re.fullmatch("([a-z0-9]+(-[a-z0-9]+)*)?", create_slug(text))
