from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from vanward.auth.models import User
from vanward.businesses.models import Business
from vanward.i18n.translation import Language


def find_business(session: Session, destination: str) -> Business | None:
    """Return the business of the user who signs in with the normalised `destination`."""
    return session.scalar(select(Business).join(User).where(User.destination == destination))


def get_or_create_business(
    session: Session, destination: str, language: Language, now: datetime
) -> Business:
    """Return the business of the user who signs in with `destination`, registering a new user."""
    if business := find_business(session, destination):
        return business

    user = User(destination=destination, created_at=now)
    session.add(user)
    session.flush()
    business = Business(owner_user_id=user.id, language=language)
    session.add(business)
    session.flush()
    return business
