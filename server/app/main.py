"""The production entry point: `uvicorn --factory app.main:create_production_app`."""

from fastapi import FastAPI

from app.auth.identity import IdentityVerifier, list_configured_providers
from app.clock import get_system_time
from app.config import IdentitySettings, ProductionSettings, SmtpSettings
from app.factory import create_app
from app.logs import configure_logging
from app.mail.smtp import SmtpMailer


def create_production_app() -> FastAPI:
    settings = ProductionSettings()
    configure_logging(settings.log_level)
    return create_app(
        settings,
        mailer=SmtpMailer(SmtpSettings()),
        identity_verifier=IdentityVerifier(list_configured_providers(IdentitySettings())),
        clock=get_system_time,
    )
