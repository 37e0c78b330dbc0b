"""Stored responses of writes. Each commits in the same transaction as the write's effects."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from cryptography.fernet import InvalidToken
from sqlalchemy import delete

from leadout.accounts.models import IdempotencyRecord, User
from leadout.core.context import Context
from leadout.core.encryption import compute_digest, create_cipher
from leadout.core.errors import ConflictError
from leadout.core.locks import acquire_advisory_lock

RIDER_RETENTION = timedelta(days=30)
# A sign-in response holds a token, so it lives no longer than a code.
ANONYMOUS_RETENTION = timedelta(minutes=10)


@dataclass(frozen=True)
class IdempotentRequest:
    key_digest: str
    request_digest: str
    user_id: UUID | None


@dataclass(frozen=True)
class StoredResponse:
    status_code: int
    body: bytes


def identify_request(
    context: Context, user_id: UUID | None, key: str, fingerprint: str
) -> IdempotentRequest:
    """Scope key to its rider. Without one, scope it to fingerprint, the request's content."""
    request_digest = compute_digest(context.settings, "request", fingerprint)
    scope = str(user_id or request_digest)
    key_digest = compute_digest(context.settings, "idempotency", scope, key)
    return IdempotentRequest(key_digest, request_digest, user_id)


def find_response(context: Context, request: IdempotentRequest) -> StoredResponse | None:
    """Wait for any concurrent request with the same key, then return the stored response."""
    acquire_advisory_lock(context, request.key_digest)
    record = context.session.get(IdempotencyRecord, request.key_digest)
    if record is None or record.expires_at <= context.now:
        return None
    if record.request_digest != request.request_digest:
        raise ConflictError(
            "idempotency_key_reused", "This Idempotency-Key was used for a different request."
        )
    try:
        body = create_cipher(context.settings).decrypt(record.encrypted_body)
    except InvalidToken as error:
        # ENCRYPTION_SECRET has changed since the first request.
        raise ConflictError("already_applied", "This was already saved.") from error
    return StoredResponse(record.status_code, body)


def store_response(context: Context, request: IdempotentRequest, response: StoredResponse) -> None:
    is_account_deleted = request.user_id and context.session.get(User, request.user_id) is None
    if is_account_deleted:
        return
    context.session.merge(
        IdempotencyRecord(
            key_digest=request.key_digest,
            user_id=request.user_id,
            request_digest=request.request_digest,
            status_code=response.status_code,
            encrypted_body=create_cipher(context.settings).encrypt(response.body),
            expires_at=context.now + (RIDER_RETENTION if request.user_id else ANONYMOUS_RETENTION),
        )
    )


def delete_expired_responses(context: Context) -> None:
    context.session.execute(
        delete(IdempotencyRecord).where(IdempotencyRecord.expires_at < context.now)
    )
