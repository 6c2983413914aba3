"""The in-memory address data of one region."""

import numpy as np

from vanward.geo.geocoding.localities import Locality, LocalityIndex
from vanward.geo.geocoding.name_index import NameIndex
from vanward.geo.geocoding.streets import POINT_DTYPE, Street, measure_distances


class AddressIndex:
    def __init__(
        self, country: str, timezone: str, streets: list[Street], localities: list[Locality]
    ) -> None:
        self.country = country
        self.timezone = timezone
        self.streets = streets
        self.names = NameIndex(streets)
        self.localities = LocalityIndex(localities, streets)
        # A circle around each street.
        self.street_centers = np.array([street.outline[0] for street in streets], POINT_DTYPE)
        self.street_radii = np.array([measure_radius(street) for street in streets])


def measure_radius(street: Street) -> float:
    center = street.center
    return max(
        float(measure_distances(points, center).max(initial=0))
        for points in (street.outline, street.houses)
    )
