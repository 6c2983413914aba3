"""The last checks before a queued message is handed to a gateway."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from vanward.auth.models import User
from vanward.businesses.models import Business
from vanward.context import AppContext
from vanward.errors import RateLimitedError
from vanward.messaging.consent import has_opted_out
from vanward.messaging.gateways import DeliveryError, PermanentDeliveryError
from vanward.messaging.models import Channel, OutboxMessage
from vanward.messaging.obsolescence import has_queued_predecessor, is_obsolete
from vanward.rate_limits.counters import RateLimit, enforce_rate_limit


def is_to_owner(session: Session, message: OutboxMessage) -> bool:
    """Without a push adapter, the owner gets every notification as a text."""
    query = select(User.destination).join(Business).where(Business.id == message.business_id)
    return session.scalar(query) == message.recipient


def require_deliverable(context: AppContext, message: OutboxMessage) -> None:
    """Raise PermanentDeliveryError if `message` must not be sent, or DeliveryError if not yet."""
    with context.session_factory.begin() as session:
        if is_obsolete(session, message, context.clock()):
            raise PermanentDeliveryError("the message is obsolete")
        if message.channel is Channel.SMS:
            require_sms_allowed(session, context, message)
        must_wait = has_queued_predecessor(session, message)
    # Raised after the commit, since only the first attempt counts towards the rate limits.
    if must_wait:
        raise DeliveryError("an earlier message about the job's series is still queued")


def require_sms_allowed(session: Session, context: AppContext, message: OutboxMessage) -> None:
    if has_opted_out(session, message.recipient):
        raise PermanentDeliveryError("the recipient sent STOP")
    if message.attempt_count > 1:
        return
    # Counted per business, so that one business cannot use up another's texts to a client.
    destination = f"{message.business_id}:{message.recipient}"
    try:
        enforce_rate_limit(session, context, RateLimit.TEXTS_PER_BUSINESS, message.business_id)
        if not is_to_owner(session, message):
            enforce_rate_limit(session, context, RateLimit.TEXTS_PER_DESTINATION, destination)
    except RateLimitedError as error:
        raise PermanentDeliveryError(error.message) from None
