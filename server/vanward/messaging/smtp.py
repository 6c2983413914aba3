import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote, urlsplit

import aiosmtplib

from vanward.messaging.gateways import (
    GATEWAY_TIMEOUT_SECONDS,
    DeliveryError,
    Email,
    PermanentDeliveryError,
)

FIRST_PERMANENT_REPLY_CODE = 500


class SmtpMailGateway:
    """Sends through `smtp://` (STARTTLS, required with credentials) or `smtps://` (TLS)."""

    def __init__(self, smtp_url: str, sender: str) -> None:
        self.url = urlsplit(smtp_url)
        self.sender = sender

    def send(self, email: Email) -> None:
        use_tls = self.url.scheme == "smtps"
        delivery = aiosmtplib.send(
            self.build_message(email),
            hostname=self.url.hostname,
            port=self.url.port,
            username=self.url.username and unquote(self.url.username),
            password=self.url.password and unquote(self.url.password),
            use_tls=use_tls,
            start_tls=True if self.url.username and not use_tls else None,
            timeout=GATEWAY_TIMEOUT_SECONDS,
        )
        try:
            asyncio.run(delivery)
        except aiosmtplib.SMTPRecipientsRefused as error:
            reply_code = error.recipients[0].code
            is_permanent = reply_code >= FIRST_PERMANENT_REPLY_CODE
            error_type = PermanentDeliveryError if is_permanent else DeliveryError
            raise error_type(f"SMTP refused the recipient with code {reply_code}") from None
        except (aiosmtplib.SMTPException, OSError) as error:
            raise DeliveryError(f"SMTP delivery failed: {type(error).__name__}") from None

    def build_message(self, email: Email) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = email.to
        message["Subject"] = " ".join(email.subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(self.sender)[1].partition("@")[2])
        message.set_content(email.text)
        if email.html:
            message.add_alternative(email.html, subtype="html")
        return message
