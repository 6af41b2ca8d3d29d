from itertools import permutations
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.domain.story_articles import build_story_article
from yelpaze.domain.tags import TagName, extract_tags


def extract_labels(articles, source_names=()):
    return [tag.label for tag in extract_tags(articles, source_names)]


def build_two_sources(title, summary=None):
    return [build_story_article(title, summary), build_story_article(title, summary)]


@pytest.mark.parametrize(
    "title",
    [
        "TCMB'den yeni rapor",
        "Merkez Bankası’nın raporu çıktı",
        "Merkez Bankasından yeni rapor",
        "Türkiye Cumhuriyet Merkez Bankası rapor yayımladı",
        "MERKEZ BANKASI RAPORU ÇIKTI",
    ],
)
def test_every_spelling_of_listed_name_gives_one_tag(title):
    assert extract_tags(build_two_sources(title), []) == [
        TagName("merkez-bankasi", "Merkez Bankası")
    ]


def test_foreign_institution_is_not_tagged_as_turkish_one():
    articles = build_two_sources("Norveç Merkez Bankası rapor yayımladı")

    assert extract_labels(articles) == ["Norveç", "Norveç Merkez Bankası"]


@pytest.mark.parametrize(
    "title",
    [
        "Prof. Dr. Cahit Arf'ın notları bulundu",
        "Bilim ve Teknik Bölüm Başkanı Cahit Arf anıldı",
        "Eski Sinop Milletvekili Cahit Arf anıldı",
        "Dün Cahit Arf anıldı",
    ],
)
def test_person_is_tagged_without_title_or_suffix(title):
    assert extract_labels(build_two_sources(title)) == ["Cahit Arf"]


def test_surname_counts_towards_full_name():
    articles = [
        build_story_article("Arf'ın notları bulundu"),
        build_story_article("Profesör Cahit Arf'ın notları bulundu"),
    ]

    assert extract_labels(articles) == ["Cahit Arf"]


def test_surname_without_full_name_is_not_a_tag():
    assert extract_labels(build_two_sources("Profesör Arf'ın notları bulundu")) == []


def test_surname_is_not_read_as_topic():
    assert extract_labels(build_two_sources("Vali Ali Çiftçi konuştu")) == ["Ali Çiftçi"]


def test_first_word_that_one_source_joins_to_a_name_is_not_part_of_it():
    articles = [
        build_story_article("Bayrağımız Antarktika'da dalgalandı"),
        *build_two_sources("Araştırma ekibi Antarktika'da kamp kurdu"),
    ]

    assert extract_labels(articles) == ["Antarktika"]


def test_transliterations_of_one_name_give_one_tag():
    articles = [
        build_story_article("Yazar Fyodor Dostoyevskiy anıldı"),
        build_story_article("Yazar Fyodor Dostoyevski anıldı"),
    ]

    assert extract_labels(articles) == ["Fyodor Dostoyevski"]


def test_unlisted_organization_loses_suffix_without_apostrophe():
    assert extract_labels(build_two_sources("Ege Üniversitesinden açıklama")) == [
        "Ege Üniversitesi"
    ]


@pytest.mark.parametrize(
    ("title", "expected_labels"),
    [
        ("Ordu'da yeni iskele açıldı", ["Ordu"]),
        ("Ordu Valiliği uyardı", ["Ordu"]),
        ("Ordu sınırdan çekildi", []),
        ("Bursa'da yeni iskele açıldı", ["Bursa"]),
    ],
)
def test_place_is_distinguished_from_ordinary_word(title, expected_labels):
    assert extract_labels(build_two_sources(title)) == expected_labels


def test_acronym_counts_towards_unlisted_long_name():
    articles = [
        build_story_article("TMD yeni başkanını seçti"),
        build_story_article("Türk Matematik Derneği yeni başkanını seçti"),
    ]

    assert extract_labels(articles) == ["Türk Matematik Derneği"]


def test_surname_that_is_also_a_province_stays_in_the_name():
    assert extract_labels(build_two_sources("Vali Ali Aydın'dan açıklama")) == ["Ali Aydın"]


def test_club_is_tagged_without_its_sponsor():
    assert extract_labels(build_two_sources("Örnek Sigorta Sinopspor kazandı")) == ["Sinopspor"]


def test_fragment_of_listed_name_is_not_a_second_tag():
    articles = build_two_sources("Enerji Piyasası Düzenleme Kurumu rapor yayımladı")

    assert extract_labels(articles) == ["EPDK"]


