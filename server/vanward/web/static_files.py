"""The stylesheet, font and scripts of the public pages."""

import hashlib
from pathlib import Path

from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

STATIC_DIRECTORY = Path(__file__).parent / "static"
IMMUTABLE_CACHE_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}

# The files in styles/ are served as one, in cascade order, to save requests.
STYLESHEET_PATH = "pages.css"
STYLESHEET = "".join(
    (STATIC_DIRECTORY / "styles" / f"{name}.css").read_text()
    for name in ("base", "components", "controls", "booking", "slot-picker", "payments")
)


def calculate_static_version() -> str:
    paths = sorted(path for path in STATIC_DIRECTORY.rglob("*") if path.is_file())
    return hashlib.sha256(b"".join(path.read_bytes() for path in paths)).hexdigest()[:10]


# The version is a directory, so that relative module imports and font URLs inherit it.
STATIC_VERSION = calculate_static_version()
STATIC_MOUNT_PATH = "/static/{version}"
STATIC_URL = STATIC_MOUNT_PATH.format(version=STATIC_VERSION)


class VersionedStaticFiles(StaticFiles):
    """Serves any version's URL, as happens during an upgrade, but caches only its own."""

    def __init__(self) -> None:
        super().__init__(directory=STATIC_DIRECTORY)

    async def get_response(self, path: str, scope: Scope) -> Response:
        if path == STYLESHEET_PATH:
            response = Response(STYLESHEET, media_type="text/css")
        else:
            response = await super().get_response(path, scope)
        if scope["path_params"]["version"] == STATIC_VERSION:
            response.headers.update(IMMUTABLE_CACHE_HEADERS)
        else:
            response.headers["Cache-Control"] = "no-store"
        return response
