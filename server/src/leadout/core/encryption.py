"""Keyed digests and encryption at rest."""

import base64
import hashlib
import hmac

from cryptography.fernet import Fernet

from leadout.settings import Settings


def compute_digest(settings: Settings, *parts: str) -> str:
    """Return an HMAC of parts, which a copy of the database alone cannot reverse."""
    key = settings.signing_secret.get_secret_value().encode()
    return hmac.new(key, "\n".join(parts).encode(), hashlib.sha256).hexdigest()


def create_cipher(settings: Settings) -> Fernet:
    key = hashlib.sha256(settings.encryption_secret.get_secret_value().encode()).digest()
    return Fernet(base64.urlsafe_b64encode(key))
