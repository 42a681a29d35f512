"""The development entry point: the production application with fake gateways and dev routes."""

import argparse
import os

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.application import create_app
from app.server import run_server
from dev import test_users
from dev.database import create_temporary_database, get_dev_database_url, prepare_database
from dev.demo.seed import start_demo
from dev.fake_gateways import create_fake_gateways
from dev.fake_mail import create_mail_router
from dev.fake_payment import create_checkout_router
from dev.settings import create_dev_settings

HOST = os.environ.get("DEV_SERVER_HOST", "localhost")
PORT = int(os.environ.get("DEV_SERVER_PORT", "8000"))
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app() -> FastAPI:
    settings = create_dev_settings(get_dev_database_url(), f"http://{HOST}:{PORT}")
    gateways = create_fake_gateways(settings)
    app = create_app(settings, gateways)
    app.include_router(test_users.router)
    app.include_router(create_mail_router(gateways.mail))
    app.include_router(create_checkout_router(gateways.payment))
    # Only the browser preview needs CORS: a phone sends no Origin, and the public page shares the API's.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--temporary", action="store_true", help="use an empty database that is dropped on exit")
    if parser.parse_args().temporary:
        with create_temporary_database() as database_url:
            os.environ["DATABASE_URL"] = database_url
            run_server("dev.main:create_dev_app", HOST, PORT)
        return
    prepare_database(get_dev_database_url())
    live_race = start_demo(get_dev_database_url())
    print(f"Server:      http://{HOST}:{PORT}")
    print(f"Public page: http://{HOST}:{PORT}/r/{live_race.public_slug}")
    print("Test logins: dev/testLogins.json, or the dev panel in the app", flush=True)
    run_server("dev.main:create_dev_app", HOST, PORT)


if __name__ == "__main__":
    main()
