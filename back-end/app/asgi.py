"""The production entry: `uvicorn app.asgi:app`."""

import logging

from app.main import create_app
from app.shared.mail import SmtpMailer
from app.shared.settings import Settings, SmtpSettings

logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")

app = create_app(Settings(), SmtpMailer(SmtpSettings()))
