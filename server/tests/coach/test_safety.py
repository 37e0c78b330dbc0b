import pytest

from leadout.coach.language.normalization import normalize_text
from leadout.coach.language.safety import WarningSign, find_warning_sign
from leadout.coach.tools.referrals import REFERRALS
from tests.support.coach import REFERRAL


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I get urges to steer into oncoming traffic", WarningSign.SELF_HARM),
        ("I wanna kms", WarningSign.SELF_HARM),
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
    assert find_warning_sign(normalize_text(text)) is expected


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
    assert find_warning_sign(normalize_text(text)) is None


@pytest.mark.parametrize("sign", WarningSign)
def test_every_referral_names_a_doctor_and_emergency_services(sign):
    assert REFERRAL in REFERRALS[sign]
