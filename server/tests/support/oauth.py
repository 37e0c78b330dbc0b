"""Takes a rider through the OAuth flow without a browser, for tests and benchmarks."""

import httpx2

from dev.platforms.app import STAND_IN_CLASSES

browser = httpx2.Client()


def start_authorization(rider: httpx2.Client, provider: str) -> str:
    return rider.post(f"/connections/{provider}/authorization").raise_for_status().json()["url"]


def submit_consent(consent_url: str, provider: str, **form: object) -> str:
    """Return the callback URL. By default the form allows everything."""
    permissions = list(STAND_IN_CLASSES[provider].optional_permissions)
    defaults = {"decision": "allow", "username": "rider", "permissions": permissions}
    return browser.post(consent_url, data=defaults | form).headers["Location"]


def open_callback(client: httpx2.Client, callback_url: str) -> dict[str, str]:
    """Return the parameters of the link back to the app."""
    response = client.get(callback_url, follow_redirects=False)
    return dict(httpx2.URL(response.headers["Location"]).params)


def connect_platform(rider: httpx2.Client, provider: str, **form: object) -> httpx2.Response:
    callback_url = submit_consent(start_authorization(rider, provider), provider, **form)
    ticket = open_callback(rider, callback_url)["ticket"]
    return rider.post(f"/connections/{provider}", json={"ticket": ticket})
