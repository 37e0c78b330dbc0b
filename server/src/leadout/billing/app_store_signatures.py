"""Verifies the App Store's signed data: an ES256 JWS whose x5c chain ends at a pinned root."""

from base64 import b64decode
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from leadout.billing.store_client import InvalidPurchaseError

ALGORITHM = "ES256"
# Apple's roots sign many kinds of certificate. These extensions mark the App Store's.
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    x509.ExtensionNotFound,
    InvalidSignature,
    KeyError,
    OSError,
    OverflowError,
    TypeError,
    ValueError,
)


def decode_signed_data(signed_data: str, root_certificates: str) -> dict[str, Any]:
    """Verify the chain as of signedDate, because a transaction can outlive its certificate."""
    try:
        signed_ms = jwt.decode(signed_data, options={"verify_signature": False})["signedDate"]
        signed_at = datetime.fromtimestamp(signed_ms / 1000, UTC)
        chain = jwt.get_unverified_header(signed_data)["x5c"]
        leaf, intermediate, _ = (x509.load_der_x509_certificate(b64decode(der)) for der in chain)
        _verify_chain(leaf, intermediate, root_certificates, signed_at)
        pem = leaf.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        return jwt.decode(signed_data, jwt.Key.load(pem, ALGORITHM), algorithms=[ALGORITHM])
    except VERIFICATION_ERRORS as error:
        raise InvalidPurchaseError from error


def _verify_chain(
    leaf: x509.Certificate,
    intermediate: x509.Certificate,
    root_certificates: str,
    signed_at: datetime,
) -> None:
    roots = x509.load_pem_x509_certificates(root_certificates.encode())
    root = {certificate.subject: certificate for certificate in roots}[intermediate.issuer]
    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    leaf.extensions.get_extension_for_oid(LEAF_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise ValueError("the intermediate certificate is not a certificate authority")
    for certificate in (leaf, intermediate, root):
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise ValueError(f"the certificate {certificate.subject} is not valid at {signed_at}")
