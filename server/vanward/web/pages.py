"""Renders public pages in the visitor's language."""

from functools import partial

from fastapi import Request
from fastapi.responses import HTMLResponse

from vanward.businesses.models import Business
from vanward.i18n.formatting import Formatter
from vanward.i18n.translation import Language, translate
from vanward.web.templating import environment


def negotiate_language(request: Request, default: Language = Language.ENGLISH) -> Language:
    """Return the first supported language of Accept-Language, which browsers sort by weight."""
    tags = request.headers.get("Accept-Language", "").lower().split(",")
    codes = (tag.partition(";")[0].partition("-")[0].strip() for tag in tags)
    return next((Language(code) for code in codes if code in list(Language)), default)


def render_page(
    request: Request,
    template_name: str,
    business: Business | None,
    status_code: int = 200,
    **values: object,
) -> HTMLResponse:
    """Render a template that extends base.html. `formatter` is None without a `business`."""
    language = negotiate_language(request, business.language if business else Language.ENGLISH)
    html = environment.get_template(template_name).render(
        business=business,
        language=language,
        t=partial(translate, language),
        formatter=business and Formatter(language, business),
        public_url=request.app.state.context.settings.public_url,
        **values,
    )
    return HTMLResponse(html, status_code)


def is_page_request(request: Request) -> bool:
    return "text/html" in request.headers.get("Accept", "")


def render_error_page(request: Request, status_code: int) -> HTMLResponse:
    is_temporary = status_code in (429, 500, 503)
    template_name = "unavailable.html" if is_temporary else "not_found.html"
    return render_page(request, template_name, None, status_code)
