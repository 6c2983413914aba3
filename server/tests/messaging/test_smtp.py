"""Tests SmtpMailGateway against a real SMTP server on loopback."""

from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from benchmarks.ports import find_free_port
from tests.support.sockets import WAIT_TIMEOUT_SECONDS
from vanward.messaging.gateways import DeliveryError, Email, PermanentDeliveryError
from vanward.messaging.smtp import SmtpMailGateway

SENDER = "Vanward <hello@vanward.example>"
EMAIL = Email("zoe@example.com", "Reserva del sábado", "Hola, Zoë", "<p>Hola, Zoë</p>")


class Mailbox:
    """An aiosmtpd handler, whose method names that library prescribes."""

    def __init__(self):
        self.port = find_free_port()
        self.recipient_reply = "250 OK"
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def mailbox():
    mailbox = Mailbox()
    controller = Controller(mailbox, "127.0.0.1", mailbox.port, ready_timeout=WAIT_TIMEOUT_SECONDS)
    controller.start()
    yield mailbox
    controller.stop()


def send_email(port, email=EMAIL, credentials=""):
    SmtpMailGateway(f"smtp://{credentials}127.0.0.1:{port}", SENDER).send(email)


def test_an_email_arrives_with_its_text_and_html(mailbox):
    send_email(mailbox.port)

    [message] = mailbox.messages
    assert (message["From"], message["To"], message["Subject"]) == (SENDER, EMAIL.to, EMAIL.subject)
    assert [part.get_content().strip() for part in message.iter_parts()] == [EMAIL.text, EMAIL.html]


def test_a_line_break_in_the_subject_adds_no_header(mailbox):
    send_email(mailbox.port, Email(EMAIL.to, "Hello\r\nBcc: other@example.com", "Hello"))

    assert mailbox.messages[0]["Bcc"] is None


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [("550 No such user", PermanentDeliveryError), ("450 Try later", DeliveryError)],
)
def test_the_reply_code_decides_whether_to_retry(mailbox, reply, expected_error):
    mailbox.recipient_reply = reply

    with pytest.raises(DeliveryError) as raised:
        send_email(mailbox.port)

    assert raised.type is expected_error


def test_an_unreachable_server_can_be_retried():
    with pytest.raises(DeliveryError) as raised:
        send_email(find_free_port())

    assert raised.type is DeliveryError


def test_a_password_is_not_sent_without_tls(mailbox):
    with pytest.raises(DeliveryError):
        send_email(mailbox.port, credentials="user:secret@")

    assert mailbox.messages == []
