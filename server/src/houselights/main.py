"""The production entry: settings from the environment, and the real adapters."""

from fastapi import FastAPI

from houselights.adapters.email import SmtpEmailSender
from houselights.adapters.spotify import SpotifyClient
from houselights.adapters.storage import create_storage
from houselights.application import create_application
from houselights.context import Adapters
from houselights.core.clock import SystemClock
from houselights.core.logs import configure_logging
from houselights.core.settings import Settings


def create_production_application() -> FastAPI:
    settings = Settings()
    configure_logging(settings.log_level)
    adapters = Adapters(
        clock=SystemClock(),
        email_sender=SmtpEmailSender(settings.smtp_url),
        storage=create_storage(settings),
        spotify=SpotifyClient(settings.spotify_client_id) if settings.spotify_client_id else None,
    )
    return create_application(settings, adapters)
