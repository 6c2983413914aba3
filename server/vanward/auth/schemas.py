from typing import Annotated

from pydantic import StringConstraints

from vanward.contacts import normalize_destination
from vanward.i18n.translation import Language
from vanward.schemas import ApiModel, ShortText

CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")]


class CodeRequest(ApiModel):
    destination: ShortText
    # The country of a phone number that has no country code.
    country: CountryCode | None = None
    language: Language = Language.ENGLISH

    def normalize_destination(self) -> str:
        return normalize_destination(self.destination, self.country)


class CodeResponse(ApiModel):
    destination: str
    resend_after_seconds: int


class VerifyRequest(CodeRequest):
    code: ShortText


class SessionResponse(ApiModel):
    user_id: str
    business_id: str
    destination: str


class VerifyResponse(SessionResponse):
    token: str
