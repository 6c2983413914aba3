"""The callback through which the SMS gateway forwards replies."""

import hmac

from fastapi import Response

from vanward.contacts import normalize_phone
from vanward.errors import ErrorCode, UnauthorizedError
from vanward.messaging.consent import apply_reply
from vanward.schemas import LongText, ShortText
from vanward.web.dependencies import Context, DatabaseSession
from vanward.web.routing import create_router

router = create_router("messaging")


@router.post("/sms/replies", include_in_schema=False)
def receive_sms_reply(
    token: ShortText,
    sender: ShortText,
    text: LongText,
    session: DatabaseSession,
    context: Context,
) -> Response:
    expected_token = context.settings.sms_reply_token
    if not expected_token or not hmac.compare_digest(
        token.encode(), expected_token.get_secret_value().encode()
    ):
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "token differs from SMS_REPLY_TOKEN")
    # Carriers give the sender in international form, with or without the plus sign.
    phone_e164 = normalize_phone(f"+{sender.lstrip('+0')}", country=None)
    apply_reply(session, phone_e164, text, context.clock())
    # Kannel would text a response body back to the sender.
    return Response(media_type="text/plain")
