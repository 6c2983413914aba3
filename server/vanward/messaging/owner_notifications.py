from sqlalchemy.orm import Session

from vanward.auth.models import User
from vanward.businesses.models import Business
from vanward.context import AppContext
from vanward.messaging.models import Channel
from vanward.messaging.outbox import MessageContent, Recipient, choose_recipient, enqueue_message


def notify_owner(
    session: Session,
    context: AppContext,
    business: Business,
    deduplication_key: str,
    content: MessageContent,
) -> None:
    """Queue a push, or an SMS or e-mail when no push adapter is configured."""
    if context.gateways.push:
        recipient: Recipient | None = Recipient(Channel.PUSH, business.owner_user_id)
    else:
        owner = session.get_one(User, business.owner_user_id)
        recipient = choose_recipient(context.gateways, owner.phone_e164, owner.email)
    if recipient:
        enqueue_message(
            session, business.id, deduplication_key, recipient, content, context.clock()
        )
