from fastapi import APIRouter

from baton.modules.widget import (
    asset_router,
    channel_router,
    media_router,
    socket_router,
    visitor_router,
)

router = APIRouter()
router.include_router(asset_router.router)
router.include_router(channel_router.router)
router.include_router(media_router.router)
router.include_router(socket_router.router)
router.include_router(visitor_router.router)
