import re
import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field, computed_field

from houselights.accounts.models import Role
from houselights.accounts.passwords import MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH
from houselights.core.schemas import InputText, Latitude, Longitude, Schema

MIN_DISPLAY_NAME_LENGTH = 3
MAX_DISPLAY_NAME_LENGTH = 30
REWARD_STEP_POINTS = 500

# Control characters, and the overrides that would reverse the text beside a name.
_FORBIDDEN_NAME_CHARACTER = re.compile("[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")


def normalize_email(email: str) -> str:
    """Return the form in which an address is stored and compared, or raise ValueError."""
    try:
        address = validate_email(
            email.strip(), check_deliverability=False, allow_smtputf8=False, test_environment=True
        )
    except EmailNotValidError as error:
        raise ValueError("enter an e-mail address like name@example.com") from error
    return f"{address.local_part}@{address.ascii_domain}".lower()


def normalize_code(code: str) -> str:
    return re.sub(r"[\s-]", "", code).upper()


def normalize_password(password: str) -> str:
    # Keyboards differ in how they compose accented letters.
    password = unicodedata.normalize("NFC", password)
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"use at most {MAX_PASSWORD_BYTES} bytes")
    return password


def normalize_display_name(name: str) -> str:
    name = " ".join(unicodedata.normalize("NFC", name).split())
    if _FORBIDDEN_NAME_CHARACTER.search(name):
        raise ValueError("remove the hidden control characters")
    visible_length = sum(unicodedata.category(character) != "Cf" for character in name)
    if not MIN_DISPLAY_NAME_LENGTH <= visible_length <= MAX_DISPLAY_NAME_LENGTH:
        raise ValueError(f"use {MIN_DISPLAY_NAME_LENGTH} to {MAX_DISPLAY_NAME_LENGTH} characters")
    return name


EmailAddress = Annotated[
    InputText,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
Code = Annotated[InputText, Field(max_length=32), AfterValidator(normalize_code)]
Password = Annotated[
    str,
    Field(min_length=MIN_PASSWORD_LENGTH, pattern=r"^[^\x00]*$"),
    AfterValidator(normalize_password),
]
DisplayName = Annotated[
    InputText,
    Field(min_length=MIN_DISPLAY_NAME_LENGTH, max_length=MAX_DISPLAY_NAME_LENGTH),
    AfterValidator(normalize_display_name),
]


class MagicLinkRequest(Schema):
    email: EmailAddress


class CodeSignInRequest(Schema):
    email: EmailAddress
    code: Code
    password: Password | None = None


class PasswordSignInRequest(Schema):
    email: EmailAddress
    password: Password


class HomeCity(Schema):
    name: Annotated[InputText, Field(min_length=1, max_length=200)]
    lat: Latitude
    lng: Longitude


class UserUpdate(Schema):
    """An absent field stays as it is. A null `homeCity` clears it."""

    display_name: DisplayName | None = None
    accepts_rules: bool | None = Field(
        default=None,
        description="Sharing, proposing and rankings need it. Accepting turns `appearsInRankings` "
        "on, unless the same request turns it off.",
    )
    appears_in_rankings: bool | None = None
    auto_archive: bool | None = None
    home_city: HomeCity | None = None


class UserResponse(Schema):
    id: UUID
    email: str
    display_name: str
    role: Role
    points: int
    checkin_count: int
    spotify_linked: bool
    auto_archive: bool
    appears_in_rankings: bool
    home_city: str | None
    home_lat: float | None
    home_lng: float | None
    has_password: bool
    accepts_rules: bool = Field(description="False until the display-name step of sign-up.")
    created_at: datetime

    @computed_field  # type: ignore[prop-decorator]  # mypy does not support decorated properties.
    @property
    def next_reward_points(self) -> int:
        return (self.points // REWARD_STEP_POINTS + 1) * REWARD_STEP_POINTS


class SessionResponse(Schema):
    token: str
    user: UserResponse


class BlockedUser(Schema):
    id: UUID
    display_name: str
    blocked_at: datetime
