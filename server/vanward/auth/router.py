from sqlalchemy import delete

from vanward.auth.accounts import get_or_create_business
from vanward.auth.codes import RESEND_DELAY, consume_code, issue_code
from vanward.auth.deletion import delete_account
from vanward.auth.dependencies import CurrentBusiness, SessionId
from vanward.auth.models import User, UserSession
from vanward.auth.schemas import (
    CodeRequest,
    CodeResponse,
    SessionResponse,
    VerifyRequest,
    VerifyResponse,
)
from vanward.auth.sessions import authenticate_session, create_session_token
from vanward.rate_limits.counters import RateLimit, enforce_rate_limit
from vanward.rate_limits.dependencies import Caller
from vanward.web.dependencies import Context, DatabaseSession
from vanward.web.routing import MessagingRoute, ProviderRoute, create_router

code_router = create_router("auth", MessagingRoute)
deletion_router = create_router("auth", ProviderRoute)
router = create_router("auth")


@code_router.post("/auth/code")
def request_code(
    body: CodeRequest, caller: Caller, session: DatabaseSession, context: Context
) -> CodeResponse:
    destination = body.normalize_destination()
    enforce_rate_limit(session, context, RateLimit.CODES_PER_CALLER, caller)
    # Releases the counter's row, which the caller's other requests would wait for.
    session.commit()
    enforce_rate_limit(session, context, RateLimit.CODES_PER_DESTINATION, destination)
    issue_code(session, context, destination, body.language)
    return CodeResponse(destination=destination, resend_after_seconds=RESEND_DELAY.seconds)


@router.post("/auth/verify")
def verify_code(body: VerifyRequest, session: DatabaseSession, context: Context) -> VerifyResponse:
    destination = body.normalize_destination()
    consume_code(session, context, destination, body.code)
    business = get_or_create_business(session, destination, body.language, context.clock())
    return VerifyResponse(
        token=create_session_token(session, context, business.owner_user_id),
        user_id=business.owner_user_id,
        business_id=business.id,
        destination=destination,
    )


@router.get("/session")
def get_session(business: CurrentBusiness, session: DatabaseSession) -> SessionResponse:
    user = session.get_one(User, business.owner_user_id)
    return SessionResponse(user_id=user.id, business_id=business.id, destination=user.destination)


@router.delete("/session", status_code=204)
def revoke_session(_: CurrentBusiness, session_id: SessionId, session: DatabaseSession) -> None:
    session.execute(delete(UserSession).where(UserSession.id == session_id))


@deletion_router.delete("/account", status_code=204)
def delete_own_account(session_id: SessionId, session: DatabaseSession, context: Context) -> None:
    # CurrentBusiness would store an idempotency record, which must belong to a business.
    delete_account(session, context, authenticate_session(session, context, session_id))
