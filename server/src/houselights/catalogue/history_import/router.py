"""The server keeps no file: the app sends it for each preview and again to commit."""

from datetime import datetime, timedelta
from typing import Annotated
from urllib.parse import unquote
from uuid import UUID

from anyio import to_thread
from fastapi import APIRouter, Form

from houselights.accounts.dependencies import CurrentUser
from houselights.catalogue.history_import import planning, queries, service
from houselights.catalogue.history_import.errors import (
    HistoryFileTooLargeError,
    HistoryImportNotFoundError,
    IncompleteHistoryImportError,
    InvalidHistoryFileError,
)
from houselights.catalogue.history_import.loading import ResolvedEvent, load_history
from houselights.catalogue.history_import.parser import History
from houselights.catalogue.history_import.schemas import (
    HistoryImportRequest,
    HistoryImportResult,
    HistoryImportSummary,
    HistoryPreview,
    HistoryUndoResult,
)
from houselights.context import CurrentTime, DatabaseSession
from houselights.core.errors import document_errors
from houselights.core.pagination import Page, PageQuery
from houselights.core.rate_limits import RateLimit, enforce_rate_limit

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_BODY_BYTES = MAX_FILE_BYTES + 1024 * 1024
MAX_FILE_NAME_LENGTH = 200
PREVIEW_RATE_LIMIT = RateLimit("history_preview", max_hits=300, window=timedelta(hours=1))
COMMIT_RATE_LIMIT = RateLimit("history_commit", max_hits=30, window=timedelta(hours=1))
FILE_ERRORS = (InvalidHistoryFileError, HistoryFileTooLargeError)

router = APIRouter(prefix="/history-imports")

ImportForm = Annotated[HistoryImportRequest, Form(media_type="multipart/form-data")]


@router.post("", max_body_size=MAX_BODY_BYTES, responses=document_errors(*FILE_ERRORS))
async def preview_history_import(
    form: ImportForm, user: CurrentUser, db_session: DatabaseSession, now: CurrentTime
) -> HistoryPreview:
    """Describe what committing the file would do, and change nothing."""
    await enforce_rate_limit(db_session, PREVIEW_RATE_LIMIT, user.id, now)
    history, events = await load_form(form, now)
    plan = await planning.plan_import(db_session, user.id, events)
    return await to_thread.run_sync(planning.build_preview, history, plan)


@router.post(
    "/commit",
    max_body_size=MAX_BODY_BYTES,
    responses=document_errors(*FILE_ERRORS, IncompleteHistoryImportError),
)
async def commit_history_import(
    form: ImportForm, user: CurrentUser, db_session: DatabaseSession, now: CurrentTime
) -> HistoryImportResult:
    """Idempotent: events that are already in the Catalogue are not added again."""
    await enforce_rate_limit(db_session, COMMIT_RATE_LIMIT, user.id, now)
    history, events = await load_form(form, now)
    if history.missing_input is not None:
        raise IncompleteHistoryImportError
    # React Native percent-encodes the file name of a multipart part.
    decoded_name = unquote(form.file.filename or "")
    file_name = "".join(filter(str.isprintable, decoded_name))[:MAX_FILE_NAME_LENGTH]
    return await service.commit_import(db_session, user.id, file_name, events, now)


@router.get("")
async def list_history_imports(
    user: CurrentUser, page: PageQuery, db_session: DatabaseSession
) -> Page[HistoryImportSummary]:
    return await queries.list_imports(db_session, user.id, page)


@router.delete("/{import_id}", responses=document_errors(HistoryImportNotFoundError))
async def undo_history_import(
    import_id: UUID, user: CurrentUser, db_session: DatabaseSession
) -> HistoryUndoResult:
    return await service.undo_import(db_session, user.id, import_id)


async def load_form(
    form: HistoryImportRequest, now: datetime
) -> tuple[History, list[ResolvedEvent]]:
    content = await form.file.read()
    if len(content) > MAX_FILE_BYTES:
        raise HistoryFileTooLargeError
    return await to_thread.run_sync(load_history, content, form.column_roles, form.date_order, now)
