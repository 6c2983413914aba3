"""Renders HTML e-mails."""

from vanward.i18n.formatting import Formatter
from vanward.web.templating import environment


def render_email(
    template_name: str, formatter: Formatter, public_url: str, **values: object
) -> str:
    """Render a template that extends email/base.html."""
    return environment.get_template(template_name).render(
        business=formatter.business,
        language=formatter.language,
        t=formatter.translate,
        formatter=formatter,
        public_url=public_url,
        **values,
    )
