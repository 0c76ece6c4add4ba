from datetime import UTC, date, datetime, time
from typing import Annotated

from fastapi import Query
from pydantic import AfterValidator

from houselights.core.schemas import InputText, Schema, validate_timestamp
from houselights.events.schemas import ArtistCard, EventCard, VenueSummary

MAX_QUERY_LENGTH = 200


def validate_date(value: date) -> date:
    validate_timestamp(datetime.combine(value, time.min, UTC))
    return value


SearchQuery = Annotated[InputText, Query(min_length=1, max_length=MAX_QUERY_LENGTH)]
FilterDate = Annotated[date, AfterValidator(validate_date)]


class SearchResults(Schema):
    """The best few results of each kind. The `/search/...` lists continue them."""

    artists: list[ArtistCard]
    events: list[EventCard]
    venues: list[VenueSummary]
    has_more_artists: bool
    has_more_events: bool
    has_more_venues: bool
