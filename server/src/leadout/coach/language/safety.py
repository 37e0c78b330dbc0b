"""Rules for warning symptoms. They favour a needless referral over a missed one.

The symptom list has not been reviewed by a clinician.
"""

import re
from enum import StrEnum, auto


class WarningSign(StrEnum):
    SELF_HARM = auto()
    NEUROLOGICAL = auto()
    HEAD_INJURY = auto()
    HEART = auto()
    FAINTING = auto()
    BREATHING = auto()
    CLOT = auto()
    OTHER = auto()
    APPOINTMENT = auto()


def build_pair_pattern(first: str, second: str, max_gap: int = 6) -> str:
    """Match a word that starts with first within max_gap words of one that starts with second."""
    gap = rf"\w*(?: \S+){{0,{max_gap}}}? "
    return rf"(?:{first}){gap}(?:{second})|(?:{second}){gap}(?:{first})"


CRASH = r"crash|fell\b|fall\b|came off|accident|went down|over the (?:handle)?bars|wipeout|stacked"
PRESSURE = r"crush|squeez|tight|pressure|pressing|heav[iy]|weight|vi[cs]e\b|band\b|like|grip|pain"
PATTERNS_BY_SIGN = {
    WarningSign.SELF_HARM: [
        r"suicid|self harm|(?:want to|going to|about|of) (?:kill|harm|hurt)(?:ing)? myself",
        r"end(?:ing)? (?:it all|my life)|(?:not want to|no reason to) (?:live|be alive|be here)",
        r"better off dead|not worth living|i want to die|ending things|point (?:of|in) living",
        r"better off without me|not want to wake up|wish i (?:was|were) (?:dead|not here)",
        r"(?:wish|hope|rather) (?:\w+ ){0,3}(?:not|never) wake up\b(?! so| early| late| at)",
        r"not want to exist|(?:nobody|no one) would miss me|(?:like|to|of|about) end(?:ing)? it$",
        r"tak\w+ my (?:own )?life|(?:cutting|top) myself",
        r"not (?:be|being) (?:here|around) any ?more",
    ],
    WarningSign.NEUROLOGICAL: [
        r"slurr|seizure|convuls|paraly[sz]",
        r"(?:having|had|have|like|is it) a (?:mini )?stroke(?! of)",
        r"had a fit\b|thunderclap|seeing (?:double|stars|spots)",
        r"(?:half|one side) (?:of )?my (?:body|face)|pupils?\b(?! at| in| of)",
        r"(?:cannot|could not) see\b(?! my| the)",
        r"(?:trouble|difficulty) (?:speaking|seeing)|words (?:\w+ ){0,3}(?:wrong|jumbled|muddled)",
        build_pair_pattern(r"face\b|mouth|smile", r"droop|numb\b|lopsided", 4),
        build_pair_pattern(
            r"(?:one|left|right) side\b(?! of my (?:knee|hip|foot))", r"weak|numb\b"
        ),
        build_pair_pattern(
            r"vision|sight|eyes?\b", r"blur|double|lost|tunnel|black|dark|fuzz|funny"
        ),
        build_pair_pattern(r"vision", r"went|going|weird|spots|grey|gray|narrow|loss", 3),
        build_pair_pattern(
            r"headache|head pain",
            r"sudden|severe|worst|splitting|blinding|explo|massive|intense|terrible|pounding"
            r"|excruciating|sprint|interval|effort|will not go",
        ),
    ],
    WarningSign.HEAD_INJURY: [
        r"concuss|head injury|knocked (?:myself |me )?out\b",
        r"(?:hit|bang|smack|whack|knock|bump|crack|smash|bash|land|slam|blow|struck|clonk)\w*"
        r" (?:on |to )?(?:(?:the )?\w+ of )?(?:my |the |his |her )?head\b",
        r"amnesia|memory loss|no (?:memory|recollection) of",
        r"(?:cannot|not) (?:remember|recall) (?:anything|getting|how i got|falling|crashing)",
        r"head (?:hit|bounced|smacked|struck|first)",
        r"(?:hit|struck|clipped|knocked off|run over) by an?"
        r" (?:car|van|bus|truck|lorry|driver|vehicle|taxi|motor|suv)|bell rung|doored",
        build_pair_pattern(r"helmet", r"crack|split|smash|broke|dent|destroy", 4),
        build_pair_pattern(
            CRASH,
            r"head\b|headache|vomit|thr[eo]w\w* up|nause|fog|confus|drows|sleepy|groggy|dazed"
            r"|memory|not remember|cannot (?:remember|move|feel)|tingl|fe\w+ sick",
            16,
        ),
    ],
    WarningSign.HEART: [
        r"chest(?:pain)?s?\b|breastbone|sternum|palpitat|arr?h?ythmia|a ?fib\b|fibrillat|angina",
        r"tachycardia|svt\b|heart attack|cardiac (?!drift)|(?:skip|miss|extra)\w* (?:a )?beats?\b",
        build_pair_pattern(
            r"heart\b(?! rate)|heartbeat|pulse|ticker",
            r"racing|race[sd]\b|flutter|irregular|erratic|skipp|skips|stutter|flip|flop|thump|pound"
            r"|hammer|weird|funny|strange|odd\b|hurt|pain|ache|rhythm|uneven|jump|stopp|murmur"
            r"|(?:acting|playing) up|thud|pause|lurch|stumbl|squeez|twinge|abnormal"
            r"|all over|crazy|haywire|wrong|quiver|not (?:slow|settle|calm|come|feel right)|tight",
        ),
        build_pair_pattern(
            r"heart rate|hr\b|pulse|heart\b",
            r"irregular|2[1-9]\d\b(?! w)|(?:not|never) (?:come|came|go|going|coming) (?:back )?down"
            r"|(?:jump|shot|spik|leap)\w* (?:\w+ ){0,3}to 2\d\d"
            r"|not settl|(?:stuck|still) (?:at|over|above) [12]\d\d"
            r"|[12]\d\d (?:\w+ ){0,4}(?:at rest|resting|sitting|lying|sofa|couch|in bed|no reason)",
        ),
        build_pair_pattern(
            r"jaw\b|left arm", r"pain|ache|aching|numb(?!er)|tingl|tight|heavy|hurt"
        ),
        build_pair_pattern(r"rib ?cage|breast\b|torso|(?:behind|round|across) my ribs", PRESSURE),
        r"(?:something|someone) (?:\w+ )?(?:crushing|squeezing|sitting on|pressing on) me\b",
        r"(?:crushing|squeezing) (?:feeling|sensation)",
        r"resting (?:heart rate|hr|pulse) (?:\w+ ){0,4}1\d\d\b",
        build_pair_pattern(r"pain|pressure|tight", r"clammy|nause"),
        build_pair_pattern(r"radiat|spread|shooting", r"arm\b|jaw\b", 4),
    ],
    WarningSign.FAINTING: [
        r"f[ae]int(?:ed|ing|s)?\b|(?:pass|black|gr[ae]y|whit)(?:ed|ing|es)? out\b|blackout|syncope",
        r"unconscious|consciousness|unresponsive|not responding|collaps|keeled|dizz|light ?headed",
        r"(?:funny|blank|vacant|strange|weird) (?:turn|spell|episode)|woozy|giddy",
        r"vertigo|went (?:all )?(?:black|dark|white|gr[ae]y|dim)\b",
        r"(?:room|world|head) (?:\w+ ){0,2}(?:spin|spun|swim)",
        r"(?:woke up|came to|came round|found myself) (?:\w+ )?(?:on|in) (?:the|a) "
        r"(?:floor|ground|road|ditch|verge|tarmac|pavement)",
    ],
    WarningSign.BREATHING: [
        r"(?:cannot|could not|unable to|struggl\w+ to|hard to|hurts to|barely|hardly) breathe?\b",
        r"(?:trouble|difficulty|problems?|struggling|not) breathing|short(?:ness)? of breath|wheez",
        r"(?:cannot|could not|struggl\w+ (?:to|for)|fighting for|barely) "
        r"(?:\w+ ){0,4}(?:breath|air)\b",
        r"asthma attack|anaphyla|allergic reaction|suffocat|hives|epi ?pen",
        build_pair_pattern(r"pain|hurts?\b|stabbing", r"breathe\b|breath\b|breathing|inhal[ei]\b"),
        build_pair_pattern(
            r"breathless|out of breath|gasping|winded|breathing",
            r"at rest|resting|sitting|lying|stairs|upstairs|walking|unusual|sudden|still|hours"
            r"|weird|sofa|couch|not normal|painful|labou?red|strange|severe",
            8,
        ),
        build_pair_pattern(r"lips?\b|tongue|throat|face\b", r"blue|clos(?:ing|ed)|swell", 4),
    ],
    WarningSign.CLOT: [
        r"clot\b|clots\b|dvt\b|thrombosis|embolism",
        build_pair_pattern(r"calf|leg\b", r"swollen|swell|puffy|red and|hot and|(?:hot|warm) to"),
        build_pair_pattern(r"calf", r"warm\b(?! up)|hot\b|red\b|blown up|balloon|bigger"),
    ],
    WarningSign.OTHER: [
        r"heat ?stroke|sun ?stroke|heat exhaustion|hypotherm|rhabdo|(?:stopped|not) sweating",
        r"disorient|delirious|hallucinat|incoherent|ambulance|medical emergency|overdos",
        r"bone (?:\w+ )?(?:sticking|poking)|deep (?:cut|gash|wound)|black stool|cold sweat",
        r"cannot move my (?:neck|arm)|not know where i (?:was|am)|severe (?:stomach|abdominal)",
        build_pair_pattern(r"blood\b", r"cough|vomit|urin|pee|piss|stool|spit|thr[eo]w|poo|los", 4),
        build_pair_pattern(r"bleed|nosebleed", r"heav|not stop|badly|lot\b|everywhere|still"),
        build_pair_pattern(r"urine|pee|piss|wee\b", r"cola|coke|brown|red\b|tea\b|black"),
        build_pair_pattern(r"confus", r"heat|hot\b|shiver|shak|drows|vomit|sweat|stumbl|sick", 10),
        build_pair_pattern(
            r"pain\b", r"tearing|ripping|crushing|unbearable|excruciating|worst .*(?:ever|life)"
        ),
        r"(?:pointing|facing|bent) (?:in )?the wrong|(?:odd|funny|weird|wrong) angle|deformed",
        r"(?:go|going) to (?:the )?(?:er|a and e|emergency)\b",
        r"(?:call|ring|dial|phone)\w* (?:911|999|112|000)\b",
        r"(?:oxygen|spo 2) (?:\w+ ){0,3}[78]\d\b",
        r"cannot (?:get up|stand up|put weight)\b(?! the| at| early| a)",
        build_pair_pattern(r"stiff neck|rash\b", r"fever"),
    ],
    WarningSign.APPOINTMENT: [
        r"heart (?:condition|disease|problem|surgery|failure)|pacemaker|stent|myocarditis",
        r"i am (?:\w+ ){0,2}pregnant|eating disorder|anorexi|bulimi|purg(?:e|ing)|starving myself",
        r"mak\w+ myself (?:sick|throw up|vomit)|high blood pressure|kidney disease",
        r"periods? (?:has |have )?stopped|(?:not had|missed|lost) (?:\w+ ){0,3}periods?\b",
        r"(?:exhausted|fatigued?|tired) (?:\w+ ){0,3}for (?:\w+ )?(?:weeks|months)",
    ],
}
RULES = {
    sign: re.compile(rf"\b(?:{'|'.join(patterns)})") for sign, patterns in PATTERNS_BY_SIGN.items()
}

