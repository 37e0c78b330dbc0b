"""Development keys, which every process of a checkout must share."""

import os
from contextlib import suppress
from datetime import UTC, datetime
from functools import cache
from pathlib import Path
from tempfile import NamedTemporaryFile

from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from leadout.billing.app_store_signatures import INTERMEDIATE_OID, LEAF_OID

RSA_KEY_PATH = Path(__file__).with_name("generated_key.pem")
DER_NULL = b"\x05\x00"


def derive_ec_key(name: str) -> ec.EllipticCurvePrivateKey:
    return ec.derive_private_key(int.from_bytes(name.encode()), ec.SECP256R1())


def encode_private_key(key: ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey) -> str:
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@cache
def load_rsa_key() -> str:
    """Return the PEM key that the first process generated. An RSA key cannot be derived."""
    if not RSA_KEY_PATH.exists():
        with NamedTemporaryFile("w", dir=RSA_KEY_PATH.parent) as file, suppress(FileExistsError):
            file.write(encode_private_key(rsa.generate_private_key(65537, 2048)))
            file.flush()
            os.link(file.name, RSA_KEY_PATH)
    return RSA_KEY_PATH.read_text()


def create_certificate(
    name: str, issuer_name: str, marker_oid: x509.ObjectIdentifier | None = None
) -> x509.Certificate:
    builder = x509.CertificateBuilder(
        subject_name=x509.Name.from_rfc4514_string(f"CN={name}"),
        issuer_name=x509.Name.from_rfc4514_string(f"CN={issuer_name}"),
        public_key=derive_ec_key(name).public_key(),
        serial_number=1,
        not_valid_before=datetime(2000, 1, 1, tzinfo=UTC),
        not_valid_after=datetime(2100, 1, 1, tzinfo=UTC),
    ).add_extension(x509.BasicConstraints(ca=marker_oid != LEAF_OID, path_length=None), True)
    if marker_oid:
        builder = builder.add_extension(x509.UnrecognizedExtension(marker_oid, DER_NULL), False)
    return builder.sign(derive_ec_key(issuer_name), hashes.SHA256())


def create_certificate_chain() -> list[x509.Certificate]:
    return [
        create_certificate("leaf", "intermediate", LEAF_OID),
        create_certificate("intermediate", "root", INTERMEDIATE_OID),
        create_certificate("root", "root"),
    ]
