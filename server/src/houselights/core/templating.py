"""Web pages and e-mail bodies. Each domain keeps its files in its own `templates` directory."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

APP_URL_SCHEME = "houselights"

# A page's URL can hold a sign-in code, so it is neither cached nor sent as a referrer.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; "
        "form-action 'self'; frame-ancestors 'none'"
    ),
}

_environment = Environment(
    loader=PackageLoader("houselights", ""),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
)


def render_template(template_path: str, **values: object) -> str:
    """`template_path` is relative to the package. An .html template escapes its values."""
    return _environment.get_template(template_path).render(values)


def render_page(template_path: str, *, status_code: int = 200, **values: object) -> HTMLResponse:
    return HTMLResponse(render_template(template_path, **values), status_code, PAGE_HEADERS)
