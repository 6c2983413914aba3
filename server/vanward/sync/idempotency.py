"""Makes a repeated write return its first successful response instead of running again."""

from datetime import datetime

from fastapi import Request, Response
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vanward.errors import ErrorCode, InvalidInputError
from vanward.sync.models import IdempotencyRecord

MAX_KEY_LENGTH = 200
PENDING_RECORD_KEY = "pending_idempotency_record"


class AlreadyProcessedError(Exception):
    """Ends a repeated request with the stored response."""

    def __init__(self, record: IdempotencyRecord) -> None:
        super().__init__(f"{record.operation} was already processed")
        self.status_code = record.status_code
        self.body = record.body


def claim_idempotency_key(
    session: Session, request: Request, business_id: str, now: datetime
) -> None:
    """Raise AlreadyProcessedError for a used key. Requests with one key are serialised."""
    key = request.headers.get("Idempotency-Key")
    if not key or request.method == "GET":
        return
    if len(key) > MAX_KEY_LENGTH:
        raise InvalidInputError(
            ErrorCode.INVALID_REQUEST, f"Idempotency-Key exceeds {MAX_KEY_LENGTH} characters"
        )

    operation = f"{request.method} {request.url.path}"
    lock_id = func.hashtextextended(f"{business_id}:{key}", 0)
    session.execute(select(func.pg_advisory_xact_lock(lock_id)))
    record = session.get(IdempotencyRecord, (business_id, key))
    if record is None:
        session.info[PENDING_RECORD_KEY] = IdempotencyRecord(
            business_id=business_id, id=key, operation=operation, created_at=now
        )
    elif record.operation == operation:
        raise AlreadyProcessedError(record)
    else:
        raise InvalidInputError(
            ErrorCode.IDEMPOTENCY_KEY_REUSED, "Idempotency-Key was used for another operation"
        )


def record_idempotent_response(session: Session, response: Response) -> None:
    """Store `response` in the request's transaction, if the request claimed a key."""
    record: IdempotencyRecord | None = session.info.pop(PENDING_RECORD_KEY, None)
    if record:
        record.status_code = response.status_code
        record.body = bytes(response.body)
        session.add(record)
