"""The production entry point: `python -m app.main`."""

import argparse
import asyncio

import httpx
from fastapi import FastAPI
from pydantic import ValidationError

from app.application import create_app
from app.context import Gateways
from app.core.log_format import configure_logging
from app.core.settings import Settings
from app.db.engine import exit_if_unreachable
from app.gateways.mail import SmtpMailGateway
from app.gateways.platform_identity import PlatformIdentityGateway
from app.gateways.stripe import StripePaymentGateway
from app.server import run_server, tune_interpreter

OUTBOUND_TIMEOUT_S = 10


def load_settings() -> Settings:
    """Exit with one line for each missing or invalid environment variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"  {str(problem['loc'][0]).upper()}: {problem['msg']}" for problem in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *problems])) from None


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings()
    http_client = httpx.AsyncClient(timeout=OUTBOUND_TIMEOUT_S)
    gateways = Gateways(
        mail=SmtpMailGateway(settings),
        payment=StripePaymentGateway(settings, http_client),
        identity=PlatformIdentityGateway(settings, http_client),
    )
    app = create_app(settings, gateways)
    tune_interpreter()
    return app


def main(factory_path: str = "app.main:create_production_app") -> None:
    parser = argparse.ArgumentParser(description="Runs the Chipless server.")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--workers", type=int, default=1, help="worker processes; use one per core")
    arguments = parser.parse_args()

    asyncio.run(exit_if_unreachable(load_settings().database_url))
    run_server(factory_path, arguments.host, arguments.port, arguments.workers)


if __name__ == "__main__":
    main()
