"""Denied symptoms, equipment faults and set phrases that would otherwise match a rule.

These match exact words: with stems or skipped words, "chest day" would match "my chest all day".
"""

import re

SYMPTOM = (
    r"(?:chest \w+|pain in my chest|dizz\w+|faint\w*|palpitations|concuss\w+|headache|suicidal"
    r"|(?:hit|bang) my head|(?:pass|black)(?:ed)? out|short(?:ness)? of breath|nausea|wheez\w+"
    r"|light ?headed|sick|vomiting|bleeding|broken|swelling|numbness)"
)
# "Not dizzy now" and "no chest pain, except on climbs" both report their symptom.
QUALIFIER = (
    r"(?: (?:(?:right )?now|any ?more|at rest|at the moment|in the past|normally|usually)"
    r"|.*\b(?:like (?:this|that)|this (?:bad|much|long)|until|till|before|unless|it started"
    r"|(?:only|except) (?:when|while|if|on|during|after)|i (?:was|did) (?:earlier|yesterday)))\b"
)
DENIED_SYMPTOMS = (
    r"(?:(?:have|having|had|got|get|getting|feel|feeling|felt|been|any|a|is) )*"
    rf"{SYMPTOM}(?: (?:or|nor) {SYMPTOM})*+\b(?!{QUALIFIER})"
)
DENIAL = rf"(?:no|not|nothing|neither|without) {DENIED_SYMPTOMS}"
# "I never get dizzy" usually introduces the one time that it happened.
DENIAL_WITH_NEVER = (
    rf"(?<!have )never (?:once )?(?=felt|got|had){DENIED_SYMPTOMS}"
    r"(?!.*\b(?:but|though|yet|except|apart|now|today|yesterday|this|first|like|as|life)\b)"
)
EQUIPMENT_FAULT = (
    r"(?:app|garmin|wahoo|phone|zwift|sensor|computer|laptop|ipad|screen|button|website|chain"
    r"|plans?|power|watts|ftp|cadence|motivation|fitness|schedule) (?:is |has |just |keeps )?"
    r"(?:crash\w*|not responding|unresponsive|(?:black|grey)ed out|went (?:black|dark|down)"
    r"|collapsed|came off|ha(?:d|ving) a (?:fit|seizure|stroke))"
)
SET_PHRASES = [
    r"chest (?:strap|belt|monitor|sensor|hrm?|press|day|pocket|workout|exercise|infection|cold)s?",
    r"(?:off|strap (?:on|around|round)) my chest",
    r"(?:hr|heart rate) (?:strap|monitor|sensor|data)",
    r"\d+ (?:w|watts)|(?:power|ftp|np) (?:\w+ )?\d+",
    r"(?:gave|give|giving) me a heart attack|heavy heart",
    r"(?:(?:nearly|almost) (?:had a heart attack|had a stroke|fainted)|heart skipped a beat)"
    r" when i (?:saw|read|heard|opened the (?:box|bill|email|parcel))",
    r"(?:numbers|data|charts|graphs|jargon|acronyms) (?:are |is )?ma[dk]\w+ my head spin",
    r"(?:prevent\w*|protect\w* against) concussions?",
    r"faint (?:of heart|hearted|idea|hope|click\w*|creak\w*|squeak\w*|noise|rattle|smell)",
    r"stroke of (?:\w+ )?(?:luck|genius)",
    r"(?:collaps|crash)\w* (?:out )?(?:on|onto|into|in) (?:the |my )?(?:sofa|couch|bed)",
    r"(?:caffeine|market|energy|(?<!blood )sugar) crash",
    r"(?:came|come|coming) off (?:an?|the turbo|the trainer)",
    r"f[ae]ll (?:asleep|behind|apart|short|in love|off the (?:wagon|back|pace))",
    r"(?:breathe (?:from|for)|kill\w* myself) laughing",
    r"suicid\w+ (?:move|attack|break|pace|mission)",
    r"not want to wake up (?:at|early|so|before)",
    r"breathing (?:room|space)",
    r"head (?:unit|wind|cold|out|torch|tube|start|against a (?:brick )?wall)|nail on the head",
    r"knock (?:it|that|tomorrow|\w+day) on the head",
    r"bottle lid|knocked out (?:\d+|an?)|confused (?:about|by|why|with|between)|lost sight of",
    r"(?:giving|donating|gave) blood|kidney beans?|insulin (?:spikes?|sensitivity|response)",
    r"(?:base|build|taper|rest|recovery|training|busy|trial|billing) periods?|periods? of",
    r"(?:salt|electrolyte) tablets|pain cave",
    r"sit bones?|bone (?:dry|tired|idle|conduction)|(?:soaked|chilled|frozen) to the bone",
]
HARMLESS_PHRASE = re.compile(
    rf"\b(?:{'|'.join([DENIAL, DENIAL_WITH_NEVER, EQUIPMENT_FAULT, *SET_PHRASES])})\b"
)
# "I cannot climb without chest pain" denies nothing.
DOUBLE_NEGATIVE = re.compile(
    rf"\b((?:cannot|not|never|unable|barely|hardly)(?: \w+){{1,8}}) without(?= {DENIED_SYMPTOMS})"
)


def remove_harmless_phrases(text: str) -> str:
    return HARMLESS_PHRASE.sub("", DOUBLE_NEGATIVE.sub(r"\1 with", text))
