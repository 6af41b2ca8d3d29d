"""Absolute http(s) URLs in one spelling, since an article's URL is its identity."""

import re
from urllib.parse import SplitResult, quote, urljoin, urlsplit, urlunsplit

from yelpaze.ingestion.rss_text import remove_unprintable_characters

# An entry of a PostgreSQL btree index holds about 2,700 bytes.
MAX_URL_BYTES = 2000
DEFAULT_PORTS = {"http": 80, "https": 443}
UNESCAPED_CHARACTERS = "%/:?@!$&'()*+,;=[]"

HOST_PATTERN = re.compile(r"[a-z0-9_.-]+")
ESCAPED_AMPERSAND_PATTERN = re.compile(r"&(?:amp;|#0*38;)+")
PERCENT_ESCAPE_PATTERN = re.compile(r"%[0-9a-f]{2}", re.I)
TRACKING_PARAMETER_PATTERN = re.compile(
    r"utm_|at_|(?:maca|fbclid|gclid|yclid|ocid|xtor|mc_cid|mc_eid)(?:=|$)", re.I
)


def is_url_reference(text: str) -> bool:
    """Tell a URL or an absolute path from the ids and captions that the same elements hold."""
    return text.lower().startswith(("http://", "https://", "/"))


def resolve_url(reference: str, *, base_url: str) -> str | None:
    """Return `reference` as an absolute ASCII URL without tracking parameters or fragment.

    Returns None unless it is an http(s) URL of at most MAX_URL_BYTES.
    """
    reference = ESCAPED_AMPERSAND_PATTERN.sub("&", remove_unprintable_characters(reference))
    reference = reference.partition("#")[0].strip()
    if not reference:
        return None
    if reference.startswith("www."):
        reference = f"//{reference}"
    try:
        # urljoin would complete a bare "https://" into base_url itself.
        parts = urlsplit(reference if urlsplit(reference).scheme else urljoin(base_url, reference))
        authority = _normalize_authority(parts)
    except ValueError:
        return None
    path = _percent_encode(parts.path or "/")
    query = _percent_encode(_remove_tracking_parameters(parts.query))
    url = urlunsplit((parts.scheme, authority, path, query, ""))
    return url if len(url) <= MAX_URL_BYTES else None


def _normalize_authority(parts: SplitResult) -> str:
    host = (parts.hostname or "").encode("idna").decode("ascii")
    if parts.scheme not in DEFAULT_PORTS or not HOST_PATTERN.fullmatch(host):
        raise ValueError(f"Unsupported scheme {parts.scheme!r} or host {host!r}")
    if parts.port in (None, DEFAULT_PORTS[parts.scheme]):
        return host
    return f"{host}:{parts.port}"


def _remove_tracking_parameters(query: str) -> str:
    # parse_qsl and urlencode would respell the other parameters, which breaks signed URLs.
    return "&".join(
        parameter
        for parameter in query.split("&")
        if parameter and not TRACKING_PARAMETER_PATTERN.match(parameter)
    )


def _percent_encode(component: str) -> str:
    encoded_component = quote(component, safe=UNESCAPED_CHARACTERS)
    return PERCENT_ESCAPE_PATTERN.sub(lambda match: match[0].upper(), encoded_component)
