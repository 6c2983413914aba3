from sqlalchemy import delete

from vanward.auth.codes import CODE_LIFETIME
from vanward.auth.models import SignInCode, UserSession
from vanward.context import AppContext


def delete_expired_credentials(context: AppContext) -> None:
    now = context.clock()
    with context.session_factory.begin() as session:
        session.execute(delete(SignInCode).where(SignInCode.created_at <= now - CODE_LIFETIME))
        session.execute(delete(UserSession).where(UserSession.expires_at <= now))
