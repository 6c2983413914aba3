import logging
from threading import Thread

import pytest
import uvicorn

from tests.support.booking import CLIENT_PHONE
from tests.support.sockets import wait_until
from vanward.messaging.consent import has_opted_out
from vanward.messaging.gateways import DeliveryError

pytestmark = pytest.mark.kannel


@pytest.fixture
def reply_server(app, kannel):
    config = uvicorn.Config(app, port=kannel.ports["api_port"], lifespan="off", log_level="error")
    server = uvicorn.Server(config)
    thread = Thread(target=server.run)
    thread.start()
    wait_until(lambda: server.started)
    yield
    server.should_exit = True
    thread.join()


@pytest.mark.usefixtures("reply_server")
def test_stop_and_start_replies_reach_the_server(context, kannel):
    def read_opt_out():
        with context.session_factory() as session:
            return has_opted_out(session, CLIENT_PHONE)

    kannel.send_reply(CLIENT_PHONE, "Stop")
    assert wait_until(read_opt_out)

    kannel.send_reply(CLIENT_PHONE, "START")
    assert wait_until(lambda: not read_opt_out())


def test_a_wrong_password_is_reported(kannel):
    with pytest.raises(DeliveryError, match="status 403"):
        kannel.create_gateway(password="wrong").send(CLIENT_PHONE, "Hello")


def test_sending_logs_no_text(kannel, caplog):
    caplog.set_level(logging.INFO)

    kannel.create_gateway().send(CLIENT_PHONE, "123456 is your code")

    assert "123456" not in caplog.text
