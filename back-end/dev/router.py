"""The endpoints behind the developer menu and the end-to-end tests."""

import re
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.modules.auth.hashing import hash_identifier
from app.modules.auth.schemas import CodeRequest, Email, SessionResponse
from app.modules.auth.sessions import create_session
from app.shared.context import ContextDependency
from app.shared.errors import ApiError, ErrorCode
from app.shared.schemas import ApiModel
from dev.mailbox import Mailbox
from dev.model_stub.server import ModelStub, StubMode


class MailResponse(ApiModel):
    to: str
    subject: str
    text: str
    code: str


class StubModeRequest(ApiModel):
    mode: StubMode
    account_id: UUID | None = None


class StubStatusResponse(ApiModel):
    mode: StubMode
    request_count: int


def create_dev_router(mailbox: Mailbox, model_stub: ModelStub) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/mailbox")
    async def get_latest_mail(email: Email) -> MailResponse:
        mail = mailbox.latest_mail_by_address.get(email)
        if mail is None:
            raise ApiError(ErrorCode.NOT_FOUND, "No mail was sent to this email address")
        code = re.findall(r"\d{6}", mail.text)[0]
        return MailResponse(to=mail.to, subject=mail.subject, text=mail.text, code=code)

    @router.post("/login")
    async def sign_in_without_code(
        body: CodeRequest, context: ContextDependency
    ) -> SessionResponse:
        email_hash = hash_identifier(context.settings, body.email)
        async with context.database.begin() as connection:
            return await create_session(connection, context.settings, email_hash)

    @router.get("/model")
    async def get_stub_status(
        account_id: Annotated[UUID | None, Query(alias="accountId")] = None,
    ) -> StubStatusResponse:
        return StubStatusResponse(
            mode=model_stub.get_mode(account_id),
            request_count=model_stub.get_request_count(account_id),
        )

    @router.put("/model")
    async def set_stub_mode(body: StubModeRequest) -> StubStatusResponse:
        model_stub.set_mode(body.mode, body.account_id)
        return await get_stub_status(body.account_id)

    return router
