from typing import Protocol


class IdentityGateway(Protocol):
    """Sign in with Apple and Google."""
