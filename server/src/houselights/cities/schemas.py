from houselights.core.schemas import Schema


class CitySummary(Schema):
    id: int
    name: str
    region: str | None
    country: str
    country_name: str
    lat: float
    lng: float
    time_zone: str
