from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from vanward.auth.sessions import authenticate_session, decode_session_id
from vanward.businesses.models import Business
from vanward.errors import ErrorCode, UnauthorizedError
from vanward.sync.idempotency import claim_idempotency_key
from vanward.web.dependencies import Context, DatabaseSession

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_session_id(context: Context, credentials: BearerCredentials) -> str:
    if credentials is None:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "Authorization header is missing")
    return decode_session_id(context, credentials.credentials)


SessionId = Annotated[str, Depends(get_session_id)]


def get_current_business(
    request: Request, session: DatabaseSession, context: Context, session_id: SessionId
) -> Business:
    business = authenticate_session(session, context, session_id)
    claim_idempotency_key(session, request, business.id, context.clock())
    return business


CurrentBusiness = Annotated[Business, Depends(get_current_business)]
