from pathlib import Path

from sqlalchemy.orm import Session

from vanward.regions.errors import RegionImportError
from vanward.regions.models import Region
from vanward.routing.building import build_road_graph
from vanward.routing.osm_roads import read_roads
from vanward.routing.storage import save_road_graph


def import_road_graph(session: Session, region: Region, extract_path: Path) -> None:
    roads = read_roads(extract_path)
    if not any(profile.is_snappable for profile in roads.profiles):
        raise RegionImportError(f"{extract_path} contains no road that a car can use.")
    save_road_graph(session, region, build_road_graph(roads, region.country))
