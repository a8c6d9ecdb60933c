from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from app.shared.database import Database
from app.shared.mail import Mailer
from app.shared.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    database: Database
    mailer: Mailer


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.state.context
    return context


ContextDependency = Annotated[AppContext, Depends(get_context)]
