from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

EMAIL = "sam@example.com"


@pytest.fixture
def request_code(client, mailer):
    def request_code():
        client.post("/auth/code", json={"email": EMAIL}).raise_for_status()
        return mailer.get_code(EMAIL)

    return request_code


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def test_emailed_code_signs_the_rider_in(client, request_code):
    token = verify_code(client, request_code()).json()["accessToken"]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()["email"] == EMAIL


def test_letter_case_and_spaces_do_not_matter(client, mailer):
    client.post("/auth/code", json={"email": "  Sam@Example.COM "})
    code = mailer.get_code(EMAIL)

    assert verify_code(client, f" {code[:3]} {code[3:]}\n", "SAM@example.com ").status_code == 200


def test_code_works_once(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert verify_code(client, code).json()["code"] == "code_expired"


def test_parallel_requests_use_a_code_once(client, request_code):
    code = request_code()

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: verify_code(client, code), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


def test_code_expires_after_10_minutes(client, clock, request_code):
    code = request_code()
    clock.advance_time(minutes=10)

    assert verify_code(client, code).json()["code"] == "code_expired"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, request_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        verify_code(client, "incorrect")

    assert verify_code(client, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(client, request_code):
    first_code = request_code()
    request_code()

    assert verify_code(client, first_code).status_code == 401


def test_database_holds_neither_code_nor_address(services, request_code):
    code = request_code()

    with services.engine.connect() as connection:
        row = connection.execute(text("SELECT * FROM sign_in_codes")).one()

    assert {code, EMAIL}.isdisjoint(row)


def test_reply_is_the_same_for_known_and_unknown_emails(client, rider):
    known = client.post("/auth/code", json={"email": rider.email})
    unknown = client.post("/auth/code", json={"email": EMAIL})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_sixth_code_in_15_minutes_is_refused(client, request_code):
    for _ in range(5):
        request_code()

    response = client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


def test_one_address_is_limited_across_emails(client, settings):
    settings.rate_limits.sign_in_requests_per_address_per_hour = 1
    client.post("/auth/code", json={"email": "first@example.com"})

    assert client.post("/auth/code", json={"email": "second@example.com"}).status_code == 429


def test_email_with_a_line_break_is_refused(client):
    response = client.post("/auth/code", json={"email": "a@example.com\nBcc: b@example.com"})

    assert response.status_code == 422
