"""Message gateways that record what they are asked to send."""

from collections import deque

from vanward.messaging.gateways import DeliveryError, Email
from vanward.messaging.models import Channel
from vanward.schemas import ApiModel

MAX_RECORDED_MESSAGES = 5000


class SentMessage(ApiModel):
    channel: Channel
    to: str
    subject: str | None = None
    body: str
    html: str | None = None


class MessageLog:
    def __init__(self) -> None:
        self.messages: deque[SentMessage] = deque(maxlen=MAX_RECORDED_MESSAGES)
        # While a channel has an entry, sending on it raises that error.
        self.errors_by_channel: dict[Channel, DeliveryError] = {}

    def record(self, message: SentMessage) -> None:
        if error := self.errors_by_channel.get(message.channel):
            raise error
        self.messages.append(message)

    def list_messages(self, to: str | None = None) -> list[SentMessage]:
        return [message for message in self.messages.copy() if to in (None, message.to)]


class FakeMailGateway:
    def __init__(self, log: MessageLog) -> None:
        self.log = log

    def send(self, email: Email) -> None:
        self.log.record(
            SentMessage(
                channel=Channel.EMAIL,
                to=email.to,
                subject=email.subject,
                body=email.text,
                html=email.html,
            )
        )


class FakeSmsGateway:
    def __init__(self, log: MessageLog) -> None:
        self.log = log

    def send(self, phone_e164: str, body: str) -> None:
        self.log.record(SentMessage(channel=Channel.SMS, to=phone_e164, body=body))


class FakePushGateway:
    def __init__(self, log: MessageLog) -> None:
        self.log = log

    def send(self, user_id: str, title: str, body: str) -> None:
        self.log.record(SentMessage(channel=Channel.PUSH, to=user_id, subject=title, body=body))
