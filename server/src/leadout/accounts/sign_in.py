"""Sign-in with an emailed one-time code."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, select

from leadout.accounts.models import SignInCode, User
from leadout.accounts.users import get_or_create_user
from leadout.core.context import Context
from leadout.core.encryption import compute_digest
from leadout.core.errors import RateLimitError, UnauthorizedError
from leadout.core.locks import acquire_advisory_lock

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
MAX_CODE_COUNT_BY_WINDOW = {timedelta(minutes=15): 5, timedelta(days=1): 20}

MAIL_BODY = """Your Leadout sign-in code is {code}

It works once, for the next {minutes} minutes.
If you didn't ask for it, you can ignore this email.
"""


def send_code(context: Context, email: str) -> None:
    """Email a new code, which replaces any earlier one."""
    email_digest = _lock_email(context, email)
    _enforce_code_limits(context, email_digest)
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    context.session.add(
        SignInCode(
            email_digest=email_digest,
            code_digest=compute_digest(context.settings, "code", email, code),
            created_at=context.now,
        )
    )
    body = MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    context.services.mailer.send_mail(email, "Your Leadout sign-in code", body)


def verify_code(context: Context, email: str, code: str) -> User:
    """Consume the newest code of email and return its rider, who is created if new."""
    stored_code = context.session.scalar(
        select(SignInCode)
        .where(SignInCode.email_digest == _lock_email(context, email))
        .order_by(SignInCode.id.desc())
        .limit(1)
    )
    if stored_code is None or not _is_usable(context, stored_code):
        raise UnauthorizedError("code_expired", "That code no longer works. Ask for a new one.")

    code_digest = compute_digest(context.settings, "code", email, "".join(code.split()))
    if not secrets.compare_digest(code_digest, stored_code.code_digest):
        stored_code.attempt_count += 1
        # The error would otherwise roll the count back.
        context.commit()
        raise UnauthorizedError("code_incorrect", "That code isn’t right. Check the newest email.")

    stored_code.is_used = True
    return get_or_create_user(context, email)


def delete_codes(context: Context, email: str) -> None:
    email_digest = _lock_email(context, email)
    context.session.execute(delete(SignInCode).where(SignInCode.email_digest == email_digest))


def delete_expired_codes(context: Context) -> None:
    cutoff = context.now - max(MAX_CODE_COUNT_BY_WINDOW)
    context.session.execute(delete(SignInCode).where(SignInCode.created_at < cutoff))


def _lock_email(context: Context, email: str) -> str:
    """Return the digest of email, locked so that parallel requests cannot pass a limit."""
    email_digest = compute_digest(context.settings, "email", email)
    acquire_advisory_lock(context, email_digest)
    return email_digest


def _is_usable(context: Context, code: SignInCode) -> bool:
    is_current = context.now < code.created_at + timedelta(minutes=CODE_LIFETIME_MINUTES)
    return is_current and not code.is_used and code.attempt_count < MAX_ATTEMPT_COUNT


def _enforce_code_limits(context: Context, email_digest: str) -> None:
    timestamps = context.session.scalars(
        select(SignInCode.created_at).where(SignInCode.email_digest == email_digest)
    ).all()
    for window, max_count in MAX_CODE_COUNT_BY_WINDOW.items():
        recent = [timestamp for timestamp in timestamps if abs(context.now - timestamp) < window]
        if len(recent) >= max_count:
            raise RateLimitError(
                "too_many_codes",
                "We’ve sent several codes already. Use the newest one, or try again later.",
                retry_after_s=int((min(recent) + window - context.now).total_seconds()),
            )
