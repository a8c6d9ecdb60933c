from fastapi import APIRouter

from app.modules.auth import service, sessions
from app.modules.auth.dependencies import ClientNetworkDependency, IdentityDependency
from app.modules.auth.schemas import CodeRequest, SessionResponse, VerifyRequest
from app.shared.context import ContextDependency

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request", status_code=204)
async def request_code(
    body: CodeRequest, client_network: ClientNetworkDependency, context: ContextDependency
) -> None:
    """Mails a six-digit code, which replaces any earlier code for the address."""
    await service.send_code(context, body.email, client_network)


@router.post("/verify")
async def verify_code(
    body: VerifyRequest, client_network: ClientNetworkDependency, context: ContextDependency
) -> SessionResponse:
    """Exchanges a code for a session, and creates the account on its first sign-in."""
    return await service.verify_code(context, body.email, body.code, client_network)


@router.post("/sign-out", status_code=204)
async def sign_out(identity: IdentityDependency, context: ContextDependency) -> None:
    """Revokes the session of the bearer token."""
    await sessions.revoke_session(context.database, identity.session_id)
