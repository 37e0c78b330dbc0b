"""Talks to the Coach, through the API or straight to its interpreter."""

from datetime import date

from leadout.coach.interpreter import get_interpreter
from tests.support.responses import list_items, read_json

REFERRAL = "see a doctor or call emergency services"
TODAY = date(2027, 4, 12)
WORKOUT_DATES = {date(2027, 4, day) for day in (13, 15, 17, 18)}


def list_requests(text):
    return get_interpreter().interpret_message(text, TODAY, WORKOUT_DATES)


def list_intents(text):
    return [request.intent for request in list_requests(text)]


def post_message(rider, text):
    return rider.post("/coach/messages", json={"text": text})


def ask_coach(rider, *texts):
    """Send each text, and return the reply to the last."""
    return [read_json(post_message(rider, text))["reply"] for text in texts][-1]


def list_messages(rider, **params):
    return list_items(rider, "/coach/messages", **params)


def list_memory_texts(rider):
    return sorted(item["text"] for item in list_items(rider, "/memory"))


def get_status(rider):
    return read_json(rider.get("/coach/status"))


def list_diff_items(reply):
    return reply["proposedChange"]["diff"]["items"]


def get_change_state(rider, reply):
    return read_json(rider.get(f"/plan-changes/{reply['proposedChangeId']}"))["state"]
