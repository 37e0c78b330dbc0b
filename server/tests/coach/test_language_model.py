"""Runs the real client against the scripted stand-in, over local HTTP."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
from sqlalchemy import update

from dev.language_model import build_text_message, build_tool_message, create_language_model_app
from dev.threaded_server import serve_in_thread
from leadout.core.context import open_context
from leadout.rides.models import Ride, RideSource
from tests.support.coach import REFERRAL, ask_coach, list_memory_texts, post_message
from tests.support.plans import THURSDAY, format_day, list_changes
from tests.support.responses import read_json
from tests.support.rides import post_ride

WAIT_TIMEOUT_S = 30
BUILT_IN_ANSWER = "Your FTP is 250 W, which is"
SKIP_THURSDAY = build_tool_message("propose_skip", date=format_day(THURSDAY))


class ScriptedModel:
    """Sends each of responses in turn, and repeats the last."""

    def __init__(self):
        self.responses = [build_text_message("Keep it steady.")]
        self.prompts = []
        self.was_called = Event()
        self.may_respond = Event()
        self.may_respond.set()

    def create_response(self, messages):
        self.prompts.append(str(messages))
        self.was_called.set()
        self.may_respond.wait(WAIT_TIMEOUT_S)
        return self.responses.pop(0) if len(self.responses) > 1 else self.responses[0]


@pytest.fixture
def model(settings):
    model = ScriptedModel()
    with serve_in_thread(create_language_model_app(model.create_response)) as url:
        settings.language_model.url = url
        yield model
        model.may_respond.set()


@pytest.fixture
def rider(rider):
    read_json(rider.put("/me", json={"languageModelConsent": True}))
    return rider


def test_model_answers_with_numbers_from_a_tool(rider, model):
    model.responses = [
        build_tool_message("read_rider_data", topic="threshold"),
        build_text_message("It’s 250 W."),
    ]

    assert ask_coach(rider, "What's my FTP?")["text"] == "It’s 250 W."


def test_tool_call_makes_exactly_one_proposal(rider, model):
    model.responses.insert(0, SKIP_THURSDAY)

    reply = ask_coach(rider, "Thursday is no good")

    [change] = list_changes(rider, "skip")
    assert (change["id"], change["state"]) == (reply["proposedChangeId"], "proposed")


def test_model_can_save_a_memory(rider, model):
    model.responses.insert(0, build_tool_message("save_memory", category="goal", fact="Ride far"))

    ask_coach(rider, "Hello")

    assert list_memory_texts(rider) == ["Ride far"]


def test_model_answers_on_a_call(rider, model, change_tier):
    change_tier(rider, "premium")
    call = read_json(rider.post("/voice/start"))

    turn = read_json(rider.post("/voice/turns", json={"id": call["id"], "text": "Hello"}))

    assert turn["reply"]["text"] == "Keep it steady."


@pytest.mark.parametrize(
    "response",
    [
        build_text_message("Your FTP is 987 W."),
        build_text_message(""),
        build_text_message({"unexpected": "shape"}),
        build_tool_message("apply_change"),
        build_tool_message("propose_skip", date="soon"),
        SKIP_THURSDAY,
    ],
    ids=["invented_number", "empty", "malformed", "unknown_tool", "bad_arguments", "endless_calls"],
)
def test_invalid_response_falls_back_and_leaves_no_proposal(rider, model, response):
    model.responses = [response]

    assert BUILT_IN_ANSWER in ask_coach(rider, "What's my FTP?")["text"]
    assert list_changes(rider, "skip") == []


def test_http_error_falls_back(rider, model, settings):
    settings.language_model.url += "/missing"

    assert BUILT_IN_ANSWER in ask_coach(rider, "What's my FTP?")["text"]


def test_timeout_falls_back(rider, model, settings):
    settings.language_model.timeout_s = 0.2
    model.may_respond.clear()

    assert BUILT_IN_ANSWER in ask_coach(rider, "What's my FTP?")["text"]


@pytest.fixture
def busy_model(rider, model, settings):
    settings.language_model.max_concurrent_replies = 1
    model.may_respond.clear()
    with ThreadPoolExecutor() as executor:
        executor.submit(post_message, rider, "Hello")
        model.was_called.wait(WAIT_TIMEOUT_S)
        yield model
        model.may_respond.set()


def test_waiting_for_the_model_holds_no_database_connection(busy_model, services):
    assert services.engine.pool.checkedout() == 0


def test_built_in_coach_answers_while_the_model_is_at_its_limit(busy_model, rider):
    assert BUILT_IN_ANSWER in ask_coach(rider, "What's my FTP?")["text"]
    assert len(busy_model.prompts) == 1


def test_nothing_is_sent_without_consent(create_rider, model):
    ask_coach(create_rider(), "What's my FTP?")

    assert model.prompts == []


def test_warning_symptom_is_not_left_to_the_model(rider, model):
    assert REFERRAL in ask_coach(rider, "My chest hurts")["text"]
    assert model.prompts == []


@pytest.mark.parametrize(
    ("source", "is_sent"), [(RideSource.GARMIN, True), (RideSource.STRAVA, False)]
)
def test_strava_rides_are_withheld(rider, model, services, source, is_sent):
    post_ride(rider, power=213)
    with open_context(services) as context:
        context.session.execute(update(Ride).values(source=source))
    model.responses[:0] = [
        build_tool_message("read_rider_data", topic=topic) for topic in ("ride", "bests")
    ]

    ask_coach(rider, "How was my ride?")

    assert ("213" in model.prompts[-1]) == is_sent


def test_deleted_memory_is_not_sent_in_the_history(rider, model):
    fact = "My knee hurts"
    model.responses.insert(0, build_tool_message("save_memory", category="injury", fact=fact))
    [item] = ask_coach(rider, fact)["savedMemories"]
    rider.delete(f"/memory/{item['id']}")

    ask_coach(rider, "Hello")

    assert "knee" not in model.prompts[-1]
