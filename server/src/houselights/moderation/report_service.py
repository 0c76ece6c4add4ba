from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from houselights.core.errors import NotFoundError
from houselights.events.queries import Viewer
from houselights.media import service as media_service
from houselights.media.models import HiddenChecksum, HideReason
from houselights.media.queries import get_public_item
from houselights.moderation.audit_log import Actor, record_action
from houselights.moderation.errors import (
    AlreadyReportedError,
    AlreadyReviewedError,
    OwnMediaReportError,
)
from houselights.moderation.locks import lock_reports
from houselights.moderation.models import AuditAction, Report, ReportStatus
from houselights.moderation.outcomes import notify_member

REPORT_COUNT_TO_HIDE = 3


def _build_open_report_filter(owner_id: UUID, sha256: str) -> ColumnElement[bool]:
    return and_(
        Report.owner_id == owner_id, Report.sha256 == sha256, Report.status == ReportStatus.OPEN
    )


async def create_report(
    db_session: AsyncSession, reporter: Viewer, media_id: UUID, reason: str, now: datetime
) -> UUID:
    item = await get_public_item(db_session, media_id)
    if item.user_id == reporter.id:
        raise OwnMediaReportError
    await lock_reports(db_session, item.user_id, item.sha256)
    # The previous holder of the lock can have hidden the item.
    await get_public_item(db_session, media_id)

    report_id = await db_session.scalar(
        insert(Report)
        .values(
            owner_id=item.user_id,
            sha256=item.sha256,
            reporter_id=reporter.id,
            reason=reason,
            status=ReportStatus.OPEN,
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(Report.id)
    )
    if report_id is None:
        raise AlreadyReportedError

    open_reports = await db_session.execute(
        select(func.count()).where(_build_open_report_filter(item.user_id, item.sha256))
    )
    if open_reports.scalar_one() >= REPORT_COUNT_TO_HIDE:
        await media_service.hide_content(db_session, item.user_id, item.sha256, HideReason.REPORTED)
        await notify_member(
            db_session,
            item.user_id,
            now,
            title="Something you shared is being reviewed",
            body="Other fans reported it, so it's hidden until a moderator has looked. "
            "It's still in your private gallery.",
        )
    return report_id


async def _close_reports(db_session: AsyncSession, report_id: UUID, status: ReportStatus) -> Report:
    """Give `status` to every open report of the item that `report_id` is about."""
    report = await db_session.get(Report, report_id)
    if report is None:
        raise NotFoundError
    await lock_reports(db_session, report.owner_id, report.sha256)
    await db_session.refresh(report)
    if report.status is not ReportStatus.OPEN:
        raise AlreadyReviewedError
    await db_session.execute(
        update(Report)
        .where(_build_open_report_filter(report.owner_id, report.sha256))
        .values(status=status)
    )
    return report


async def uphold_reports(db_session: AsyncSession, actor: Actor, report_id: UUID) -> None:
    report = await _close_reports(db_session, report_id, ReportStatus.UPHELD)
    await media_service.hide_content(db_session, report.owner_id, report.sha256, HideReason.UPHELD)
    await notify_member(
        db_session,
        report.owner_id,
        actor.now,
        title="Something you shared was removed",
        body="A moderator found that it breaks the community rules. "
        "It stays in your private gallery, but can't be shared again.",
    )
    record_action(
        db_session, actor, AuditAction.UPHOLD_REPORTS, member_id=report.owner_id, note=report.reason
    )


async def dismiss_reports(db_session: AsyncSession, actor: Actor, report_id: UUID) -> None:
    report = await _close_reports(db_session, report_id, ReportStatus.DISMISSED)
    is_hidden = exists().where(
        HiddenChecksum.user_id == report.owner_id, HiddenChecksum.sha256 == report.sha256
    )
    if await db_session.scalar(select(is_hidden)):
        await media_service.restore_content(db_session, report.owner_id, report.sha256)
        await notify_member(
            db_session,
            report.owner_id,
            actor.now,
            title="The review is over",
            body="A moderator found nothing wrong with what you shared. It's no longer hidden.",
        )
    record_action(
        db_session,
        actor,
        AuditAction.DISMISS_REPORTS,
        member_id=report.owner_id,
        note=report.reason,
    )
