from pathlib import Path

from sqlalchemy.orm import Session

from vanward.garbage_collection import pause_garbage_collection
from vanward.geo.geocoding.extraction import AddressExtractor
from vanward.geo.geocoding.grouping import build_all_streets
from vanward.geo.geocoding.storage import save_localities, save_streets
from vanward.regions.models import Region


@pause_garbage_collection()
def import_addresses(session: Session, region: Region, extract_path: Path) -> None:
    extractor = AddressExtractor(extract_path)
    extractor.read_extract()
    save_streets(session, region, build_all_streets(extractor.features_by_name))
    save_localities(session, region, extractor.localities)
