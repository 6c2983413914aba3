from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vanward.database import Base, generate_id


class User(Base):
    __tablename__ = "users"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    # The normalised phone number or e-mail address that the user signs in with.
    destination: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]

    @property
    def email(self) -> str | None:
        return self.destination if "@" in self.destination else None

    @property
    def phone_e164(self) -> str | None:
        return None if self.email else self.destination


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    user_id: Mapped[str] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class SignInCode(Base):
    """The current code of one destination."""

    __tablename__ = "sign_in_codes"

    destination: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    created_at: Mapped[datetime]
