"""One-time sign-in codes. Only a keyed hash is stored, so codes bypass the outbox."""

import hmac
import logging
import math
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vanward.auth.models import SignInCode
from vanward.context import AppContext, Gateways
from vanward.errors import (
    ConflictError,
    ErrorCode,
    InvalidInputError,
    RateLimitedError,
    UnavailableError,
)
from vanward.i18n.translation import Language, translate
from vanward.messaging.gateways import DeliveryError, Email

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
RESEND_DELAY = timedelta(seconds=30)
MAX_ATTEMPT_COUNT = 5

logger = logging.getLogger(__name__)


def hash_code(context: AppContext, destination: str, code: str) -> str:
    key = context.settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{destination}:{code}".encode(), "sha256").hex()


def issue_code(session: Session, context: AppContext, destination: str, language: Language) -> None:
    """Replace the code of `destination` and send it. A failed delivery keeps the previous code."""
    now = context.clock()
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    session.execute(
        delete(SignInCode).where(
            SignInCode.destination == destination,
            ~SignInCode.created_at.between(now - RESEND_DELAY + timedelta.resolution, now),
        )
    )
    inserted_destination = session.scalar(
        insert(SignInCode)
        .values(
            destination=destination,
            code_hash=hash_code(context, destination, code),
            attempt_count=0,
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(SignInCode.destination)
    )
    if inserted_destination is None:
        resend_at = session.get_one(SignInCode, destination).created_at + RESEND_DELAY
        raise RateLimitedError(
            ErrorCode.CODE_RESEND_TOO_SOON,
            f"a code was sent less than {RESEND_DELAY.seconds} s ago",
            retry_after_seconds=math.ceil((resend_at - now).total_seconds()),
        )
    send_code(context.gateways, destination, code, language)


def send_code(gateways: Gateways, destination: str, code: str, language: Language) -> None:
    body = translate(language, "auth.codeBody", code=code, minutes=CODE_LIFETIME.seconds // 60)
    try:
        if "@" in destination:
            subject = translate(language, "auth.codeSubject", code=code)
            gateways.mail.send(Email(destination, subject, body))
        elif gateways.sms:
            gateways.sms.send(destination, body)
        else:
            raise ConflictError(ErrorCode.SMS_UNAVAILABLE, "no SMS gateway is configured")
    except DeliveryError as error:
        logger.warning("Sign-in code delivery failed: %s", error)
        raise UnavailableError(
            ErrorCode.CODE_DELIVERY_FAILED, "the gateway did not accept the message"
        ) from None


def consume_code(session: Session, context: AppContext, destination: str, code: str) -> None:
    """Delete the code of `destination` if it equals `code`; otherwise count the attempt."""
    stored_code = session.get(SignInCode, destination, with_for_update=True)
    if stored_code is None or context.clock() >= stored_code.created_at + CODE_LIFETIME:
        raise InvalidInputError(ErrorCode.CODE_EXPIRED, "destination has no unexpired code")
    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise InvalidInputError(
            ErrorCode.CODE_ATTEMPTS_EXCEEDED, f"code had {MAX_ATTEMPT_COUNT} incorrect attempts"
        )

    digits = "".join(filter(str.isdecimal, code))
    if not hmac.compare_digest(stored_code.code_hash, hash_code(context, destination, digits)):
        stored_code.attempt_count += 1
        # The error rolls the request back, which would discard the attempt count.
        session.commit()
        raise InvalidInputError(
            ErrorCode.CODE_INCORRECT,
            "code is incorrect",
            attempts_left=MAX_ATTEMPT_COUNT - stored_code.attempt_count,
        )
    session.delete(stored_code)
