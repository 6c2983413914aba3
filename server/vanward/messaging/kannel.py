from http import HTTPStatus

import httpx2

from vanward.messaging.gateways import (
    GATEWAY_TIMEOUT_SECONDS,
    DeliveryError,
    PermanentDeliveryError,
)

# Values of the sendsms parameter `coding`.
GSM_CODING = 0
UCS2_CODING = 2
# The characters of GSM 03.38, with its extension table. Kannel sends any other as "?".
GSM_CHARACTERS = frozenset(
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà^{}\\[~]|€"
)


class KannelSmsGateway:
    """Sends through the sendsms HTTP interface of Kannel's smsbox."""

    def __init__(self, sendsms_url: str, username: str, password: str, sender: str) -> None:
        self.sendsms_url = sendsms_url
        self.account_params = {"username": username, "password": password, "from": sender}
        # A bare transport, because the client would log the URL with its password and text.
        self.transport = httpx2.HTTPTransport()

    def send(self, phone_e164: str, body: str) -> None:
        coding = GSM_CODING if GSM_CHARACTERS.issuperset(body) else UCS2_CODING
        params = {"to": phone_e164, "text": body, "charset": "UTF-8", "coding": str(coding)}
        request = httpx2.Request(
            "GET",
            self.sendsms_url,
            params=self.account_params | params,
            extensions={"timeout": httpx2.Timeout(GATEWAY_TIMEOUT_SECONDS).as_dict()},
        )
        try:
            response = self.transport.handle_request(request)
            response.read()
        except httpx2.TransportError as error:
            raise DeliveryError(f"Kannel request failed: {type(error).__name__}") from None

        # 403 is retried: it also reports a wrong password, which the operator can correct.
        if response.status_code == HTTPStatus.BAD_REQUEST:
            raise PermanentDeliveryError("Kannel refused the message with status 400")
        if response.status_code != HTTPStatus.ACCEPTED:
            raise DeliveryError(f"Kannel answered with status {response.status_code}")
