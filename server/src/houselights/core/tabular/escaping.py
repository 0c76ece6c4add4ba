"""Reversible escaping that stops a spreadsheet program from evaluating text as a formula."""

import re

# Leading apostrophes are part of both patterns, so that text such as '=x survives a round trip.
_FORMULA_PATTERN = re.compile(r"'*[=+\-@\t\r]")
_ESCAPED_FORMULA_PATTERN = re.compile(r"'+[=+\-@\t\r]")


def escape_cell(text: str) -> str:
    return f"'{text}" if _FORMULA_PATTERN.match(text) else text


def unescape_cell(text: str) -> str:
    return text[1:] if _ESCAPED_FORMULA_PATTERN.match(text) else text
