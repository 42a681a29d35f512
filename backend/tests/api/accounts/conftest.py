import json
import re
from contextlib import contextmanager
from datetime import date

import pytest
from sqlalchemy import text

from app.core.work_queue import WorkQueue
from app.db.base import Base
from app.models.challenge import Challenge, ChallengeEntry
from app.services.accounts import passwords
from tests.run_client import RunClient


class AuthClient:
    """Calls the /auth routes as the app does, for ada@example.com unless told otherwise."""

    def __init__(self, client, mail):
        self.client = client
        self.mail = mail

    def build_confirmation(self, response):
        """Pair the response's verification id with the code in the latest mail, if that mail has one."""
        code_match = re.search(r"\d{6}", self.mail.messages[-1].body)
        verification_id = response.raise_for_status().json()["verificationId"]
        return {"verificationId": verification_id, "code": code_match[0] if code_match else None}

    async def start_sign_up(self, email="ada@example.com", password="correct horse", display_name="Ada Brandt"):
        body = {"displayName": display_name, "email": email, "password": password}
        return self.build_confirmation(await self.client.post("/auth/sign-up", json=body))

    async def request_code(self, purpose="sign_in", email="ada@example.com"):
        return await self.client.post("/auth/codes", json={"email": email, "purpose": purpose})

    async def receive_code(self, purpose="sign_in", email="ada@example.com"):
        return self.build_confirmation(await self.request_code(purpose, email))

    async def resend_code(self, confirmation):
        return await self.client.post("/auth/codes/resend", json=confirmation)

    async def confirm_code(self, confirmation):
        return await self.client.post("/auth/codes/confirm", json=confirmation)

    async def confirm_wrong_code(self, confirmation):
        return await self.confirm_code(confirmation | {"code": f"{(int(confirmation['code']) + 1) % 10**6:06}"})

    async def reset_password(self, confirmation, password="new password"):
        return await self.client.post("/auth/password-reset", json=confirmation | {"password": password})

    async def sign_in(self, email="ada@example.com", password="correct horse"):
        return await self.client.post("/auth/login", json={"email": email, "password": password})

    async def create_nonce(self):
        return (await self.client.post("/auth/apple/nonce")).json()["nonce"]

    async def sign_in_with_apple(self, display_name=None, **claims):
        claims = {"subject": "apple-1", "email": "ada@example.com", "nonce": await self.create_nonce()} | claims
        body = {"identityToken": json.dumps(claims), "authorizationCode": "code-1", "displayName": display_name}
        return await self.client.post("/auth/apple", json=body)

    async def sign_in_with_google(self, **claims):
        claims = {"subject": "google-1", "email": "ada@example.com"} | claims
        return await self.client.post("/auth/google", json={"identityToken": json.dumps(claims)})


@pytest.fixture
def auth(client, gateways):
    return AuthClient(client, gateways.mail)


@pytest.fixture
async def user(create_user):
    password_hash = passwords.calculate_password_hash("correct horse")
    return await create_user(display_name="Ada Brandt", email="ada@example.com", password_hash=password_hash)


@pytest.fixture
def block_hashing(context, monkeypatch):
    """Inside the returned context, no hashing thread is free and the queue times out at once."""

    @contextmanager
    def block_hashing():
        with monkeypatch.context() as patch:
            patch.setattr("app.core.work_queue.QUEUE_TIMEOUT_S", 0)
            patch.setattr(context.password_hasher, "_queue", WorkQueue(0, passwords.QUEUE_RETRY_AFTER_S))
            yield

    return block_hashing


@pytest.fixture
def find_tables(context):
    """Return the names of the tables with a row whose text contains `value`."""

    async def find_tables(value=""):
        async with context.engine.connect() as connection:
            return {
                name
                for name in Base.metadata.tables
                if await connection.scalar(
                    text(f"SELECT count(*) FROM {name} WHERE strpos({name}::text, :value) > 0"), {"value": str(value)}
                )
            }

    return find_tables


@pytest.fixture
def notified_race_ids(monkeypatch):
    race_ids = []

    async def record_notification(db, race_id):
        race_ids.append(race_id)

    monkeypatch.setattr("app.services.accounts.accounts.notify_ranking_changed", record_notification)
    return race_ids


@pytest.fixture
def record_run(client):
    async def record_run(user, distance_m, race=None):
        run = RunClient(client, user, race)
        await run.create_run()
        await run.complete_run(distance_m)
        return run

    return record_run


@pytest.fixture
def insert_challenge(insert_row):
    async def insert_challenge(owner, *members):
        dates = {"start_date": date(2026, 10, 1), "end_date": date(2026, 10, 31)}
        challenge = Challenge(owner_id=owner.id, name="Leaf Fall 100", target_km=100, join_code="ABCDEF", **dates)
        await insert_row(challenge)
        for member in (owner, *members):
            await insert_row(ChallengeEntry(challenge_id=challenge.id, user_id=member.id))
        return challenge

    return insert_challenge


@pytest.fixture
def create_draft_with_checkout(client, create_race):
    async def create_draft_with_checkout(organizer):
        draft = await create_race(organizer, name="Draft 10K", published_at=None, athlete_limit=51)
        (await client.post(f"/races/{draft.id}/checkout", headers=organizer.auth_headers)).raise_for_status()
        return draft

    return create_draft_with_checkout
