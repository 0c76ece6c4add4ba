from fastapi import APIRouter

from houselights.media import download_router, gallery_router, import_router, public_router

router = APIRouter(tags=["media"])
# Fixed paths come before /media/{media_id} and /media/{media_id}/{variant}, which match them too.
router.include_router(import_router.router)
router.include_router(gallery_router.router)
router.include_router(public_router.router)
router.include_router(download_router.router)
