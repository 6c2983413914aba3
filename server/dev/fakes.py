from typing import Annotated

from fastapi import Depends, Request

from dev.clock import AdjustableClock
from dev.fake_messaging import FakeMailGateway, FakePushGateway, FakeSmsGateway, MessageLog
from vanward.context import Gateways


class Fakes:
    """The stand-ins of one server, shared by the dev entry point and the tests."""

    def __init__(self, clock: AdjustableClock) -> None:
        self.clock = clock
        self.message_log = MessageLog()
        self.gateways = Gateways(
            mail=FakeMailGateway(self.message_log),
            sms=FakeSmsGateway(self.message_log),
            push=FakePushGateway(self.message_log),
        )


async def get_fakes(request: Request) -> Fakes:
    fakes: Fakes = request.app.state.fakes
    return fakes


CurrentFakes = Annotated[Fakes, Depends(get_fakes)]
