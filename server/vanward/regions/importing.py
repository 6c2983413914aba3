"""Builds a region from an OpenStreetMap extract."""

import time
from collections.abc import Callable
from pathlib import Path
from typing import NamedTuple
from zoneinfo import available_timezones

import phonenumbers
from psycopg.errors import LockNotAvailable
from sqlalchemy import delete
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from vanward.regions.errors import RegionImportError
from vanward.regions.extracts import read_extract_bounds
from vanward.regions.models import Region


class ImportStep(NamedTuple):
    label: str
    # Reads the extract and adds rows that reference the region. It does not commit.
    run: Callable[[Session, Region, Path], object]


class RegionOptions(NamedTuple):
    name: str
    country: str
    timezone: str


def list_import_steps() -> list[ImportStep]:
    # These modules load SciPy, which would delay every command and every start of the dev server.
    from vanward.geo.geocoding.importing import import_addresses
    from vanward.geo.tiles.importing import import_tiles
    from vanward.routing.importing import import_road_graph

    return [
        ImportStep("Building the road graph", import_road_graph),
        ImportStep("Drawing map tiles", import_tiles),
        ImportStep("Indexing addresses", import_addresses),
    ]


def import_region(
    session: Session,
    extract_path: Path,
    options: RegionOptions,
    report_progress: Callable[[str], object] = lambda message: None,
) -> Region:
    """Add a region, replacing any of the same name. Readers see the old one until the commit."""
    options = validate_options(options)
    started_at = time.monotonic()
    report_progress(f"Checking {extract_path.name}")
    region = create_region(session, extract_path, options)
    steps = list_import_steps()
    for step_number, step in enumerate(steps, start=1):
        report_progress(f"[{step_number}/{len(steps)}] {step.label}")
        step.run(session, region, extract_path)
    session.flush()
    report_progress(f"Built {region.name} in {time.monotonic() - started_at:.0f} s")
    return region


def validate_options(options: RegionOptions) -> RegionOptions:
    name, country = options.name.strip(), options.country.strip().upper()
    if not name:
        raise RegionImportError("--name must not be empty.")
    if country not in phonenumbers.SUPPORTED_REGIONS:
        raise RegionImportError(
            f"--country {options.country!r} is not an ISO 3166-1 alpha-2 code, such as US or GB."
        )
    if options.timezone not in available_timezones():
        raise RegionImportError(
            f"--timezone {options.timezone!r} is not an IANA time zone, such as America/Chicago."
        )
    return RegionOptions(name, country, options.timezone)


def create_region(session: Session, extract_path: Path, options: RegionOptions) -> Region:
    """Insert the region's row, in place of any region of the same name."""
    bounds = read_extract_bounds(extract_path)
    region = Region(
        **options._asdict(),
        min_lat=bounds.bottom_left.lat,
        min_lng=bounds.bottom_left.lon,
        max_lat=bounds.top_right.lat,
        max_lng=bounds.top_right.lon,
    )
    try:
        delete_region(session, region.name)
        session.add(region)
        session.flush()
    except OperationalError as error:
        if isinstance(error.orig, LockNotAvailable):
            raise RegionImportError(f"Another import of {region.name!r} is running.") from error
        raise
    return region


def delete_region(session: Session, name: str) -> bool:
    """Delete the region and its derived data. Return whether it existed."""
    statement = delete(Region).where(Region.name == name).returning(Region.id)
    return session.scalar(statement) is not None
