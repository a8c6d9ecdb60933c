from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import HttpUrl

from app.main import create_app
from app.shared.settings import Settings
from dev.background_server import BackgroundServer
from dev.mailbox import Mailbox
from dev.model_stub.server import ModelStub
from dev.router import create_dev_router


def create_dev_app(settings: Settings) -> FastAPI:
    mailbox, model_stub = Mailbox(), ModelStub()
    if settings.model_base_url is None:
        stub_url = HttpUrl(BackgroundServer(model_stub.create_app()).url)
        settings = settings.model_copy(update={"model_base_url": stub_url, "model_name": "stub"})

    app = create_app(settings, mailbox)
    app.include_router(create_dev_router(mailbox, model_stub))
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
