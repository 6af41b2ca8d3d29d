from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.domain.story_articles import build_story_article
from yelpaze.domain.headlines import (
    choose_headline,
    choose_image_url,
    choose_representative,
    choose_summary_article,
    rank_articles,
)

PLAIN_TITLE = "Sinop'ta feribot seferleri fırtına nedeniyle durdu"


def choose_from_titles(*titles):
    return choose_headline([build_story_article(title) for title in titles])


@pytest.mark.parametrize(
    "template",
    [
        "Son dakika: {}",
        "SON DAKİKA | {}",
        "SON DAKİKA HABERİ: {}",
        "Son Dakika... {}",
        "Son dakika ulaşım haberleri… {}",
        "Son dakika {}",
        "FLAŞ! {}",
        "Şok karar! {}",
        "Yolcular ne yapacak? {}",
        "{}!",
        "{} (Video)",
        "{} - Son Dakika Haberleri",
        "{}! İşte detaylar...",
        "{}: Seferler ne zaman başlayacak?",
    ],
)
def test_headline_has_no_label_or_teaser(template):
    assert choose_from_titles(template.format(PLAIN_TITLE)) == PLAIN_TITLE


@pytest.mark.parametrize(
    "title",
    [
        "Son dakika golü kupayı ev sahibine getirdi",
        "Son dakika golü: Kupa ev sahibi takımda kaldı",
        "Canlı hayvan ithalatına yeni kural geldi",
        "Emekliye müjde: Ödemeler bu hafta hesaplara yatacak",
        "TBMM KİT Komisyonu yarın toplanacak",
        "Kura tarihi belli mi? Anahtarlar gelecek ay sahiplerine verilecek",
        'Muhtar köprü için yetkililere seslendi: "Neden bekliyoruz? Yol kapalı"',
        "Son dakika!",
    ],
)
def test_title_that_only_resembles_a_label_or_teaser_is_unchanged(title):
    assert choose_from_titles(title) == title


def test_headline_replaces_inner_exclamation_mark_with_colon():
    assert choose_from_titles("Köprü açıldı! Yol yarıya indi") == "Köprü açıldı: Yol yarıya indi"


def test_uppercase_title_becomes_sentence_case():
    assert choose_from_titles("YENİ İSKELE İZMİR'DE AÇILDI") == "Yeni iskele İzmir'de açıldı"


def test_uppercase_title_takes_name_spelling_from_summary():
    article = build_story_article("YENİ İSKELE FOÇA'DA AÇILDI", "İskele, Foça halkına açıldı.")

    assert choose_headline([article]) == "Yeni iskele Foça'da açıldı"


def test_headline_is_title_closest_to_the_others():
    headline = choose_from_titles(
        "Yolcular feribot seferleri için iskelede bekledi",
        PLAIN_TITLE,
        "Sinop'ta fırtına günlük yaşamı zorlaştırdı",
    )

    assert headline == PLAIN_TITLE


@pytest.mark.parametrize(
    "other_title",
    [
        "Sinop'ta feribot seferleri fırtınada durdu mu?",
        "Sinop'ta fırtına nedeniyle feribot seferleri rezaleti",
        "Sinop'ta Feribot Seferleri Fırtına Nedeniyle Durdu",
        "Sinopta feribot seferleri fırtına nedeniyle durdu",
    ],
)
def test_headline_prefers_plain_title(other_title):
    assert choose_from_titles(other_title, PLAIN_TITLE) == PLAIN_TITLE


def test_tied_titles_give_same_headline_in_any_order():
    articles = [
        build_story_article("Yeni iskele bu sabah açıldı", url="https://example.com/b"),
        build_story_article("Bu sabah yeni iskele açıldı", url="https://example.com/a"),
    ]

    assert choose_headline(articles) == "Bu sabah yeni iskele açıldı"
    assert choose_headline(articles[::-1]) == "Bu sabah yeni iskele açıldı"


