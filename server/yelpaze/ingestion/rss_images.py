"""The image of an RSS item, from whichever element its outlet uses."""

import re
from collections.abc import Iterator, Mapping

from bs4 import BeautifulSoup
from feedparser import FeedParserDict

from yelpaze.ingestion.rss_urls import is_url_reference, resolve_url

MIN_IMAGE_SIZE_PIXELS = 50
MAX_IMG_TAG_COUNT = 10

CUSTOM_ELEMENT_NAME_PATTERN = re.compile(r"image|img|thumb|photo|picture|resim|foto|gorsel")
NON_IMAGE_EXTENSION_PATTERN = re.compile(r"\.(?:m3u8|m4a|mov|mp3|mp4|pdf|webm)(?:\?|$)", re.I)
TRACKER_OR_ICON_PATTERN = re.compile(
    r"google-analytics\.com|doubleclick\.net|feedburner\.com|(?:pixel|stats)\.wp\.com|/emoji/"
    r"|/(?:__utm|1x1|beacon|blank|pixel|spacer|track(?:er|ing)?)(?:\.gif|\.png|\.php|\?|$)",
    re.I,
)
IMG_TAG_PATTERN = re.compile(r"""<img\s(?:"[^"<]*"|[^<>"])*>""", re.I)
PIXEL_SIZE_PATTERN = re.compile(r"([0-9]{1,5})(?:px)?")


def find_image_url(entry: FeedParserDict, markups: list[str], *, base_url: str) -> str | None:
    """Return the best image that `entry` declares, or else the first one in `markups`."""
    for reference in _iterate_image_references(entry, markups):
        image_url = resolve_url(reference, base_url=base_url)
        if image_url and not TRACKER_OR_ICON_PATTERN.search(image_url):
            return image_url
    return None


def _iterate_image_references(entry: FeedParserDict, markups: list[str]) -> Iterator[str]:
    """Yield the elements that tend to hold the largest image first, and parse HTML last."""
    yield from _list_media_references(entry.get("media_content", []))
    yield from _list_media_references(entry.get("enclosures", []))
    yield from _list_custom_references(entry)
    yield from _list_media_references(entry.get("media_thumbnail", []))
    for markup in markups:
        yield from _iterate_img_references(markup)


def _list_media_references(elements: list[Mapping[str, str]]) -> list[str]:
    images = [element for element in elements if _is_image(element)]
    images.sort(key=lambda image: _parse_width(image.get("width", "")), reverse=True)
    return [_get_reference(image) for image in images]


def _list_custom_references(entry: FeedParserDict) -> list[str]:
    """Order by the width in the element's name, as in <img640x360>."""
    names = [name for name in entry if CUSTOM_ELEMENT_NAME_PATTERN.search(name)]
    values = [entry[name] for name in sorted(names, key=_parse_width, reverse=True)]
    references = [_get_reference(value) if isinstance(value, dict) else value for value in values]
    return [
        reference
        for reference in references
        if isinstance(reference, str) and is_url_reference(reference)
    ]


def _iterate_img_references(markup: str) -> Iterator[str]:
    # Parsing the rest of an article's body would take longer than all else in its item.
    img_markup = "".join(IMG_TAG_PATTERN.findall(markup)[:MAX_IMG_TAG_COUNT])
    if not img_markup:
        return
    for tag in BeautifulSoup(img_markup, "html.parser").find_all():
        if not any(_is_below_min_size(str(tag.get(name))) for name in ("width", "height")):
            # A lazily loaded image has a placeholder in src.
            yield str(tag.get("data-src") or tag.get("src") or "")


def _get_reference(attributes: Mapping[str, str]) -> str:
    return attributes.get("url") or attributes.get("href") or attributes.get("src") or ""


def _is_image(attributes: Mapping[str, str]) -> bool:
    media_type = attributes.get("medium") or attributes.get("type") or "image"
    has_other_extension = NON_IMAGE_EXTENSION_PATTERN.search(_get_reference(attributes))
    return media_type.startswith("image") and not has_other_extension


def _parse_width(text: str) -> int:
    match = PIXEL_SIZE_PATTERN.search(text)
    return int(match[1]) if match else 0


def _is_below_min_size(size: str) -> bool:
    match = PIXEL_SIZE_PATTERN.fullmatch(size)
    return match is not None and int(match[1]) < MIN_IMAGE_SIZE_PIXELS
