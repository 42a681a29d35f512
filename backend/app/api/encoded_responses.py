"""Responses for a JSON body that is already encoded."""

from http import HTTPStatus

from fastapi import Request, Response

from app.services.rankings.ranking_encoder import EncodedBody

# no-cache lets a client store the body, and makes it revalidate with the ETag before each use.
CACHEABLE_HEADERS = {"Cache-Control": "no-cache", "Vary": "Accept-Encoding", "X-Robots-Tag": "noindex"}


def accepts_gzip(request: Request) -> bool:
    return "gzip" in request.headers.get("Accept-Encoding", "")


def build_json_response(request: Request, body: EncodedBody) -> Response:
    if accepts_gzip(request):
        return Response(body.gzip_bytes, headers={"Content-Encoding": "gzip"}, media_type="application/json")
    return Response(body.json_bytes, media_type="application/json")


def build_cacheable_response(request: Request, body: EncodedBody) -> Response:
    """Only for a public `body`: a phone's HTTP cache keeps it after sign-out."""
    is_unchanged = body.etag in request.headers.get("If-None-Match", "")
    response = Response(status_code=HTTPStatus.NOT_MODIFIED) if is_unchanged else build_json_response(request, body)
    response.headers.update(CACHEABLE_HEADERS | {"ETag": body.etag})
    return response
