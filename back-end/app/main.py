import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import FastAPI

from app.api import router
from app.modules.generation.model_client import ModelClient
from app.modules.sync.notifications import ChangeListener
from app.purge import PURGE_INTERVAL_MINUTES, purge_expired_rows
from app.shared.body_limit import BodyLimitMiddleware
from app.shared.context import AppContext
from app.shared.database import Database
from app.shared.error_handlers import add_error_handlers
from app.shared.mail import Mailer
from app.shared.settings import Settings


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    @asynccontextmanager
    async def manage_resources(_: FastAPI) -> AsyncIterator[dict[str, object]]:
        async with AsyncExitStack() as stack:
            database = Database(settings)
            stack.push_async_callback(database.engine.dispose)

            change_listener = ChangeListener(database)
            stack.callback(asyncio.create_task(change_listener.listen_forever()).cancel)

            scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
            scheduler.add_job(
                purge_expired_rows, "interval", [database], minutes=PURGE_INTERVAL_MINUTES
            )
            scheduler.start()
            stack.callback(scheduler.shutdown)

            yield {
                "context": AppContext(settings, database, mailer),
                "model_client": ModelClient(settings),
                "change_listener": change_listener,
            }

    app = FastAPI(
        lifespan=manage_resources,
        openapi_url=None,
        # FastAPI's telemetry would record request bodies and exception messages.
        telemetry={"logs": False, "auto_configure": False},
    )
    app.add_middleware(BodyLimitMiddleware)
    add_error_handlers(app)
    app.include_router(router)
    return app
