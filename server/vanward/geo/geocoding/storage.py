"""Writes a region's address data to PostgreSQL, and reads it back as an index."""

from collections.abc import Iterable
from typing import cast

import numpy as np
import psycopg
from sqlalchemy import select
from sqlalchemy.orm import Session

from vanward.geo.geocoding.index import AddressIndex
from vanward.geo.geocoding.localities import Locality
from vanward.geo.geocoding.models import LocalityRow, StreetRow
from vanward.geo.geocoding.streets import HOUSE_DTYPE, POINT_DTYPE, Street
from vanward.geo.travel import Point
from vanward.regions.models import Region

COPY_STREETS = """
    COPY region_streets
    (region_id, position, name, alternative_names, city, postcodes, is_hyphenated, houses, outline)
    FROM STDIN
"""
LOAD_BATCH_SIZE = 1000


def save_streets(session: Session, region: Region, streets: Iterable[Street]) -> None:
    connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(COPY_STREETS) as copy:
        for position, street in enumerate(streets):
            copy.write_row(
                (
                    region.id,
                    position,
                    street.name,
                    street.alternative_names,
                    street.city,
                    street.postcodes,
                    street.is_hyphenated,
                    street.houses.tobytes(),
                    street.outline.tobytes(),
                )
            )


def save_localities(session: Session, region: Region, localities: Iterable[Locality]) -> None:
    session.add_all(
        LocalityRow(
            region_id=region.id,
            position=position,
            name=name,
            lat=point.lat,
            lng=point.lng,
            radius_meters=radius_meters,
        )
        for position, (name, point, radius_meters) in enumerate(localities)
    )


def load_address_index(session: Session, region: Region) -> AddressIndex:
    street_rows = session.execute(
        select(StreetRow.__table__)
        .where(StreetRow.region_id == region.id)
        .order_by(StreetRow.position)
        .execution_options(yield_per=LOAD_BATCH_SIZE)
    )
    streets = [
        Street(
            name=row.name,
            alternative_names=row.alternative_names,
            city=row.city,
            postcodes=row.postcodes,
            is_hyphenated=row.is_hyphenated,
            houses=np.frombuffer(row.houses, HOUSE_DTYPE),
            outline=np.frombuffer(row.outline, POINT_DTYPE),
        )
        for row in street_rows
    ]
    locality_rows = session.scalars(select(LocalityRow).where(LocalityRow.region_id == region.id))
    localities = [
        Locality(row.name, Point(row.lat, row.lng), row.radius_meters) for row in locality_rows
    ]
    return AddressIndex(region.country, region.timezone, streets, localities)
