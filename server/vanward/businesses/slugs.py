"""Booking link names. A business keeps every name that it has used."""

import re
import secrets

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vanward.businesses.models import BookingSlug, Business
from vanward.errors import ConflictError, ErrorCode, InvalidInputError
from vanward.text import remove_accents

MIN_SLUG_LENGTH = 3
MAX_SLUG_LENGTH = 40
MAX_GENERATED_PREFIX_LENGTH = 30
SLUG_PATTERN = re.compile(r"[a-z0-9]+(-[a-z0-9]+)*")
RESERVED_SLUGS = frozenset(
    {"admin", "api", "app", "book", "booking", "help", "login", "pay", "support", "vanward", "www"}
)


def normalize_slug(text: str) -> str:
    """Lower the case, remove accents and join words with hyphens."""
    return "-".join(remove_accents(text).lower().split())


def claim_slug(session: Session, business: Business, slug: str) -> bool:
    """Make `slug` the business's link name, unless it belongs to another business."""
    session.execute(
        insert(BookingSlug).values(slug=slug, business_id=business.id).on_conflict_do_nothing()
    )
    is_claimed = session.get_one(BookingSlug, slug).business_id == business.id
    if is_claimed:
        business.slug = slug
    return is_claimed


def change_slug(session: Session, business: Business, text: str) -> None:
    slug = normalize_slug(text)
    if not (SLUG_PATTERN.fullmatch(slug) and MIN_SLUG_LENGTH <= len(slug) <= MAX_SLUG_LENGTH):
        raise InvalidInputError(
            ErrorCode.SLUG_INVALID,
            f"slug must be {MIN_SLUG_LENGTH} to {MAX_SLUG_LENGTH} letters, digits or hyphens",
            min_length=MIN_SLUG_LENGTH,
            max_length=MAX_SLUG_LENGTH,
        )
    if slug in RESERVED_SLUGS:
        raise ConflictError(ErrorCode.SLUG_RESERVED, f"slug={slug} is reserved")
    if not claim_slug(session, business, slug):
        raise ConflictError(ErrorCode.SLUG_TAKEN, f"slug={slug} belongs to another business")


def assign_default_slug(session: Session, business: Business) -> None:
    """Derive the link name from the business name, with a random suffix if that is unavailable."""
    words = re.findall(r"[a-z0-9]+", re.sub("['’]", "", normalize_slug(business.name)))
    prefix = "-".join(words)[:MAX_GENERATED_PREFIX_LENGTH].strip("-") or "book"
    slug = prefix
    while (
        len(slug) < MIN_SLUG_LENGTH
        or slug in RESERVED_SLUGS
        or not claim_slug(session, business, slug)
    ):
        slug = f"{prefix}-{secrets.token_hex(2)}"
