from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from houselights.core.models import Base, UuidPrimaryKey


class Role(StrEnum):
    MEMBER = "member"
    MODERATOR = "moderator"


class User(Base):
    __tablename__ = "user_account"
    __table_args__ = (
        # Rankings subtract this small set instead of joining every member.
        Index(
            "ix_user_account_unranked",
            "id",
            postgresql_where=text(
                "suspended_at IS NOT NULL OR deleted_at IS NOT NULL OR NOT appears_in_rankings"
            ),
        ),
        Index(
            "ix_user_account_deleted_at",
            "deleted_at",
            postgresql_where=text("deleted_at IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    # Deletion clears the address at once, so that it can sign up again before the purge.
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    role: Mapped[Role] = mapped_column(server_default=Role.MEMBER)
    points: Mapped[int] = mapped_column(server_default="0")
    checkin_count: Mapped[int] = mapped_column(server_default="0")
    appears_in_rankings: Mapped[bool] = mapped_column(server_default="true")
    auto_archive: Mapped[bool] = mapped_column(server_default="false")
    spotify_linked: Mapped[bool] = mapped_column(server_default="false")
    home_city: Mapped[str | None]
    home_lat: Mapped[float | None]
    home_lng: Mapped[float | None]
    created_at: Mapped[datetime]
    rules_accepted_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def accepts_rules(self) -> bool:
        return self.rules_accepted_at is not None


class UserSession(Base):
    """A session token is valid only while its row exists."""

    __tablename__ = "user_session"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class SignInCode(Base):
    """The latest code sent to an address. A new code replaces it."""

    __tablename__ = "sign_in_code"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class SuspendedAddress(Base):
    """The keyed hash of an address whose account was deleted during a suspension."""

    __tablename__ = "suspended_address"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class UserBlock(Base):
    __tablename__ = "user_block"

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]
