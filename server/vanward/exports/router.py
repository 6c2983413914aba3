from fastapi import Response

from vanward.auth.dependencies import CurrentBusiness
from vanward.context import AppContext
from vanward.exports import calendar_feed, tables
from vanward.exports.csv_format import CsvResponse
from vanward.exports.models import CalendarFeed
from vanward.exports.schemas import CalendarFeedResponse
from vanward.schemas import Id
from vanward.web.dependencies import Context, DatabaseSession
from vanward.web.routing import BulkRoute, create_router

router = create_router("exports")
download_router = create_router("exports", BulkRoute)


class CalendarResponse(Response):
    media_type = "text/calendar"


@download_router.get("/exports/clients.csv", response_class=CsvResponse)
def export_clients(business: CurrentBusiness, session: DatabaseSession) -> CsvResponse:
    return tables.export_clients(session, business)


@download_router.get("/exports/jobs.csv", response_class=CsvResponse)
def export_jobs(business: CurrentBusiness, session: DatabaseSession) -> CsvResponse:
    return tables.export_jobs(session, business)


@download_router.get("/exports/payments.csv", response_class=CsvResponse)
def export_payments(business: CurrentBusiness, session: DatabaseSession) -> CsvResponse:
    return tables.export_payments(session, business)


@download_router.get("/feeds/{token}.ics", response_class=CalendarResponse)
def download_calendar(token: Id, session: DatabaseSession, context: Context) -> CalendarResponse:
    content = calendar_feed.render_feed(session, token, context.clock())
    headers = {"Cache-Control": "private, no-store", "X-Robots-Tag": "noindex"}
    return CalendarResponse(content, headers=headers)


def build_feed_response(feed: CalendarFeed | None, context: AppContext) -> CalendarFeedResponse:
    url = f"{context.settings.public_url}/feeds/{feed.token}.ics" if feed else None
    return CalendarFeedResponse(url=url)


@router.get("/calendar-feed")
def get_calendar_feed(
    business: CurrentBusiness, session: DatabaseSession, context: Context
) -> CalendarFeedResponse:
    return build_feed_response(session.get(CalendarFeed, business.id), context)


@router.post("/calendar-feed", status_code=201)
def create_calendar_feed(
    business: CurrentBusiness, session: DatabaseSession, context: Context
) -> CalendarFeedResponse:
    return build_feed_response(calendar_feed.create_feed(session, business), context)


@router.delete("/calendar-feed", status_code=204)
def delete_calendar_feed(business: CurrentBusiness, session: DatabaseSession) -> None:
    calendar_feed.delete_feed(session, business)