@settings(derandomize=True, deadline=None)
@given(st.text("SON DAKİsondki!?.:|…'", min_size=1) | st.text(min_size=1))
def test_headline_is_never_empty(title):
    assert choose_from_titles(title) != ""


def test_rank_articles_puts_unrelated_title_last():
    titles = ["Balıkçılar limanda bekliyor", PLAIN_TITLE, "Feribot seferleri durdu"]

    ranked_articles = rank_articles([build_story_article(title) for title in titles])

    assert ranked_articles[-1].title == "Balıkçılar limanda bekliyor"


def test_source_cannot_raise_its_rank_by_repeating_a_title():
    source_id = uuid4()
    articles = [build_story_article("Balıkçılar bekliyor", source_id=source_id) for _ in range(5)]
    articles += [build_story_article(PLAIN_TITLE), build_story_article(PLAIN_TITLE)]

    assert rank_articles(articles)[0].title == PLAIN_TITLE


@pytest.mark.parametrize(
    "summary", [None, ".", f"{PLAIN_TITLE}.", "Yazının tamamını görmek için buraya tıklayın"]
)
def test_uninformative_summary_is_not_chosen(summary):
    assert choose_summary_article([build_story_article(PLAIN_TITLE, summary)], PLAIN_TITLE) is None


@pytest.mark.parametrize(
    "other_summary",
    [
        "Kentteki gelişmeleri gün boyu sayfamızdan izleyebilirsiniz.",
        "Fırtına, Sinop'ta feribot seferlerini yarın sabaha kadar…",
        "Fırtına, Sinop'ta feribot seferlerini yarın sabaha kadar durdurdu mu? İşte yanıtı.",
    ],
)
def test_complete_summary_about_the_event_is_chosen(other_summary):
    expected_summary = "Fırtına, Sinop'ta feribot seferlerini yarın sabaha kadar durdurdu."
    articles = [
        build_story_article(PLAIN_TITLE, other_summary),
        build_story_article(PLAIN_TITLE, expected_summary),
    ]

    assert choose_summary_article(articles, PLAIN_TITLE).summary == expected_summary


@pytest.mark.parametrize(
    ("headline", "expected_summary"),
    [
        ("Yolcular iskelede kaldı", "Yolcular geceyi iskelede geçirdi."),
        ("Tekneler limana döndü", "Tekneler akşam limana sığındı."),
    ],
)
def test_summary_agrees_with_the_given_headline(headline, expected_summary):
    articles = [
        build_story_article(PLAIN_TITLE, "Yolcular geceyi iskelede geçirdi."),
        build_story_article(PLAIN_TITLE, "Tekneler akşam limana sığındı."),
    ]

    assert choose_summary_article(articles, headline).summary == expected_summary


@pytest.mark.parametrize(
    ("image_urls", "expected_url"),
    [
        (["http://example.com/a.jpg", "https://example.com/b.jpg"], "https://example.com/b.jpg"),
        ([None, "http://example.com/a.jpg"], "http://example.com/a.jpg"),
        ([None, None], None),
    ],
)
def test_image_prefers_https_then_any_url(image_urls, expected_url):
    articles = [build_story_article(PLAIN_TITLE, image_url=url) for url in image_urls]

    assert choose_image_url(articles) == expected_url


def test_representative_does_not_repeat_the_headline():
    titles = [PLAIN_TITLE, PLAIN_TITLE, "Sinop'ta feribot yolcuları iskelede kaldı"]
    articles = [build_story_article(title) for title in titles]

    representative = choose_representative(articles, headline=PLAIN_TITLE)

    assert representative.title == "Sinop'ta feribot yolcuları iskelede kaldı"


def test_only_article_of_a_bucket_represents_it_even_if_it_gave_the_headline():
    article = build_story_article(PLAIN_TITLE)

    assert choose_representative([article], headline=PLAIN_TITLE) == article
