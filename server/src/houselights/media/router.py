from fastapi import APIRouter

from houselights.media import download_router, public_router

router = APIRouter(tags=["media"])
router.include_router(public_router.router)
router.include_router(download_router.router)
