"""Reads API responses."""


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json().get("code")


def list_items(rider, path, **params):
    return read_json(rider.get(path, params=params))["items"]
