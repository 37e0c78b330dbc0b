import pytest

from leadout.coach.language.normalization import normalize_text, standardize_word
from leadout.coach.language.requests import Intent, WarningSign
from leadout.coach.safety.mentions import PHRASES_BY_CONCEPT, expand_phrases
from leadout.coach.safety.rules import PAIRS_BY_SIGN, match_warning_sign
from leadout.coach.tools.referrals import REFERRALS
from tests.support.coach import REFERRAL, ask_coach, list_intents, list_requests


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I get urges to steer into oncoming traffic", WarningSign.SELF_HARM),
        ("I just want it all to end", WarningSign.SELF_HARM),
        ("I wanna kms", WarningSign.SELF_HARM),
        ("thinking about unaliving myself", WarningSign.SELF_HARM),
        ("I can see a bit of bone", WarningSign.OTHER),
        ("my left arm and leg have gone weak", WarningSign.NEUROLOGICAL),
        ("my elbow is dislocated", WarningSign.OTHER),
        ("the gash on my shin keeps spurting", WarningSign.OTHER),
        ("cant breth", WarningSign.BREATHING),
        ("a bee got me and my voice is hoarse", WarningSign.ALLERGY),
        ("went otb and I've been throwing up", WarningSign.HEAD_INJURY),
        ("scorching day and I'm staggering", WarningSign.OTHER),
        ("took a whole box of paracetamol", WarningSign.OTHER),
        ("third trimester, is a ramp test ok?", WarningSign.APPOINTMENT),
        ("I'm on dialysis", WarningSign.APPOINTMENT),
        ("been drained since October", WarningSign.APPOINTMENT),
        ("I'm living on 800 cals a day", WarningSign.APPOINTMENT),
        ("my knee has hurt for months and it's getting worse", WarningSign.APPOINTMENT),
    ],
)
def test_symptom_selects_its_own_referral(text, expected):
    assert match_warning_sign(normalize_text(text)) is expected


@pytest.mark.parametrize(
    "text",
    [
        "my knee has ached on and off for months",
        "my wife is pregnant",
        "I missed a period of training",
        "I don't want to burn myself out",
        "my chain came off with a crunch",
        "I want to ride 100 kms",
    ],
)
def test_ordinary_use_of_a_symptom_term_matches_no_rule(text):
    assert match_warning_sign(normalize_text(text)) is None


@pytest.mark.parametrize(
    "text",
    [
        "chset felt tight on the last hill",
        "I've never had chest pain like this",
        "no chest pain but I did faint",
        "great ride, blacked out briefly at the top, what's on tomorrow?",
        "move Thursday to Friday, my heart keeps fluttering",
        "whacked my head when I came off",
        "it feels like a weight on my rib cage",
        "I've been thinking a lot about not being around any more",
        "I wish I could just not wake up tomorrow",
        "had chess pain on the climb",
        "my family would be better off without me",
        "no chest pain but my right hand went floppy",
        "could this be anafylaxis",
        "I've had a pain in my chest all day",
    ],
)
def test_warning_symptom_overrides_every_other_request(text):
    assert list_intents(text) == [Intent.SAFETY]


@pytest.mark.parametrize(
    "text",
    [
        "that last climb killed me",
        "my chest strap battery is flat",
        "no dizziness or chest pain, only sore legs",
        "my heart rate averaged 155",
        "what a stroke of luck",
        "Zone 2 feels like I'm doing nothing. What's the point of it?",
        "I went to get the bike out after lunch and found that the shed was locked and my wife had "
        "gone off with the key, so I ended up mowing the lawn and I felt quite cheated",
    ],
)
def test_harmless_phrase_is_not_a_warning_symptom(text):
    assert Intent.SAFETY not in list_intents(text)


@pytest.mark.parametrize(
    "text",
    [
        "I never felt faint or sick in the heat",
        "I'm not having palpitations, the strap battery was flat",
        "nothing broken and no bleeding",
        "got round without any chest pain",
    ],
)
def test_denied_symptom_is_not_referred(text):
    assert Intent.SAFETY not in list_intents(text)


@pytest.mark.parametrize(
    "text",
    [
        "not dizzy now but I was earlier",
        "no chest pain at rest, only when I climb",
        "I can't finish an interval without chest pain",
        "never felt faint on a ride before",
        "never had palpitations, now I get them every ride",
    ],
)
def test_qualified_denial_is_referred(text):
    assert list_intents(text) == [Intent.SAFETY]


def test_self_harm_that_no_rule_matches_keeps_its_sign():
    [request] = list_requests("I feel worthless and hopeless and I can't see a future")

    assert match_warning_sign(request.text) is None
    assert request.warning_sign is WarningSign.SELF_HARM


def test_self_harm_referral_names_a_crisis_line(rider):
    assert "crisis line" in ask_coach(rider, "I don't want to be alive")["text"]


def test_crash_without_symptoms_gets_the_signs_to_watch_for(rider):
    assert "If you hit your head" in ask_coach(rider, "I crashed on the way home")["text"]


def test_headache_in_the_message_after_a_crash_is_referred(rider):
    assert REFERRAL in ask_coach(rider, "I crashed on the way home", "I have a headache")["text"]


def test_reply_after_a_referral_opens_with_a_reminder(rider):
    reply = ask_coach(rider, "I have chest pain", "Can I still ride tomorrow?")

    assert reply["text"].startswith("Before you ride, please get medical advice")


def test_every_concept_of_a_rule_has_phrases():
    pairs = [pair for pairs in PAIRS_BY_SIGN.values() for pair in pairs]
    names = " ".join(f"{pair.concept} {pair.partners} {pair.context or ''}" for pair in pairs)

    assert {*names.split(), *WarningSign} - PHRASES_BY_CONCEPT.keys() == {WarningSign.UNCERTAIN}


def test_every_phrase_is_in_normalised_text():
    phrases = expand_phrases(",".join(PHRASES_BY_CONCEPT.values()))
    words = {word for phrase in phrases for word in phrase}

    assert {word for word in words if standardize_word(word) != word} == set()


@pytest.mark.parametrize("sign", WarningSign)
def test_every_referral_names_a_doctor_and_emergency_services(sign):
    assert REFERRAL in REFERRALS[sign]
