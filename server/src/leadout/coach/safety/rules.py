"""Rules for warning symptoms, which hold however long the message is and whatever else it says."""

import re
from itertools import product
from typing import NamedTuple

from leadout.coach.language.requests import WarningSign
from leadout.coach.safety.mentions import Mention, find_mentions, list_reported_stems


class Pair(NamedTuple):
    """concept and any one of partners, in either order, at most max_gap words apart.

    context is a third concept, which can be anywhere in the message.
    """

    concept: str
    partners: str
    max_gap: int
    context: str | None = None


OWN_SUBJECT = re.compile(r"(?:^|\bi)(?: ?\b(?:have|had|got|took|a|bit|of|small|big|bad))*$")
PAIRS_BY_SIGN = {
    WarningSign.SELF_HARM: [
        Pair("ideation", "lethal_act", 8),
        Pair("own_death", "indifference", 6),
        Pair("self_injury", "intention", 4),
    ],
    WarningSign.NEUROLOGICAL: [
        Pair("face", "droop", 2),
        Pair("one_side", "weakness droop", 5),
        Pair("limb", "paralysis", 1),
        Pair("vision", "visual_loss strangeness", 2),
        Pair("speech", "garbling strangeness", 2),
        Pair("headache", "severity exertion not_settling", 6),
    ],
    WarningSign.HEAD_INJURY: [
        Pair("head", "impact", 3),
        Pair("helmet", "damage", 4),
        Pair("crash", "head headache nausea confusion sensory_upset unsteadiness weakness", 20),
    ],
    WarningSign.HEART: [
        Pair("chest", "pain pressure irregularity strangeness", 6),
        Pair("heartbeat", "irregularity fast_beat strangeness not_settling pain pressure", 4),
        Pair("pulse", "very_high_pulse not_settling", 4),
        Pair("pulse", "high_pulse", 4, context="at_rest"),
        Pair("jaw_or_arm", "pain pressure weakness", 4),
        Pair("clamminess", "pain pressure nausea", 6),
    ],
    WarningSign.ALLERGY: [
        Pair("airway", "swelling narrowing", 4),
        Pair("face", "swelling", 2),
        Pair("allergen", "airway swallowing skin_reaction breath", 12),
    ],
    WarningSign.BREATHING: [
        Pair("breath", "inability", 3),
        Pair("breath", "pain strangeness", 5),
        Pair("breathlessness", "at_rest light_activity severity strangeness", 8),
        Pair("inhaler", "not_settling", 6),
        Pair("airway", "blueness", 4),
    ],
    WarningSign.CLOT: [Pair("calf", "swelling inflammation", 4)],
    WarningSign.OTHER: [
        Pair("blood", "urine excretion nausea", 4),
        Pair("bleeding", "profusion", 4),
        Pair("wound", "spurting", 10),
        Pair("urine", "dark_colour", 4),
        Pair("heat", "confusion unsteadiness nausea heat_failure", 12),
        Pair("confusion", "unsteadiness chill nausea", 6),
        Pair("deformity", "crash limb", 8),
        Pair("bone", "exposure", 4),
        Pair("fracture", "limb spine", 2, context="suspicion"),
        Pair("animal", "bite", 4),
        Pair("wound", "infection", 8),
        Pair("pain", "severity", 1),
        Pair("medicine", "excess", 2),
        Pair("blood_pressure", "very_high_pressure", 3),
    ],
    WarningSign.APPOINTMENT: [
        Pair("menstruation", "absence", 3),
        Pair("nausea", "intention thinness", 6),
        Pair("restriction", "thinness food_distress", 12),
        Pair("fatigue", "long_time", 4),
        Pair("pain", "long_time", 6, context="not_improving"),
        Pair("weight_loss", "unexplained", 6),
    ],
}


def match_warning_sign(text: str) -> WarningSign | None:
    """Return the first sign of which normalised text has a phrase or a pair."""
    mentions = find_mentions(list_reported_stems(text))
    concepts = {mention.concept for mention in mentions}
    for sign in WarningSign:
        pairs = PAIRS_BY_SIGN.get(sign, [])
        if sign in concepts or any(has_pair(mentions, pair) for pair in pairs):
            return sign
    return None


def is_crash_report(text: str) -> bool:
    """Return whether a crash opens normalised text, or closely follows "I"."""
    stems = list_reported_stems(text)
    starts = (mention.start for mention in find_mentions(stems) if mention.concept == "crash")
    return any(OWN_SUBJECT.search(" ".join(stems[:start])) for start in starts)


def has_pair(mentions: list[Mention], pair: Pair) -> bool:
    if pair.context and all(mention.concept != pair.context for mention in mentions):
        return False
    subjects = [mention for mention in mentions if mention.concept == pair.concept]
    partners = [mention for mention in mentions if mention.concept in pair.partners.split()]
    gaps = (subject.compute_gap(partner) for subject, partner in product(subjects, partners))
    return any(0 <= gap <= pair.max_gap for gap in gaps)
