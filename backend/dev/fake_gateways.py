from dataclasses import dataclass

from app.context import Gateways
from app.core.settings import Settings
from dev.fake_identity import FakeIdentityGateway
from dev.fake_mail import FakeMailGateway
from dev.fake_payment import FakePaymentGateway


@dataclass(frozen=True)
class FakeGateways(Gateways):
    mail: FakeMailGateway
    payment: FakePaymentGateway
    identity: FakeIdentityGateway


def create_fake_gateways(settings: Settings) -> FakeGateways:
    return FakeGateways(mail=FakeMailGateway(), payment=FakePaymentGateway(settings), identity=FakeIdentityGateway())
