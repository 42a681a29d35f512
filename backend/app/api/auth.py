from http import HTTPStatus

from fastapi import APIRouter, Depends

from app.api.dependencies import Context, CurrentSessionId, Database, Now
from app.api.rate_limits import limit_auth_requests
from app.schemas.auth import (
    AppleSignIn,
    CodeConfirmation,
    CodeRequest,
    ConfiguredProvider,
    GoogleSignIn,
    IssuedNonce,
    PasswordReset,
    PasswordSignIn,
    PendingVerification,
    SignUp,
    VerificationReference,
)
from app.schemas.user import SignInResult
from app.services.accounts import email_sign_in, platform_sign_in
from app.services.accounts.email_codes import restart_verification
from app.services.accounts.sessions import revoke_session

router = APIRouter(prefix="/auth", tags=["auth"])
limited_router = APIRouter(dependencies=[Depends(limit_auth_requests)])


@limited_router.post("/login")
async def sign_in_with_password(body: PasswordSignIn, context: Context) -> SignInResult:
    return await email_sign_in.authenticate_password(context, body)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(session_id: CurrentSessionId, db: Database) -> None:
    await revoke_session(db, session_id)


@limited_router.post("/sign-up")
async def start_sign_up(body: SignUp, context: Context) -> PendingVerification:
    """Mail a code. The account is created when the code is confirmed."""
    return await email_sign_in.send_sign_up_code(context, body)


@limited_router.post("/codes")
async def request_code(body: CodeRequest, context: Context) -> PendingVerification:
    """The response is the same whether or not the address has an account."""
    return await email_sign_in.send_account_code(context, body)


@limited_router.post("/codes/resend")
async def resend_code(body: VerificationReference, context: Context) -> PendingVerification:
    return await restart_verification(context, body.verification_id)


@limited_router.post("/codes/confirm")
async def confirm_code(body: CodeConfirmation, context: Context) -> SignInResult:
    return await email_sign_in.authenticate_code(context, body)


@limited_router.post("/password-reset")
async def reset_password(body: PasswordReset, context: Context) -> SignInResult:
    return await email_sign_in.replace_password(context, body)


@router.get("/providers")
async def list_identity_providers(context: Context) -> list[ConfiguredProvider]:
    client_ids = context.gateways.identity.get_client_ids()
    return [ConfiguredProvider(provider=provider, client_id=client_id) for provider, client_id in client_ids.items()]


@limited_router.post("/apple/nonce")
async def create_apple_nonce(db: Database, now: Now) -> IssuedNonce:
    return IssuedNonce(nonce=platform_sign_in.issue_nonce(db, now))


@limited_router.post("/apple")
async def sign_in_with_apple(body: AppleSignIn, context: Context) -> SignInResult:
    return await platform_sign_in.authenticate_apple_token(context, body)


@limited_router.post("/google")
async def sign_in_with_google(body: GoogleSignIn, context: Context) -> SignInResult | PendingVerification:
    """Answers with a PendingVerification if the address must first be confirmed by a code."""
    return await platform_sign_in.authenticate_google_token(context, body)


router.include_router(limited_router)
