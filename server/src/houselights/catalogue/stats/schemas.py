from pydantic import Field

from houselights.catalogue.schemas import OwnMedia
from houselights.core.schemas import Schema
from houselights.events.schemas import ArtistCard, EventCard
from houselights.media.schemas import MediaPreview


class LocationCount(Schema):
    """A venue, city or country. `detail` tells it apart from others of the same name."""

    name: str
    detail: str | None
    event_count: int


class YearCount(Schema):
    year: int
    event_count: int


class TopArtist(ArtistCard):
    event_count: int
    years: list[YearCount] = Field(description="The years with an event, earliest first.")


class CatalogueStats(Schema):
    event_count: int
    artist_count: int
    venue_count: int
    city_count: int
    country_count: int
    years: list[YearCount] = Field(description="Every year from the first event to the last.")
    weekday_counts: list[int] = Field(description="Seven counts, Monday first.")
    top_artists: list[TopArtist]
    top_venues: list[LocationCount]
    top_cities: list[LocationCount]
    top_countries: list[LocationCount]


class YearReview(Schema):
    year: int
    event_count: int
    artist_count: int
    new_artist_count: int = Field(description="Artists whom the member first saw in this year.")
    venue_count: int
    month_counts: list[int] = Field(description="Twelve counts, January first.")
    top_artists: list[TopArtist]
    top_venue: LocationCount | None
    cover: MediaPreview | None = Field(description="One of the member's own items.")


class AnniversaryEvent(Schema):
    event: EventCard
    years_ago: int
    is_same_day: bool
    own_media: OwnMedia
