"""Serves the public ranking page. The server writes its head, because link previews run no JavaScript."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response
from sqlalchemy.exc import SQLAlchemyError

from app.api.dependencies import Context
from app.api.encoded_responses import accepts_gzip
from app.api.templates import templates
from app.core.errors import MissingResourceError
from app.db.engine import CONNECTION_ERRORS
from app.services.rankings.public_page import PageFiles, load_asset, load_page_files
from app.services.rankings.ranking_access import load_public_ranking

COMMON_HEADERS = {"X-Content-Type-Options": "nosniff", "X-Robots-Tag": "noindex"}
PAGE_HEADERS = COMMON_HEADERS | {
    "Cache-Control": "no-cache",
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    # The URL is the only secret of an unlisted race.
    "Referrer-Policy": "no-referrer",
}
ASSET_HEADERS = COMMON_HEADERS | {"Cache-Control": "public, max-age=31536000, immutable", "Vary": "Accept-Encoding"}

router = APIRouter(prefix="/r", include_in_schema=False)


def get_page_files(context: Context) -> PageFiles:
    """Not async, so that FastAPI reads the manifest in a worker thread."""
    return load_page_files(context.settings.public_page_directory)


@router.api_route("/{slug}", methods=["GET", "HEAD"])
async def get_public_page(
    slug: str, files: Annotated[PageFiles, Depends(get_page_files)], context: Context, request: Request
) -> Response:
    """A failure also gets the page, which explains it to the spectator."""
    race = None
    try:
        encoder = await load_public_ranking(context.ranking_cache, slug)
    except MissingResourceError:
        status_code = HTTPStatus.NOT_FOUND
    except (SQLAlchemyError, *CONNECTION_ERRORS):
        status_code = HTTPStatus.SERVICE_UNAVAILABLE
    else:
        status_code = HTTPStatus.OK
        race = encoder.snapshot.race
    values = {"slug": slug, "race": race, "files": files, "public_url": context.settings.public_url}
    return templates.TemplateResponse(request, "public_page.html", values, status_code, PAGE_HEADERS)


@router.api_route("/assets/{file_name}", methods=["GET", "HEAD"])
def get_page_asset(file_name: str, context: Context, request: Request) -> Response:
    """Not async, so that FastAPI reads and compresses the file in a worker thread."""
    asset = load_asset(context.settings.public_page_directory, file_name)
    if asset.gzip_content and accepts_gzip(request):
        headers = ASSET_HEADERS | {"Content-Encoding": "gzip"}
        return Response(asset.gzip_content, headers=headers, media_type=asset.media_type)
    return Response(asset.content, headers=ASSET_HEADERS, media_type=asset.media_type)
