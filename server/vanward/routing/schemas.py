from vanward.schemas import ApiModel


class RouteResponse(ApiModel):
    # In typical traffic at the departure time, multiplied by the business's travel factor.
    duration_seconds: float
    # On empty roads.
    free_flow_seconds: float
    distance_meters: float
    # True if there is no route: the other fields then describe the straight line at 40 km/h.
    is_estimated: bool
    # Pairs of [longitude, latitude], as in GeoJSON.
    line: list[tuple[float, float]]
