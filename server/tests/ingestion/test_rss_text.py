import pytest

from tests.rss_documents import parse_item


def parse_summary(markup):
    return parse_item(f"<description><![CDATA[{markup}]]></description>").summary


@pytest.mark.parametrize(
    "title",
    [
        "Ada&#39;da g&#252;z",
        "Ada&amp;#39;da g&amp;uuml;z",
        "Ada&amp;amp;#39;da g&amp;amp;uuml;z",
        "Ada&apos;da g&uuml;z",
        "<![CDATA[Ada&apos;da g&uuml;z]]>",
    ],
)
def test_entities_are_decoded(title):
    assert parse_item(title=title).title == "Ada'da güz"


@pytest.mark.parametrize(
    "title",
    ["Faiz&para dengesi", "Artış <%3, hedef >%5", "<Sessiz Ada> sahnede", "SON DAKİKA: Sis"],
)
def test_title_keeps_its_own_words(title):
    assert parse_item(title=f"<![CDATA[{title}]]>").title == title


def test_inline_tag_does_not_split_a_word():
    assert parse_item(title="<![CDATA[<b>Ada</b>'da güz]]>").title == "Ada'da güz"


def test_escaped_cdata_delimiters_are_removed():
    assert parse_item(title="&lt;![CDATA[Sis dağıldı]]&gt;").title == "Sis dağıldı"


def test_whitespace_is_collapsed():
    assert parse_item(title="\n Sis\u00a0\tdağıldı ").title == "Sis dağıldı"


def test_decomposed_letters_are_composed():
    assert parse_item(title="Kıs\u0327 geldi").title == "Kış geldi"


@pytest.mark.parametrize(
    "character", ["\x00", "\x08", "\u200b", "&#0;", "&#xD83D;", "&amp;#55357;", "&#99999999999;"]
)
def test_unprintable_character_is_removed(character):
    assert parse_item(title=f"Sis da{character}ğıldı").title == "Sis dağıldı"


def test_emoji_reference_is_kept():
    assert parse_item(title="Vapur &#x1F6A2;").title == "Vapur 🚢"


def test_title_without_spaces_is_cut_at_300_characters():
    assert parse_item(title="a" * 100_000).title == "a" * 299 + "…"


def test_long_summary_is_cut_at_a_word():
    assert parse_summary("iskele, " * 100) == "iskele, " * 36 + "iskele…"


def test_tag_cut_by_the_markup_limit_does_not_become_text():
    assert (
        parse_summary(f'Yol açık.<img src="data:image/png;base64,{"A" * 50_000}">') == "Yol açık."
    )


def test_block_tags_separate_words():
    assert parse_summary("<h4>Sis</h4>dağıldı.<br>Yol<p>açık.</p>") == "Sis dağıldı. Yol açık."


def test_scripts_styles_and_figure_captions_are_removed():
    markup = "<style>p{}</style><script>go()</script><figcaption>Arşiv</figcaption>Yol açık."

    assert parse_summary(markup) == "Yol açık."


@pytest.mark.parametrize(
    "ending",
    [
        '<a href="/1">Devamı için tıklayınız</a>',
        " Haberin detayları için tıklayın.",
        " HABERİN DEVAMI İÇİN TIKLAYINIZ",
        ' <a href="/1">Devamını oku »</a>',
        '<p>The post <a href="/1">Sis</a> appeared first on <a href="/">Liman</a>.</p>',
        " The post Sis first appeared on Liman.",
        "<p>Sis yazısı ilk önce Liman üzerinde ortaya çıktı.</p>",
    ],
)
def test_boilerplate_ending_is_removed(ending):
    assert parse_summary(f"Yol açık.{ending}") == "Yol açık."


def test_bracketed_ellipsis_becomes_an_ellipsis():
    assert parse_summary("Yol açık ve [&#8230;]") == "Yol açık ve…"


def test_leading_line_of_title_and_byline_is_removed():
    markup = '<a href="/1">Vapur seferleri başladı</a> 04.11.2026 Liman<p>Yol açık.</p>'

    assert parse_summary(markup) == "Yol açık."


@pytest.mark.parametrize(
    "markup", ["", ".", '<img src="/1.jpg">', "Devamı için tıklayınız", "Vapur seferleri başladı"]
)
def test_description_without_prose_of_its_own_gives_no_summary(markup):
    assert parse_summary(markup) is None


def test_body_is_the_summary_when_description_has_no_prose():
    article = parse_item("<description/><content:encoded>Yol açık.</content:encoded>")

    assert article.summary == "Yol açık."


def test_description_is_preferred_to_an_earlier_body():
    article = parse_item(
        "<content:encoded>Uzun metin.</content:encoded><description>Yol açık.</description>"
    )

    assert article.summary == "Yol açık."


def test_photo_caption_replaces_neither_title_nor_summary():
    article = parse_item(
        "<media:title>İskele</media:title><media:description>Arşivden</media:description>"
        "<description>Yol açık.</description>"
    )

    assert (article.title, article.summary) == ("Vapur seferleri başladı", "Yol açık.")


def test_photo_caption_alone_gives_no_summary():
    assert parse_item("<media:description>Arşivden</media:description>").summary is None