def test_topic_in_one_title_of_many_is_not_a_tag():
    articles = [build_story_article("Bilet ucuzladı", "Vergi de dahil.") for _ in range(5)]
    articles.append(build_story_article("Bilet vergi dahil ucuzladı"))

    assert extract_labels(articles) == []


def test_municipal_council_is_not_tagged_as_parliament():
    articles = build_two_sources("İstanbul Büyükşehir Belediyesi (İBB) Meclisi toplandı")

    assert extract_labels(articles) == ["İBB"]


def test_neighbourhood_after_district_counts_towards_district():
    articles = build_two_sources("Kadıköy'de iskele açıldı", "Kadıköy Moda'da tören yapıldı.")
    articles.append(build_story_article("Kadıköy Moda'da iskele açıldı"))

    assert extract_labels(articles) == ["Kadıköy"]


def test_district_is_tagged_with_its_province():
    articles = build_two_sources("İzmir'in Foça ilçesine yeni iskele yapıldı")

    assert extract_labels(articles) == ["Foça", "İzmir"]


def test_inflected_topic_gives_its_label():
    assert extract_labels(build_two_sources("Yapay zekayla çeviri hızlandı")) == ["Yapay Zekâ"]


def test_topic_only_in_summaries_is_not_a_tag():
    articles = build_two_sources("Biletler ucuzladı", "Fiyatlara vergiler de dahil edildi.")

    assert extract_labels(articles) == []


@pytest.mark.parametrize(
    "title",
    [
        "Son Dakika: yeni iskele açıldı",
        "Yeni İskele Törenle Açıldı",
        "Dokuz ilçede sular kesilecek",
        "İskele 3 Mart Salı günü açılacak",
        "Çınar Mahallesi'nde yeni iskele açıldı",
        "Türkiye'de yeni iskeleler yapılacak",
    ],
)
def test_capitalized_words_that_name_no_subject_are_not_tags(title):
    assert extract_labels(build_two_sources(title)) == []


def test_source_name_is_not_a_tag():
    articles = build_two_sources("Sahil Postası yeni iskeleyi görüntüledi")

    assert extract_labels(articles, source_names=["SAHİL POSTASI"]) == []


def test_subject_of_one_source_is_not_a_tag():
    source_id = uuid4()
    articles = [
        build_story_article("İzmir'de deprem oldu", source_id=source_id),
        build_story_article("İzmir'de deprem hissedildi", source_id=source_id),
        build_story_article("Körfez açıklarında deprem oldu"),
    ]

    assert extract_labels(articles) == ["Deprem"]


def test_six_tags_are_kept_with_title_subjects_first():
    articles = build_two_sources(
        "Sivas'ta deprem oldu", "Sarsıntı Adana, Amasya, Çorum, Kayseri ve Yozgat'ta hissedildi."
    )

    assert extract_labels(articles) == ["Deprem", "Sivas", "Adana", "Amasya", "Çorum", "Kayseri"]


def test_tags_do_not_depend_on_article_order():
    articles = [
        build_story_article("Profesör Cahit Arf İzmir'de anıldı"),
        build_story_article("Arf için İzmir'de sergi açıldı"),
        build_story_article("Cahit Arf sergisi açıldı"),
    ]

    results = {tuple(extract_labels(permutation)) for permutation in permutations(articles)}

    assert results == {("Cahit Arf", "İzmir", "Sergi")}


def test_name_with_slug_over_80_characters_is_not_a_tag():
    assert extract_labels(build_two_sources(f"{'A' * 81} yeni iskeleyi açtı")) == []


WORDS = ["Bakan", "Ali", "ve", "bin", "Van'da", "Kurulu", "Merkezi", "F-35", "O'Neill", "İ", "dedi"]


@settings(derandomize=True, deadline=None)
@given(st.lists(st.sampled_from(WORDS) | st.text(max_size=5)).map(" ".join))
def test_any_title_gives_valid_slugs(title):
    tags = extract_tags(build_two_sources(title), [])

    assert all(0 < len(tag.slug) <= 80 for tag in tags)


@pytest.mark.parametrize(
    "title",
    [
        'Sinop\'ta kalabalık "Temiz Kıyı İstiyoruz" diyerek yürüdü',
        "Sinop'ta Yerli Akıllı Sulama Modeli Damla tanıtıldı",
        "Sinop'ta Kıyı Kentleri Başkanları buluştu",
    ],
)
def test_slogan_or_description_is_not_a_tag(title):
    assert extract_labels(build_two_sources(title)) == ["Sinop"]
