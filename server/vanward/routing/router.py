from typing import Annotated

from fastapi import Query

from vanward.auth.dependencies import CurrentBusiness
from vanward.geo.schemas import Latitude, Longitude
from vanward.geo.travel import COORDINATE_DECIMALS, Point
from vanward.routing.schemas import RouteResponse
from vanward.scheduling.travel_times import apply_travel_factor
from vanward.schemas import Instant
from vanward.web.dependencies import Context
from vanward.web.routing import create_router

router = create_router("routes")


@router.get("/routes")
def get_route(
    business: CurrentBusiness,
    context: Context,
    from_lat: Annotated[Latitude, Query(alias="fromLat")],
    from_lng: Annotated[Longitude, Query(alias="fromLng")],
    to_lat: Annotated[Latitude, Query(alias="toLat")],
    to_lng: Annotated[Longitude, Query(alias="toLng")],
    depart_at: Annotated[Instant | None, Query(alias="departAt")] = None,
) -> RouteResponse:
    """Return the drive between two points. `departAt` defaults to now."""
    leg, line = context.route_planner.find_route(Point(from_lat, from_lng), Point(to_lat, to_lng))
    routed_seconds = leg.get_duration_seconds(depart_at or context.clock())
    return RouteResponse(
        duration_seconds=round(apply_travel_factor(leg, routed_seconds, business.travel_factor), 1),
        free_flow_seconds=round(leg.free_flow_seconds, 1),
        distance_meters=round(leg.distance_meters, 1),
        is_estimated=leg.is_estimated,
        line=[
            (round(point.lng, COORDINATE_DECIMALS), round(point.lat, COORDINATE_DECIMALS))
            for point in line
        ],
    )
