import jwt


def get_status(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code


def test_request_without_a_token_is_refused(client):
    response = client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


def test_token_with_another_signature_is_refused(client, rider):
    claims = jwt.decode(rider.token, options={"verify_signature": False})

    assert get_status(client, jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"), "HS256")) == 401


def test_token_expires_after_90_days(client, clock, rider):
    clock.advance_time(days=90)

    assert get_status(client, rider.token) == 401


def test_renewed_token_outlives_the_first(client, clock, rider):
    clock.advance_time(days=80)
    token = rider.post("/auth/refresh").json()["accessToken"]
    clock.advance_time(days=80)

    assert get_status(client, token) == 200


def test_sign_out_revokes_renewed_tokens_too(client, rider):
    token = rider.post("/auth/refresh").json()["accessToken"]

    rider.post("/auth/sign-out")

    assert (get_status(client, rider.token), get_status(client, token)) == (401, 401)


def test_sign_out_leaves_other_phones_signed_in(rider, sign_in):
    second_client = sign_in(rider.email)

    rider.post("/auth/sign-out")

    assert second_client.get("/me").status_code == 200
