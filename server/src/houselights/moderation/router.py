from fastapi import APIRouter

from houselights.moderation import member_router, moderator_router

router = APIRouter(tags=["moderation"])
router.include_router(member_router.router)
router.include_router(moderator_router.router)
