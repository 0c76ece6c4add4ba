"""Pure helpers that take a search query apart."""

import re
from dataclasses import dataclass
from typing import NamedTuple, Self

from houselights.core.text import normalize_name

MAX_WORD_COUNT = 12
STOP_WORDS = frozenset({"a", "an", "and", "at", "in", "of", "the"})
YEAR_PATTERN = re.compile(r"(18|19|20)[0-9]{2}")


class PhraseSplit(NamedTuple):
    """A reading of a query as a name and the words before or after it."""

    name: "SearchTerms"
    remainder: "SearchTerms"
    is_name_leading: bool


@dataclass(frozen=True)
class SearchTerms:
    """The normalised words of a query."""

    words: tuple[str, ...]

    @classmethod
    def parse(cls, query: str) -> Self:
        return cls(tuple(normalize_name(query).split()[:MAX_WORD_COUNT]))

    @property
    def text(self) -> str:
        return " ".join(self.words)

    @property
    def compact_text(self) -> str:
        """Without spaces, `acdc` equals `AC/DC` and `blink182` equals `blink-182`."""
        return "".join(self.words)

    @property
    def exact_names(self) -> set[str]:
        """The compact names that count as an exact match, with or without a leading article."""
        has_article = len(self.words) > 1 and self.words[0] == "the"
        bare_name = "".join(self.words[1:]) if has_article else self.compact_text
        return {bare_name, f"the{bare_name}"}

    @property
    def keywords(self) -> list[str]:
        """The words that are selective enough for a word index and safe inside a tsquery."""
        return [
            word
            for word in self.words
            if word not in STOP_WORDS and word.isascii() and word.isalnum()
        ]

    def find_year(self) -> int | None:
        """Return the last word that is a year, unless it is the whole query."""
        years = [word for word in self.words if YEAR_PATTERN.fullmatch(word)]
        return int(years[-1]) if years and set(self.words) != {years[-1]} else None

    def remove_word(self, removed_word: str) -> "SearchTerms":
        return SearchTerms(tuple(word for word in self.words if word != removed_word))

    def list_splits(self) -> list[PhraseSplit]:
        """Return every split into two phrases, longest name first."""
        splits = []
        for index in range(1, len(self.words)):
            head, tail = SearchTerms(self.words[:index]), SearchTerms(self.words[index:])
            splits += [PhraseSplit(head, tail, True), PhraseSplit(tail, head, False)]
        return sorted(splits, key=lambda split: -len(split.name.words))
