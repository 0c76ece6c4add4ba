import re
import unicodedata

from anyascii import anyascii

_IGNORED_PUNCTUATION = re.compile(r"['`.]")
_WORD = re.compile(r"[a-z0-9]+")


def normalize_name(name: str) -> str:
    """Return the form in which names are stored for search and in which queries are compared.

    It is lower-case ASCII words: "Björk" gives "bjork", and "Blink-182" gives "blink 182".
    A name without letters or digits, such as "!!!", keeps its symbols, so escape LIKE patterns.
    """
    composed_name = unicodedata.normalize("NFKC", name)
    ascii_name = anyascii(composed_name).lower()
    words = _WORD.findall(_IGNORED_PUNCTUATION.sub("", ascii_name))
    return " ".join(words or composed_name.casefold().split())
