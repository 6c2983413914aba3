"""The callback through which the SMS gateway forwards replies."""

import hmac
from typing import Annotated

from fastapi import Body, Depends, Header, Response
from fastapi.security import HTTPBasic, HTTPBasicCredentials

from vanward.contacts import normalize_phone
from vanward.errors import ErrorCode, UnauthorizedError
from vanward.messaging.consent import apply_reply
from vanward.web.dependencies import Context, DatabaseSession
from vanward.web.routing import create_router

router = create_router("messaging")


async def authenticate_gateway(
    credentials: Annotated[HTTPBasicCredentials | None, Depends(HTTPBasic(auto_error=False))],
    context: Context,
) -> None:
    token = context.settings.sms_reply_token
    if not (
        credentials
        and token
        and hmac.compare_digest(credentials.password.encode(), token.get_secret_value().encode())
    ):
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "password differs from SMS_REPLY_TOKEN")


# Nothing travels in the URL, which proxies and access logs record.
@router.post("/sms/replies", include_in_schema=False, dependencies=[Depends(authenticate_gateway)])
def receive_sms_reply(
    sender: Annotated[str, Header(alias="X-Kannel-From")],
    session: DatabaseSession,
    context: Context,
    text: Annotated[bytes, Body(media_type="text/plain")] = b"",
) -> Response:
    # Carriers give the sender in international form, with or without the plus sign.
    phone_e164 = normalize_phone(f"+{sender.lstrip('+0')}", country=None)
    apply_reply(session, phone_e164, text.decode(errors="replace"), context.clock())
    # Kannel would text a response body back to the sender.
    return Response(media_type="text/plain")
