import gc
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from sqlalchemy.orm import Session

from vanward.geo.geocoding.extraction import AddressExtractor
from vanward.geo.geocoding.grouping import build_all_streets
from vanward.geo.geocoding.storage import save_localities, save_streets
from vanward.regions.models import Region


@contextmanager
def pause_garbage_collection() -> Iterator[None]:
    """The import holds millions of acyclic tuples, which the collector would scan repeatedly."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


@pause_garbage_collection()
def import_addresses(session: Session, region: Region, extract_path: Path) -> None:
    extractor = AddressExtractor(extract_path)
    extractor.read_extract()
    save_streets(session, region, build_all_streets(extractor.features_by_name))
    save_localities(session, region, extractor.localities)
