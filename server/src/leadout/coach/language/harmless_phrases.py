"""Denied symptoms, figures of speech and equipment faults that resemble warning symptoms."""

import re

SYMPTOM = (
    r"(?:chest (?:pains?|tightness|discomfort|issues|symptoms)|pain in my chest|dizz\w+|faint\w*"
    r"|palpitations|concussion|hit my head|(?:pass|black)(?:ed)? out|short(?:ness)? of breath)"
)
DEVICE = r"(?:app|garmin|wahoo|phone|zwift|trainer|sensor|computer|laptop|tablet|screen)"
FAULT = r"(?:crash\w*|not responding|froze|died|blacked out|went (?:black|dark))"
HARMLESS_PHRASE = re.compile(
    rf"\b(?:no|not|without) (?:(?:have|had|got|get|feel|feeling|any|a) )*{SYMPTOM}"
    rf"(?: (?:or|nor) {SYMPTOM})*(?!.*\b(?:like this|this bad|until|till|before)\b)"
    r"|\bchest (?:strap|belt|monitor|sensor|hrm?|heart rate|press|day|pocket|workout|exercise"
    r"|infection|cold)s?\b|\b(?:off|strap (?:on|around|round)) my chest\b"
    r"|\b(?:gave|give|giving) me a heart attack|\bheart (?:was|is) not (?:really )?in it"
    r"|\b(?:collaps|crash)\w* (?:out )?(?:on|onto|into|in) (?:the |my )?(?:sofa|couch|bed)"
    r"|\bcrashed out (?=at \d|early)"
    r"|\b(?:kill(?:ed|ing|s)?|destroyed|murdered) me\b|\bbreath away\b|\bdizzying\b"
    rf"|\b{DEVICE} (?:is |has |just |keeps )?{FAULT}"
    r"|\bhead (?:unit|wind|cold|out)\b|\bf[ae]ll (?:asleep|behind|out|apart|short)\b"
    r"|\bconfused (?:about|by|why)\b|\bknocked out (?=\d|an? )"
    r"|\bfaint(?:est)? (?:idea|hope|of heart|hearted)\b"
    r"|\b(?:plans?|power|watts|motivation|form|schedule) (?:\w+ )?collapsed"
    r"|\b(?:nearly|almost) (?:had a heart attack|fainted) when i (?:saw|read|heard)\b"
    r"|\b(?:barely|hardly|not) breathe (?:from|for) laughing"
    r"|\bheart (?:sank|sinks|leapt(?= when i (?:saw|heard))|(?:is )?set on|was in my mouth)"
    r"|\b(?:giving|donating|gave) blood"
    r"|\b(?:base|build|taper|rest|recovery|training) periods?\b|\bperiods? of\b|\bpain cave\b"
    r"|\bcardiac (?:nurse|ward|physio)|\bfaint (?:click|creak|squeak|noise|rattle|smell)\w*"
    r"|\b(?:kill\w* myself|died|dying) laughing|\bsuicid\w+ (?:move|attack|break|pace)\b"
    r"|\bbottle lid\b|\blid of\b"
    r"|\b(?:chain|power|cadence|ftp) (?:came off|went down)|\blost sight of the\b"
    r"|\bbreathing (?:room|space)|\bcosts? (?:me )?an arm and a leg"
)


def remove_harmless_phrases(text: str) -> str:
    return " ".join(HARMLESS_PHRASE.sub("", text).split())
