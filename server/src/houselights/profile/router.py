from fastapi import APIRouter

from houselights.accounts import service as accounts_service
from houselights.accounts.dependencies import CurrentUser
from houselights.accounts.schemas import UserResponse, UserUpdate
from houselights.context import CurrentTime, DatabaseSession

router = APIRouter(tags=["profile"])


@router.get("/me")
async def get_me(user: CurrentUser, db_session: DatabaseSession) -> UserResponse:
    return UserResponse.model_validate(await accounts_service.get_user(db_session, user.id))


@router.patch("/me")
async def update_me(
    body: UserUpdate, user: CurrentUser, db_session: DatabaseSession, now: CurrentTime
) -> UserResponse:
    return UserResponse.model_validate(
        await accounts_service.update_user(db_session, user.id, body, now)
    )
