"""Credentials and addresses of the stores. Purchases from a store without them are refused."""

from pydantic import BaseModel, SecretStr

from leadout.settings.fields import BaseUrl


class AppStoreSettings(BaseModel):
    issuer_id: str
    key_id: str
    private_key: SecretStr
    # The trusted Apple root certificates, as concatenated PEM.
    root_certificates: str
    # App Review and TestFlight buy in the sandbox, at no charge.
    accepts_sandbox: bool = False
    api_url: BaseUrl = "https://api.storekit.apple.com"
    sandbox_api_url: BaseUrl = "https://api.storekit-sandbox.apple.com"


class GooglePlaySettings(BaseModel):
    service_account_email: str
    private_key: SecretStr
    # The service account that signs Pub/Sub's push requests.
    push_email: str
    token_url: str = "https://oauth2.googleapis.com/token"
    api_url: BaseUrl = "https://androidpublisher.googleapis.com/androidpublisher/v3"
    jwks_url: str = "https://www.googleapis.com/oauth2/v3/certs"


class StoreSettings(BaseModel):
    # The iOS bundle identifier and the Android package name.
    app_id: str = "com.leadout.app"
    product_id: str = "com.leadout.app.premium.monthly"
    app_store: AppStoreSettings | None = None
    google_play: GooglePlaySettings | None = None
