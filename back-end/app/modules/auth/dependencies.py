import ipaddress
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.modules.auth.sessions import Identity, authenticate_token
from app.shared.context import ContextDependency

bearer_scheme = HTTPBearer(auto_error=False)


async def get_identity(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    context: ContextDependency,
) -> Identity:
    return await authenticate_token(context, credentials.credentials if credentials else "")


async def get_client_network(request: Request) -> str:
    """The client's IPv4 address, or its IPv6 /64, since one subscriber holds a whole /64."""
    host = request.client.host if request.client else ""
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or ipaddress.IPv6Network((address, 64), strict=False))


IdentityDependency = Annotated[Identity, Depends(get_identity)]
ClientNetworkDependency = Annotated[str, Depends(get_client_network)]
