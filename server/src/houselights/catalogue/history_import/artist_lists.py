"""Several artist names in one cell.

Commas, ampersands and the slash of AC/DC belong to names. A semicolon, a line break or a slash
between spaces separates them, unless a backslash precedes it.
"""

import re
from collections.abc import Iterable

_SEPARATOR_PATTERN = re.compile(r"(?<!\\);|\n|(?<!\S)/(?!\S)")
_LITERAL_PATTERN = re.compile(r"\\*;|(?<!\S)\\*/(?!\S)")


def split_artist_names(cell: str) -> list[str]:
    names = (" ".join(part.split()) for part in _SEPARATOR_PATTERN.split(cell))
    return [_LITERAL_PATTERN.sub(lambda match: match.group()[1:], name) for name in names if name]


def join_artist_names(names: Iterable[str]) -> str:
    return " / ".join(_LITERAL_PATTERN.sub(r"\\\g<0>", name) for name in names)
