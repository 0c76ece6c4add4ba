"""Plans the demo events relative to a date. It is deterministic and uses no database."""

from dataclasses import dataclass
from datetime import date, time, timedelta
from enum import Enum, auto
from random import Random

from dateutil.relativedelta import relativedelta

from dev.seed import catalog
from dev.seed.catalog import ARTIST_NAMES, VENUES
from houselights.events.models import EventType
from houselights.events.schedule import Schedule, build_schedule

HISTORY_EVENT_COUNT = 76
RECENT_EVENT_COUNT = 70
HISTORY_DAY_COUNT = 3_650
RECENT_DAY_COUNT = 88
UPCOMING_DAY_COUNT = 100
SUPPORT_CANDIDATE_COUNT = 10
START_TIMES = (time(19), time(19, 30), time(20), time(20), time(20, 30))
END_TIMES = (time(22, 30), time(23), time(23, 30))
FESTIVAL_DURATION = timedelta(days=2)
# The preview's photo library has photos of these shows, so their dates are fixed.
UNCLAIMED_CONCERTS = (
    (date(2025, 11, 8), "The Low Tides", "Lido"),
    (date(2024, 7, 13), "Juno Park", "Columbiahalle"),
    (date(2023, 3, 24), "Mara Oyelaran", "Tempodrom"),
    (date(2019, 9, 20), "Glass Harbour", "Huxleys Neue Welt"),
)
# The preview's photo library has photos of a show that the archive lacks on this date.
UNLISTED_CONCERT_DATE = date(2019, 5, 12)
# (days from today, headliner, venue)
FEATURED_CONCERTS = (
    (4, "Northern Arcade", "Paradiso"),
    (5, "Mara Oyelaran", "Roundhouse"),
    (3, "Juno Park", "Lido"),
    (15, "The Low Tides", "Columbiahalle"),
    (8, "Glass Harbour", "Kesselhaus"),
    (20, "Northern Arcade", "Tempodrom"),
)


class Audience(Enum):
    """Which seeded members attend a past event."""

    NOBODY = auto()
    FANS = auto()
    FANS_AND_VETERAN = auto()


@dataclass(frozen=True)
class EventPlan:
    title: str
    type: EventType
    artist_names: tuple[str, ...]
    venue_name: str
    schedule: Schedule
    audience: Audience = Audience.NOBODY


def get_popularity(artist_name: str) -> float:
    return float(1 / (ARTIST_NAMES.index(artist_name) + 2) ** 0.9)


