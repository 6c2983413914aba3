from sqlalchemy import delete
from sqlalchemy.orm import Session

from vanward.auth.models import User
from vanward.businesses.locking import lock_business
from vanward.businesses.models import Business
from vanward.context import AppContext
from vanward.payments.reconciliation import cancel_open_charges


def delete_account(session: Session, context: AppContext, business: Business) -> None:
    """Delete the owner. Foreign keys cascade to the sessions, the business and all its rows."""
    # A checkout that is already open would otherwise take money that nothing records.
    cancel_open_charges(session, context, business)
    # Waits for writes in progress, and notifies the owner's other phones, which then get a 401.
    lock_business(session, business.id)
    session.execute(delete(User).where(User.id == business.owner_user_id))
