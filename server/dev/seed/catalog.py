"""Invented artists, festivals and members, and real venues."""

from dataclasses import dataclass

from houselights.events.venue_service import VenueDraft

# In descending order of popularity.
ARTIST_NAMES = (
    "Velvet Static",
    "Northern Arcade",
    "Mara Oyelaran",
    "The Low Tides",
    "Juno Park",
    "Glass Harbour",
    "Kōri Sato",
    "Paper Satellites",
    "Sól Ástvalds",
    "Neon Orchard",
    "Cassia Vale",
    "Hollow Pines Choir",
    "夜光列車",
    "Tidal Bureau",
    "Odile Marchetti",
    "Brass Meridian",
    "Fever Almanac",
    "Luna Cabral",
    "Saint Ferris",
    "Moth & Lantern",
    "Dario Quell",
    "The Midnight Cartographers and Their Travelling Brass Parade",
    "Copper Youth",
    "Ilse Brandvold",
    "Kilowatt Garden",
    "Amara Venn",
    "Slow Comet Club",
    "Los Faros del Sur",
    "Wren Okafor",
    "Polar Disco Society",
    "Tamsin Rook",
    "Analog Monsoon",
    "Ödland Express",
    "Pale Regatta",
    "Nico Halloran",
    "Second Summer Motel",
    "Yara Selim",
    "Quiet Riviera",
    "Foxglove Radio",
    "Marlow Dunes",
)

MEMBER_NAMES = (
    "Lena K", "Tomás", "Noor", "Priya", "Jonas W", "Aiko", "Mateo", "Freya", "Kwame", "Sofia R",
    "Elif", "Hugo", "Maja", "Daniel O", "Ines", "Ravi", "Clara B", "Yusuf", "Nina", "Oskar",
    "Camille", "Theo", "Zainab", "Luca M", "Hana", "Emil", "Bea", "Callum", "Mei Lin", "Anton",
    "Rosa", "Idris", "Greta", "Pablo", "Saoirse", "Kenji", "Lotte", "Marcus T", "Amelie", "Farid",
    "Wiktoria", "Joel", "Thandi", "Sander", "Carmen", "Felix", "Ayla", "Ben from the barrier",
    "Margot", "Tariq", "Ida", "Rafael", "ゆうき", "Esme", "Nils", "Chiara",
    "Alexandria Montgomery-Whitlock",
)  # fmt: skip


@dataclass(frozen=True)
class DemoCity:
    name: str
    region: str
    country: str
    time_zone: str
    venue_positions: dict[str, tuple[float, float]]

    def build_venue_drafts(self) -> list[VenueDraft]:
        return [
            VenueDraft(name, self.name, self.region, self.country, lat, lng, self.time_zone)
            for name, (lat, lng) in self.venue_positions.items()
        ]


HOME_CITY_NAME = "Berlin"
# The position of this venue is the preview's default position.
LIVE_VENUE_NAME = "Astra Kulturhaus"

CITIES = (
    DemoCity(
        HOME_CITY_NAME,
        "Berlin",
        "DE",
        "Europe/Berlin",
        {
            LIVE_VENUE_NAME: (52.5075, 13.4519),
            "Lido": (52.4992, 13.4450),
            "Columbiahalle": (52.4844, 13.3925),
            "Tempodrom": (52.5016, 13.3811),
            "Huxleys Neue Welt": (52.4863, 13.4213),
            "Kraftwerk": (52.5111, 13.4194),
            "Kesselhaus": (52.5389, 13.4128),
            "Zitadelle Spandau": (52.5412, 13.2127),
            "Funkhaus": (52.4795, 13.5003),
        },
    ),
    DemoCity(
        "Amsterdam",
        "North Holland",
        "NL",
        "Europe/Amsterdam",
        {
            "Paradiso": (52.3622, 4.8838),
            "Melkweg": (52.3648, 4.8812),
            "Westerpark": (52.3867, 4.8731),
        },
    ),
    DemoCity(
        "London",
        "England",
        "GB",
        "Europe/London",
        {
            "Roundhouse": (51.5432, -0.1519),
            "Alexandra Palace": (51.5942, -0.1308),
            "Victoria Park": (51.5366, -0.0389),
        },
    ),
    DemoCity(
        "Paris",
        "Île-de-France",
        "FR",
        "Europe/Paris",
        {"L'Olympia": (48.8702, 2.3283), "La Cigale": (48.8823, 2.3401)},
    ),
    DemoCity(
        "Brussels",
        "Brussels Capital",
        "BE",
        "Europe/Brussels",
        {"Ancienne Belgique": (50.8473, 4.3486), "Botanique": (50.8549, 4.3656)},
    ),
    DemoCity(
        "Barcelona",
        "Catalonia",
        "ES",
        "Europe/Madrid",
        {
            "Razzmatazz": (41.3977, 2.1911),
            "Sala Apolo": (41.3744, 2.1696),
            "Parc del Fòrum": (41.4111, 2.2264),
        },
    ),
    DemoCity(
        "New York City",
        "New York",
        "US",
        "America/New_York",
        {"Bowery Ballroom": (40.7204, -73.9934), "Brooklyn Steel": (40.7194, -73.9387)},
    ),
    DemoCity(
        "Tokyo",
        "Tokyo",
        "JP",
        "Asia/Tokyo",
        {"Liquidroom": (35.6491, 139.7106), "日本武道館": (35.6933, 139.7497)},
    ),
)

VENUES = {draft.name: draft for city in CITIES for draft in city.build_venue_drafts()}

FESTIVAL_VENUE_NAMES = {
    "Citadel Nights": "Zitadelle Spandau",
    "Canal Lights": "Westerpark",
    "Long Meadow Weekender": "Victoria Park",
    "Marea Alta": "Parc del Fòrum",
    "Turbine Weekender": "Kraftwerk",
}
SUMMER_FESTIVAL_NAMES = tuple(FESTIVAL_VENUE_NAMES)[:4]

CONCERT_VENUE_NAMES = [name for name in VENUES if name not in FESTIVAL_VENUE_NAMES.values()]
HOME_VENUE_NAMES = [name for name in CONCERT_VENUE_NAMES if VENUES[name].city == HOME_CITY_NAME]
AWAY_VENUE_NAMES = [name for name in CONCERT_VENUE_NAMES if name not in HOME_VENUE_NAMES]

TOUR_NAMES = ("Afterglow", "Night Swimming", "Signal Fires", "Small Hours", "Open Water")
