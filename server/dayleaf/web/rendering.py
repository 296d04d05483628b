"""Renders the server's web pages and mail bodies from Jinja templates."""

from functools import partial
from pathlib import Path

from babel import Locale, negotiate_locale
from fastapi import Request
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from dayleaf.i18n import Catalog
from dayleaf.languages import Language

WEB_CATALOG = Catalog(Path(__file__).parent / "locales")
LANGUAGE_NAMES = {
    language: str(Locale(language).language_name).capitalize() for language in Language
}
# Template names are paths under dayleaf/, so each feature keeps its own templates.
ENVIRONMENT = Environment(
    loader=FileSystemLoader(Path(__file__).parent.parent),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)
# A page's URL can hold a token, so it is neither cached nor sent as a referrer.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; img-src data:; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


def select_page_language(request: Request) -> Language:
    """Return the `lang` query parameter, else the browser's first supported language."""
    accepted_ranges = request.headers.get("accept-language", "").split(",")
    preferred_tags = [
        request.query_params.get("lang", ""),
        *(accepted_range.partition(";")[0].strip() for accepted_range in accepted_ranges),
    ]
    tag = negotiate_locale(preferred_tags, list(Language), sep="-", aliases={"iw": "he"})
    return Language(tag.lower()) if tag else Language.EN


def render_template(name: str, catalog: Catalog, language: Language, **values: object) -> str:
    """Render a template, which gets `language`, `direction` and `translate(key, **values)`."""
    return ENVIRONMENT.get_template(name).render(
        language=language,
        direction="rtl" if language.is_right_to_left else "ltr",
        translate=partial(catalog.translate, language),
        **values,
    )


def render_page(
    request: Request,
    name: str,
    catalog: Catalog = WEB_CATALOG,
    *,
    status_code: int = 200,
    **values: object,
) -> HTMLResponse:
    """Render a template that extends web/templates/layout.html, in the visitor's language."""
    language = select_page_language(request)
    html = render_template(
        name,
        catalog,
        language,
        translate_layout=partial(WEB_CATALOG.translate, language),
        language_names=LANGUAGE_NAMES,
        query_parameters=dict(request.query_params),
        **values,
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)
