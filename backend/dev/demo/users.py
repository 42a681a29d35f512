"""The two test logins, and invented athletes who cannot sign in."""

import json
from dataclasses import dataclass
from datetime import date, timedelta
from pathlib import Path
from random import Random

from sqlalchemy import select

from app.models.user import Sex, User
from app.services.accounts.passwords import calculate_password_hash
from app.services.accounts.sessions import create_session
from dev.demo.api import DemoApi, DemoUser

TEST_LOGINS_PATH = Path(__file__).parents[3] / "dev" / "testLogins.json"
ACCOUNT_AGE = timedelta(weeks=15)
FEMALE_NAMES = (
    "Maya Okafor, Ingrid Solheim, Lucía Ferrán, Chloe Whitlock, Aiko Tanabe, Zoë Marchetti, Farah Nadim, Greta Lind, "
    "Imani Brooks, Noor Haddad, Paloma Reyes, Siobhán Doyle, Tamsin Greer, Vera Kowalik, Wren Castellan, Yuna Seo"
)
MALE_NAMES = (
    "Elias Thorne, Kofi Mensah, Luca Bellandi, Anders Holm, Diego Arriaga, Ravi Menon, Tomás Varela, Jun Watari, "
    "Callum Frayne, Emeka Obi, Henrik Voss, Malik Rahmani, Nikolai Petrov, Oscar Lund, Pascal Girard, Wes Calloway"
)


@dataclass(frozen=True)
class DemoUsers:
    runner: DemoUser
    organizer: DemoUser
    athletes: list[DemoUser]


async def sign_in_user(api: DemoApi, name: str, sex: Sex, email: str, password: str | None = None) -> DemoUser:
    """Create the user if `email` has no account. Age and pace are derived from `name`."""
    random = Random(name)
    birth_date = date(random.randint(1962, 2005), random.randint(1, 12), random.randint(1, 28))
    now = api.clock.get_time()
    async with api.context.session_factory.begin() as db:
        user = await db.scalar(select(User).where(User.email == email))
        if user is None:
            user = User(display_name=name, email=email, birth_date=birth_date, sex=sex)
            user.password_hash = calculate_password_hash(password) if password else None
            user.created_at = user.consent_at = now - ACCOUNT_AGE
            db.add(user)
            await db.flush()
        session = await create_session(db, user, api.context.settings, now)
    return DemoUser(user.id, session.token, birth_date, sex, pace_s_per_km=random.triangular(205, 400, 280))


async def sign_in_users(api: DemoApi) -> DemoUsers:
    logins = json.loads(TEST_LOGINS_PATH.read_text())
    athletes = [(name, Sex.FEMALE) for name in FEMALE_NAMES.split(", ")]
    athletes += [(name, Sex.MALE) for name in MALE_NAMES.split(", ")]
    Random(0).shuffle(athletes)
    return DemoUsers(
        runner=await sign_in_user(api, "Robin Hale", Sex.FEMALE, **logins["runner"]),
        organizer=await sign_in_user(api, "Sam Whitaker", Sex.MALE, **logins["organizer"]),
        athletes=[
            await sign_in_user(api, name, sex, f"athlete{index}@example.com")
            for index, (name, sex) in enumerate(athletes)
        ],
    )
