"""The Jinja2 environment of public pages and HTML e-mails."""

import json
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined
from markupsafe import Markup

from vanward.web.static_files import STATIC_URL

WEB_DIRECTORY = Path(__file__).parent
# SVG paths from Material Design Icons (Apache 2.0), by icon name.
ICON_PATHS: dict[str, str] = json.loads((WEB_DIRECTORY / "icons.json").read_text())
ICON_MARKUP = Markup(
    '<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{}"/></svg>'
)


def render_icon(name: str) -> Markup:
    return ICON_MARKUP.format(ICON_PATHS[name])


def get_initials(name: str) -> str:
    return "".join(word[0] for word in name.split()[:2]).upper()


environment = Environment(
    loader=FileSystemLoader(WEB_DIRECTORY / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.globals.update(icon=render_icon, static_url=STATIC_URL)
environment.filters["initials"] = get_initials
