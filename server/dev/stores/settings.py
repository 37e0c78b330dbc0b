from cryptography.hazmat.primitives.serialization import Encoding

from dev.stores.keys import (
    create_certificate_chain,
    derive_ec_key,
    encode_private_key,
    load_rsa_key,
)
from leadout.settings.stores import AppStoreSettings, GooglePlaySettings, StoreSettings


def build_store_settings(stand_in_url: str) -> StoreSettings:
    return StoreSettings(
        app_store=AppStoreSettings(
            issuer_id="development-issuer",
            key_id="development-key",
            private_key=encode_private_key(derive_ec_key("api")),
            root_certificates=create_certificate_chain()[-1].public_bytes(Encoding.PEM).decode(),
            api_url=f"{stand_in_url}/app-store/Production",
            sandbox_api_url=f"{stand_in_url}/app-store/Sandbox",
        ),
        google_play=GooglePlaySettings(
            service_account_email="api@leadout.example",
            private_key=load_rsa_key(),
            push_email="push@leadout.example",
            token_url=f"{stand_in_url}/google-play/token",
            api_url=f"{stand_in_url}/google-play",
            jwks_url=f"{stand_in_url}/google-play/certs",
        ),
    )
