"""Conditions that other domains add to their own selects."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, true

from houselights.accounts.models import User, UserBlock

# A suspended or deleted member is absent from every public response.
IS_ACTIVE_USER = and_(User.suspended_at.is_(None), User.deleted_at.is_(None))
IS_RANKED_USER = and_(IS_ACTIVE_USER, User.appears_in_rankings)


def build_not_blocked_filter(
    viewer_id: UUID | SQLColumnExpression[UUID] | None, user_id_column: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Exclude the rows of members whom the viewer has blocked. A guest has blocked nobody."""
    if viewer_id is None:
        return true()
    return ~exists().where(
        UserBlock.blocker_id == viewer_id, UserBlock.blocked_id == user_id_column
    )
