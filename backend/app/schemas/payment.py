from app.models.payment import PaymentStatus
from app.schemas.base import Schema


class RacePayment(Schema):
    """`status` is null before the first checkout. `price` is in major units of `currency`.

    A pending payment without a `checkoutUrl` was submitted and is waiting for the bank.
    """

    status: PaymentStatus | None
    is_expired: bool
    checkout_url: str | None
    price: float
    currency: str
    free_athlete_limit: int
