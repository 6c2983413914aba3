"""The in-memory address data of one region."""

import numpy as np

from vanward.geo.geocoding.localities import Locality, LocalityIndex
from vanward.geo.geocoding.name_index import NameIndex
from vanward.geo.geocoding.streets import Street, collect_centers, read_point
from vanward.geo.travel import calculate_distance_meters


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
        self.street_centers = collect_centers(streets)
        self.street_radii = np.array([measure_radius(street) for street in streets])


def measure_radius(street: Street) -> float:
    return calculate_distance_meters(street.center, read_point(street.outline[-1]))
