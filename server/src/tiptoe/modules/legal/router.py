"""The pages behind the Store's links, unless the app is built with the publisher's own."""

from importlib.resources import files
from string import Template

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

router = APIRouter(include_in_schema=False)


def _render_page(title: str, file_name: str) -> str:
    directory = files("tiptoe.modules.legal")
    layout = Template(directory.joinpath("layout.html").read_text("utf-8"))
    return layout.substitute(title=title, content=directory.joinpath(file_name).read_text("utf-8"))


TERMS_PAGE = _render_page("Terms", "terms.html")
PRIVACY_PAGE = _render_page("Privacy", "privacy.html")


@router.get("/terms")
async def get_terms_page() -> HTMLResponse:
    return HTMLResponse(TERMS_PAGE)


@router.get("/privacy")
async def get_privacy_page() -> HTMLResponse:
    return HTMLResponse(PRIVACY_PAGE)