class EventPlanner:
    """Books no venue and no artist twice on one date."""

    def __init__(self, today: date) -> None:
        self.today = today
        self.random = Random(1)
        self.plans: list[EventPlan] = []
        self.bookings: set[tuple[date, str]] = set()

    def book(self, dates: list[date], names: list[str]) -> bool:
        bookings = {(day, name) for day in dates for name in names}
        if bookings & self.bookings:
            return False
        self.bookings |= bookings
        return True

    def choose_headliner(self) -> str:
        weights = [get_popularity(name) for name in ARTIST_NAMES]
        return self.random.choices(ARTIST_NAMES, weights)[0]

    def choose_venue(self, home_share: float) -> str:
        is_home = self.random.random() < home_share
        return self.random.choice(catalog.HOME_VENUE_NAMES if is_home else catalog.AWAY_VENUE_NAMES)

    def choose_date(self, first_offset: int, last_offset: int) -> date:
        return self.today + timedelta(days=self.random.randint(first_offset, last_offset))

    def add_concert(self, day: date, headliner: str, venue_name: str, audience: Audience) -> None:
        lesser_names = ARTIST_NAMES[ARTIST_NAMES.index(headliner) + 3 :][:SUPPORT_CANDIDATE_COUNT]
        support_count = min(self.random.choice((0, 1, 1, 2)), len(lesser_names))
        artist_names = (headliner, *self.random.sample(lesser_names, support_count))
        if day == UNLISTED_CONCERT_DATE or not self.book([day], [venue_name, *artist_names]):
            return
        title = headliner
        if self.random.random() < 0.2:
            title = f"{headliner}: {self.random.choice(catalog.TOUR_NAMES)} Tour"
        start_time, end_time = self.random.choice(START_TIMES), self.random.choice(END_TIMES)
        time_zone = VENUES[venue_name].time_zone
        schedule = build_schedule(EventType.CONCERT, time_zone, day, start_time, day, end_time)
        self.plans.append(
            EventPlan(title, EventType.CONCERT, artist_names, venue_name, schedule, audience)
        )

    def add_festival(
        self, name: str, first_day: date, headliner: str, lineup_size: int, audience: Audience
    ) -> None:
        venue_name = catalog.FESTIVAL_VENUE_NAMES[name]
        other_names = [other for other in ARTIST_NAMES if other != headliner]
        support_names = sorted(self.random.sample(other_names, lineup_size), key=ARTIST_NAMES.index)
        artist_names = (headliner, *support_names)
        dates = [first_day + timedelta(days=i) for i in range(FESTIVAL_DURATION.days + 1)]
        if not self.book(dates, [venue_name, *artist_names]):
            return
        time_zone = VENUES[venue_name].time_zone
        schedule = build_schedule(EventType.FESTIVAL, time_zone, first_day, end_date=dates[-1])
        title = f"{name} {first_day.year}"
        self.plans.append(
            EventPlan(title, EventType.FESTIVAL, artist_names, venue_name, schedule, audience)
        )

    def add_unclaimed_concerts(self) -> None:
        for day, headliner, venue_name in UNCLAIMED_CONCERTS:
            self.book([day], [headliner, *catalog.HOME_VENUE_NAMES])
            time_zone = VENUES[venue_name].time_zone
            schedule = build_schedule(EventType.CONCERT, time_zone, day, time(20), day, time(23))
            self.plans.append(
                EventPlan(headliner, EventType.CONCERT, (headliner,), venue_name, schedule)
            )

    def add_festivals(self) -> None:
        next_weekend = self.today + timedelta(days=7 + (4 - self.today.weekday()) % 7)
        self.add_festival("Turbine Weekender", next_weekend, "Kōri Sato", 30, Audience.NOBODY)
        for index, name in enumerate(catalog.SUMMER_FESTIVAL_NAMES):
            for year in range(self.today.year - 2, self.today.year + 1):
                first_day = date(year, 6, 5) + relativedelta(weeks=3 * index + 1, weekday=4)
                if abs(first_day - self.today) <= FESTIVAL_DURATION * 2:
                    continue
                audience = Audience.FANS if (year + index) % 2 else Audience.FANS_AND_VETERAN
                lineup_size = self.random.randint(8, 14)
                headliner = ARTIST_NAMES[7 + index if first_day > self.today else index]
                self.add_festival(name, first_day, headliner, lineup_size, audience)

    def add_past_concerts(self) -> None:
        for year_count, headliner in ((2, "Mara Oyelaran"), (6, "Paper Satellites")):
            anniversary = self.today - relativedelta(years=year_count)
            self.add_concert(anniversary, headliner, "Lido", Audience.FANS_AND_VETERAN)
        for _ in range(HISTORY_EVENT_COUNT):
            age_days = self.random.triangular(RECENT_DAY_COUNT, HISTORY_DAY_COUNT, RECENT_DAY_COUNT)
            day = self.today - timedelta(days=round(age_days))
            self.add_concert(
                day, self.choose_headliner(), self.choose_venue(0.7), Audience.FANS_AND_VETERAN
            )
        first_day = self.today - timedelta(days=HISTORY_DAY_COUNT)
        self.add_concert(first_day, "Velvet Static", "Lido", Audience.FANS_AND_VETERAN)
        for index in range(RECENT_EVENT_COUNT):
            headliner = ARTIST_NAMES[index] if index < 30 else self.choose_headliner()
            audience = Audience.FANS if index % 8 else Audience.FANS_AND_VETERAN
            venue_name = self.choose_venue(0.3 if audience is Audience.FANS else 0.9)
            self.add_concert(
                self.choose_date(-RECENT_DAY_COUNT, -2), headliner, venue_name, audience
            )

    def add_upcoming_concerts(self) -> None:
        for day_offset, headliner, venue_name in FEATURED_CONCERTS:
            day = self.today + timedelta(days=day_offset)
            self.add_concert(day, headliner, venue_name, Audience.NOBODY)
        for index, headliner in enumerate(ARTIST_NAMES[6:]):
            for _ in range(1 + index % 3):
                day = self.choose_date(2, UPCOMING_DAY_COUNT)
                self.add_concert(day, headliner, self.choose_venue(0.4), Audience.NOBODY)


def plan_events(today: date) -> list[EventPlan]:
    planner = EventPlanner(today)
    planner.add_unclaimed_concerts()
    planner.add_festivals()
    planner.add_past_concerts()
    planner.add_upcoming_concerts()
    return sorted(planner.plans, key=lambda plan: plan.schedule.starts_at)
