"""Routes for the developer panel and the end-to-end tests."""

from datetime import datetime

from dev.demo.profiles import DEMO_PROFILES, SAMPLE_ADDRESSES
from dev.fake_messaging import SentMessage
from dev.fakes import CurrentFakes
from vanward.jobs.tasks import learn_travel_factors
from vanward.schemas import ApiModel, Instant, ItemList
from vanward.web.dependencies import Context
from vanward.web.routing import create_router

router = create_router("dev")


class ClockRequest(ApiModel):
    now: Instant | None


class ClockResponse(ApiModel):
    now: datetime


class DemoLogin(ApiModel):
    label: str
    destination: str


class DemoResponse(ApiModel):
    logins: list[DemoLogin]
    sample_addresses: tuple[str, ...]


@router.get("/dev/demo")
def get_demo() -> DemoResponse:
    logins = [
        DemoLogin(label=f"{profile.name} ({profile.plan})", destination=profile.destination)
        for profile in DEMO_PROFILES
    ]
    return DemoResponse(logins=logins, sample_addresses=SAMPLE_ADDRESSES)


@router.get("/dev/messages")
def list_messages(fakes: CurrentFakes, to: str | None = None) -> ItemList[SentMessage]:
    # An unencoded "+" in a query string arrives as a space.
    return ItemList(items=fakes.message_log.list_messages(to and to.replace(" ", "+")))


@router.get("/dev/clock")
def get_clock(fakes: CurrentFakes) -> ClockResponse:
    return ClockResponse(now=fakes.clock())


@router.put("/dev/clock")
def set_clock(body: ClockRequest, fakes: CurrentFakes) -> ClockResponse:
    fakes.clock.set_time(body.now)
    return ClockResponse(now=fakes.clock())


@router.post("/dev/travel-factors", status_code=204)
def run_travel_learning(context: Context) -> None:
    """Run the background task now, so that a test does not wait for its interval."""
    learn_travel_factors(context)