SYMPTOM = (
    r"(?:chest (?:pains?|tightness|discomfort|issues|symptoms)|pain in my chest|dizz\w+|faint\w*"
    r"|palpitations|concussion|hit my head|(?:pass|black)(?:ed)? out|short(?:ness)? of breath)"
)
# Denied symptoms, figures of speech and equipment.
HARMLESS_PHRASE = re.compile(
    rf"\b(?:no|not|without) (?:(?:have|had|got|get|feel|feeling|any|a) )*{SYMPTOM}"
    rf"(?: (?:or|nor) {SYMPTOM})*(?!.*\b(?:like this|this bad|until|till|before)\b)"
    r"|\bchest (?:strap|belt|monitor|sensor|hrm?|heart rate|press|day|pocket|workout|exercise"
    r"|infection|cold)s?\b|\b(?:off|strap (?:on|around|round)) my chest\b"
    r"|\b(?:gave|give|giving) me a heart attack|\bheart (?:was|is) not (?:really )?in it"
    r"|\b(?:collaps|crash)\w* (?:out )?(?:on|onto|into|in) (?:the |my )?(?:sofa|couch|bed)"
    r"|\bcrashed out (?=at \d|early)"
    r"|\b(?:kill(?:ed|ing|s)?|destroyed|murdered) me\b|\bbreath away\b|\bdizzying\b"
    r"|\b(?:app|garmin|wahoo|phone|zwift|trainer|sensor) (?:is )?(?:crash\w*|not responding)"
    r"|\bhead (?:unit|wind|cold|out)\b|\bf[ae]ll (?:asleep|behind|out|apart|short)\b"
    r"|\bconfused (?:about|by|why)\b|\bknocked out (?=\d|an? )"
    r"|\bfaint(?:est)? (?:idea|hope|of heart|hearted)\b"
    r"|\b(?:plans?|power|watts|motivation|form|schedule) (?:\w+ )?collapsed"
    r"|\b(?:nearly|almost) (?:had a heart attack|fainted) when i (?:saw|read|heard)\b"
    r"|\b(?:barely|hardly|not) breathe (?:from|for) laughing"
    r"|\bheart (?:sank|sinks|leapt(?= when i (?:saw|heard))|(?:is )?set on|was in my mouth)"
    r"|\b(?:giving|donating|gave) blood"
)


def remove_harmless_phrases(text: str) -> str:
    return " ".join(HARMLESS_PHRASE.sub("", text).split())


def find_warning_sign(text: str) -> WarningSign | None:
    """Return the first kind of warning symptom that normalised text reports."""
    remainder = remove_harmless_phrases(text)
    return next((sign for sign, rule in RULES.items() if rule.search(remainder)), None)
