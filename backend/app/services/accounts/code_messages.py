"""The mail that carries a code. It holds no text from the requester, who may not own the address."""

from dataclasses import dataclass

from app.models.user import VerificationPurpose

CODE_LIFETIME_MINUTES = 10


@dataclass(frozen=True)
class CodeMessage:
    subject: str
    body: str


INSTRUCTIONS = {
    VerificationPurpose.SIGN_UP: "Enter this code in Chipless to confirm your address and create your account:",
    VerificationPurpose.SIGN_IN: "Enter this code in Chipless to sign in:",
    VerificationPurpose.PASSWORD_RESET: "Enter this code in Chipless to choose a new password:",
    VerificationPurpose.GOOGLE_LINK: "Enter this code in Chipless to sign in with your Google account from now on:",
}
EXISTING_ACCOUNT_INSTRUCTION = (
    "You already have a Chipless account. Enter this code to sign in to it. Your name and password stay as they were:"
)
UNKNOWN_ADDRESS_MESSAGE = CodeMessage(
    subject="No Chipless account for this address",
    body=(
        "Someone asked for a Chipless code, but this address has no account. "
        'To join, tap "Create an account" in the app.\n\n'
        "If it wasn’t you, you can ignore this message.\n"
    ),
)


def build_code_message(purpose: VerificationPurpose, code: str, *, has_account: bool) -> CodeMessage:
    if not has_account and purpose in (VerificationPurpose.SIGN_IN, VerificationPurpose.PASSWORD_RESET):
        return UNKNOWN_ADDRESS_MESSAGE
    is_repeated_sign_up = has_account and purpose is VerificationPurpose.SIGN_UP
    instruction = EXISTING_ACCOUNT_INSTRUCTION if is_repeated_sign_up else INSTRUCTIONS[purpose]
    return CodeMessage(
        subject=f"{code} is your Chipless code",
        body=(
            f"{instruction}\n\n{code}\n\n"
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone. "
            "If you didn’t ask for it, you can ignore this message.\n"
        ),
    )
