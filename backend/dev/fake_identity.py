class FakeIdentityGateway:
    """Accepts the identity tokens of the app's fake platform sign-in."""
