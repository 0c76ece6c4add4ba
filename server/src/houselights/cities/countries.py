"""Conversion between country names and ISO 3166-1 alpha-2 codes."""

from functools import cache

import pycountry

from houselights.core.text import normalize_name

# Common names that ISO 3166-1 lacks. GeoNames uses the user-assigned code XK for Kosovo.
COUNTRY_ALIASES = {
    "AE": ["UAE"],
    "CD": ["Democratic Republic of the Congo", "DR Congo"],
    "CI": ["Ivory Coast"],
    "CV": ["Cape Verde"],
    "BN": ["Brunei"],
    "GB": ["UK", "U.K.", "Great Britain", "England", "Scotland", "Wales", "Northern Ireland"],
    "KR": ["Korea", "Republic of Korea"],
    "MK": ["Macedonia"],
    "MO": ["Macau"],
    "NL": ["The Netherlands", "Holland"],
    "PS": ["Palestine"],
    "RU": ["Russia"],
    "TR": ["Turkey"],
    "US": ["U.S.", "U.S.A."],
    "XK": ["XK", "Kosovo"],
}


def find_country_code(name_or_code: str) -> str | None:
    """Return the alpha-2 code for an alpha-2 code, an alpha-3 code or an English name."""
    return _build_country_index().get(normalize_name(name_or_code))


def get_country_name(country_code: str) -> str:
    """Return the short English name, or `country_code` itself if ISO 3166-1 lacks it."""
    country = pycountry.countries.get(alpha_2=country_code)
    if country is None:
        return country_code
    return str(getattr(country, "common_name", country.name))


def find_region_name(country_code: str, region_code: str) -> str | None:
    """Return the name for an ISO 3166-2 suffix: `("CA", "on")` gives `"Ontario"`."""
    return _build_region_index().get(f"{country_code}-{region_code.upper()}")


@cache
def _build_region_index() -> dict[str, str]:
    return {region.code: region.name for region in pycountry.subdivisions}


@cache
def _build_country_index() -> dict[str, str]:
    codes_by_name = {}
    for country in pycountry.countries:
        for field in ("alpha_2", "alpha_3", "name", "official_name", "common_name"):
            if name := getattr(country, field, None):
                codes_by_name[normalize_name(name)] = country.alpha_2
    for country_code, aliases in COUNTRY_ALIASES.items():
        for alias in aliases:
            codes_by_name[normalize_name(alias)] = country_code
    return codes_by_name
