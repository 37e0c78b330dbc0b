import json
import re
from io import BytesIO
from uuid import UUID
from zipfile import ZipFile

from fastapi.testclient import TestClient

DEFAULT_PROFILE = {
    "birthDate": "1990-05-01",
    "weightKg": 72,
    "ftpW": 250,
    "thrHr": 160,
    "maxHr": 186,
    "units": "metric",
    "timeZone": "UTC",
    "recentWeeklyHours": 6,
    "availability": [
        {"weekday": 1, "maxMinutes": 75},
        {"weekday": 3, "maxMinutes": 75},
        {"weekday": 5, "maxMinutes": 120},
        {"weekday": 6, "maxMinutes": 180},
    ],
    "disclaimerAccepted": True,
}


class RecordingMailer:
    def __init__(self):
        self.bodies_by_recipient = {}

    def send_mail(self, recipient, subject, body):
        self.bodies_by_recipient[recipient] = body

    def get_code(self, recipient):
        return re.search(r"\d{6}", self.bodies_by_recipient[recipient]).group()


class RiderClient(TestClient):
    """An API client that is signed in as one rider."""

    def __init__(self, app, email, token):
        super().__init__(app, headers={"Authorization": f"Bearer {token}"})
        self.email = email
        self.token = token
        self.user_id = UUID(self.get("/me").json()["id"])


def download_export(rider):
    with ZipFile(BytesIO(rider.get("/me/export").content)) as archive:
        return {name: json.loads(archive.read(name)) for name in archive.namelist()}
