"""Revocable sessions. A token is a signed reference to a UserSession row."""

from datetime import timedelta

import jwt
from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from vanward.auth.models import UserSession
from vanward.businesses.models import Business
from vanward.context import AppContext
from vanward.errors import ErrorCode, UnauthorizedError

SESSION_LIFETIME = timedelta(days=30)
# The expiry is extended at most this often, so that most requests write nothing.
RENEWAL_INTERVAL = timedelta(hours=1)
TOKEN_ALGORITHM = "HS256"

SESSION_QUERY = (
    select(UserSession.expires_at, Business)
    .join(Business, Business.owner_user_id == UserSession.user_id)
    .where(UserSession.id == bindparam("session_id"))
)


def load_signing_key(context: AppContext) -> jwt.Key:
    return jwt.Key.load(context.settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def create_session_token(session: Session, context: AppContext, user_id: str) -> str:
    user_session = UserSession(user_id=user_id, expires_at=context.clock() + SESSION_LIFETIME)
    session.add(user_session)
    session.flush()
    return jwt.encode({"sid": user_session.id}, load_signing_key(context), TOKEN_ALGORITHM)


def decode_session_id(context: AppContext, token: str) -> str:
    try:
        return str(jwt.decode(token, load_signing_key(context), [TOKEN_ALGORITHM])["sid"])
    except jwt.InvalidTokenError:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "token is invalid") from None


def authenticate_session(session: Session, context: AppContext, session_id: str) -> Business:
    """Return the business of a valid session, and extend the session."""
    now = context.clock()
    row = session.execute(SESSION_QUERY, {"session_id": session_id}).one_or_none()
    if row is None or row.expires_at <= now:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "session is expired or revoked")

    expires_at, business = row
    if expires_at < now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        session.execute(
            update(UserSession)
            .where(UserSession.id == session_id)
            .values(expires_at=now + SESSION_LIFETIME)
        )
        # Committing here keeps the row lock from blocking the session's concurrent requests.
        session.commit()
    return business
