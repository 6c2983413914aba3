"""STOP and START. All businesses share one sender, so an opt-out applies to all of them."""

import re
from datetime import datetime

from sqlalchemy import bindparam, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vanward.context import Gateways
from vanward.messaging.models import SmsOptOut
from vanward.messaging.outbox import Recipient, choose_recipient

STOP_KEYWORDS = frozenset(
    {"stop", "stopall", "unsubscribe", "cancel", "end", "quit", "optout", "revoke"}
    | {"alto", "baja", "parar", "cancelar"}
)
START_KEYWORDS = frozenset({"start", "unstop", "alta"})

OPT_OUT_QUERY = select(exists().where(SmsOptOut.phone_e164 == bindparam("phone_e164")))


def apply_reply(session: Session, phone_e164: str, text: str, now: datetime) -> None:
    """Opt `phone_e164` out or in, if `text` is a keyword or starts with "stop"."""
    words = re.findall(r"\w+", text.lower())
    keyword = "".join(words)
    if keyword in STOP_KEYWORDS or words[:1] == ["stop"]:
        session.execute(
            insert(SmsOptOut).values(phone_e164=phone_e164, created_at=now).on_conflict_do_nothing()
        )
    elif keyword in START_KEYWORDS:
        session.execute(delete(SmsOptOut).where(SmsOptOut.phone_e164 == phone_e164))


def has_opted_out(session: Session, phone_e164: str) -> bool:
    return session.scalars(OPT_OUT_QUERY, {"phone_e164": phone_e164}).one()


def choose_client_recipient(
    session: Session, gateways: Gateways, phone_e164: str | None, email: str | None
) -> Recipient | None:
    """Like choose_recipient(), but a phone that sent STOP counts as absent."""
    if phone_e164 and has_opted_out(session, phone_e164):
        phone_e164 = None
    return choose_recipient(gateways, phone_e164, email)
