"""Reads the output of `npm run build:web`. Every function here blocks on the file system."""

import gzip
import json
import re
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

from app.core.errors import MissingResourceError, UnavailableError

# Keys of Vite's manifest: source paths relative to web/.
SCRIPT_ENTRY = "main.tsx"
LOGO_ENTRY = "../assets/logo.svg"
ICON_ENTRY = "../assets/icon.png"

ASSET_NAME_PATTERN = re.compile(r"[\w-]{1,100}\.\w{1,5}", re.ASCII)
# The mimetypes module depends on the host's configuration, and browsers refuse a module script of another type.
MEDIA_TYPES = {
    ".css": "text/css",
    ".js": "text/javascript",
    ".png": "image/png",
    ".svg": "image/svg+xml",
    ".woff2": "font/woff2",
}
COMPRESSIBLE_SUFFIXES = {".css", ".js", ".svg"}
MAX_CACHED_ASSET_COUNT = 128
BUILD_RETRY_AFTER_S = 10


@dataclass(frozen=True)
class PageFiles:
    """Paths relative to the build directory."""

    script: str
    stylesheets: list[str]
    logo: str
    icon: str


@dataclass(frozen=True)
class Asset:
    media_type: str
    content: bytes
    gzip_content: bytes | None


def load_page_files(build_directory: Path) -> PageFiles:
    """The manifest is not cached, so a new build is served without a restart."""
    try:
        manifest = json.loads((build_directory / ".vite" / "manifest.json").read_bytes())
    except FileNotFoundError as error:
        message = "The public page has not been built. Run `npm run build:web`, or set PUBLIC_PAGE_DIRECTORY to a build"
        raise UnavailableError("page_not_built", message, BUILD_RETRY_AFTER_S) from error
    return PageFiles(
        script=manifest[SCRIPT_ENTRY]["file"],
        stylesheets=manifest[SCRIPT_ENTRY]["css"],
        logo=manifest[LOGO_ENTRY]["file"],
        icon=manifest[ICON_ENTRY]["file"],
    )


@lru_cache(MAX_CACHED_ASSET_COUNT)
def load_asset(build_directory: Path, file_name: str) -> Asset:
    """file_name contains a hash of the content, so a cached asset is never outdated."""
    path = build_directory / "assets" / file_name
    if not (ASSET_NAME_PATTERN.fullmatch(file_name) and path.suffix in MEDIA_TYPES and path.is_file()):
        raise MissingResourceError("asset_not_found", "The public page has no asset with this file_name")
    content = path.read_bytes()
    gzip_content = gzip.compress(content) if path.suffix in COMPRESSIBLE_SUFFIXES else None
    return Asset(MEDIA_TYPES[path.suffix], content, gzip_content)
