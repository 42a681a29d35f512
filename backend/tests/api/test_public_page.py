import json
import shutil

import pytest

MANIFEST = {
    "main.tsx": {"file": "assets/main-a1.js", "css": ["assets/main-b2.css"]},
    "../assets/logo.svg": {"file": "assets/logo-c3.svg"},
    "../assets/icon.png": {"file": "assets/icon-d4.png"},
}


@pytest.fixture
def build_directory(tmp_path):
    directory = tmp_path / "dist"
    (directory / ".vite").mkdir(parents=True)
    (directory / ".vite" / "manifest.json").write_text(json.dumps(MANIFEST))
    (directory / "assets").mkdir()
    (directory / "assets" / "main-a1.js").write_text("renderPage();")
    return directory


@pytest.fixture
def settings(settings, build_directory):
    return settings.model_copy(update={"public_page_directory": build_directory})


@pytest.fixture
def get_race_page(client, create_race):
    async def get_race_page(**race_fields):
        race = await create_race(**race_fields)
        return await client.get(f"/r/{race.public_slug}")

    return get_race_page


async def test_page_links_the_files_of_the_build(get_race_page):
    response = await get_race_page()

    assert response.status_code == 200
    assert '<script type="module" src="/r/assets/main-a1.js">' in response.text
    assert '<link rel="stylesheet" href="/r/assets/main-b2.css" />' in response.text
    assert '<link rel="icon" href="/r/assets/logo-c3.svg"' in response.text


async def test_page_has_link_preview_tags(get_race_page):
    response = await get_race_page(name="Canal Bridge 5K", public_slug="harbor-x1")

    assert '"og:title" content="Canal Bridge 5K"' in response.text
    assert '"og:description" content="Live ranking, results and splits. 10 October 2026."' in response.text
    assert '"og:url" content="http://testserver/r/harbor-x1"' in response.text
    assert '"og:image" content="http://testserver/r/assets/icon-d4.png"' in response.text


async def test_race_name_is_escaped(get_race_page):
    response = await get_race_page(name='"><b>5K & more')

    assert '"og:title" content="&#34;&gt;&lt;b&gt;5K &amp; more"' in response.text
    assert "<b>" not in response.text


async def test_unknown_slug_is_escaped(client):
    response = await client.get('/r/"><b>')

    assert 'data-slug="&#34;&gt;&lt;b&gt;"' in response.text


async def test_page_is_not_indexed(get_race_page):
    response = await get_race_page()

    assert response.headers["X-Robots-Tag"] == "noindex"


async def test_page_sends_no_referrer(get_race_page):
    response = await get_race_page()

    assert response.headers["Referrer-Policy"] == "no-referrer"


async def test_content_security_policy_allows_only_the_own_origin(get_race_page):
    response = await get_race_page()

    directives = dict(directive.split(" ", 1) for directive in response.headers["Content-Security-Policy"].split("; "))
    assert directives["default-src"] == "'none'"
    assert set(directives.values()) == {"'none'", "'self'"}


async def test_head_request_succeeds(client, create_race):
    race = await create_race()

    response = await client.head(f"/r/{race.public_slug}")

    assert response.status_code == 200


@pytest.mark.parametrize("slug", ["no-such-race", "%00", "%ED%A0%80"])
async def test_unknown_race_gets_the_page_with_status_404(client, slug):
    response = await client.get(f"/r/{slug}")

    assert response.status_code == 404
    assert "/r/assets/main-a1.js" in response.text


async def test_draft_is_not_disclosed(get_race_page):
    response = await get_race_page(name="Secret 5K", published_at=None)

    assert response.status_code == 404
    assert "Secret 5K" not in response.text


async def test_unavailable_database_gets_the_page_with_status_503(client, context, monkeypatch):
    async def refuse_connection(slug):
        raise ConnectionRefusedError

    monkeypatch.setattr(context.ranking_cache, "resolve_slug", refuse_connection)

    response = await client.get("/r/harbor-x1")

    assert response.status_code == 503
    assert "/r/assets/main-a1.js" in response.text


async def test_missing_build_names_the_build_command(get_race_page, build_directory):
    shutil.rmtree(build_directory)

    response = await get_race_page()

    assert response.status_code == 503
    assert "npm run build:web" in response.json()["message"]


async def test_asset_is_immutable(client):
    response = await client.get("/r/assets/main-a1.js")

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize(("accepted_encoding", "expected_encoding"), [("gzip, br", "gzip"), ("identity", None)])
async def test_script_is_compressed_on_request(client, accepted_encoding, expected_encoding):
    response = await client.get("/r/assets/main-a1.js", headers={"Accept-Encoding": accepted_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.headers["Content-Type"] == "text/javascript; charset=utf-8"
    assert response.text == "renderPage();"


@pytest.mark.parametrize(
    "file_name", ["main-zz.js", "%2E%2E", "..%2F.vite%2Fmanifest.json", "%00.js", "a" * 300 + ".js"]
)
async def test_file_name_that_is_no_asset_returns_404(client, file_name):
    response = await client.get(f"/r/assets/{file_name}")

    assert response.status_code == 404
