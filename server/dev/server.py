"""The dev entry: the real application with fake e-mail and Spotify, and the dev routes."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import routes
from dev.databases import get_database_name
from dev.fake_email import FakeEmailSender
from dev.fake_spotify import DEMO_ACCOUNT, FakeSpotify
from houselights.adapters.storage import create_storage
from houselights.application import create_application
from houselights.context import Adapters
from houselights.core.clock import SystemClock
from houselights.core.settings import Settings

DATA_DIRECTORY = Path(__file__).parents[1] / ".data"
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def get_media_directory(database_url: str) -> Path:
    return DATA_DIRECTORY / get_database_name(database_url)


def create_dev_settings(database_url: str, public_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key="a-secret-key-that-is-only-for-development",
        public_url=public_url,
        smtp_url="smtp://localhost",
        email_from="Houselights <hello@houselights.example>",
        media_directory=get_media_directory(database_url),
        s3_bucket=None,
        spotify_client_id="dev-client-id",
    )


def create_dev_application(settings: Settings) -> FastAPI:
    fake_spotify = FakeSpotify(DEMO_ACCOUNT)
    adapters = Adapters(
        clock=SystemClock(),
        email_sender=FakeEmailSender(),
        storage=create_storage(settings),
        spotify=fake_spotify.create_client(),
    )
    application = create_application(settings, adapters)
    application.include_router(routes.router)
    application.mount("/dev/spotify", fake_spotify.application)
    application.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Retry-After"],
    )
    return application
