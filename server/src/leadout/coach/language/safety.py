"""Rules for warning symptoms. They favour a needless referral over a missed one.

The symptom list has not been reviewed by a clinician.
"""

import re
from enum import StrEnum, auto

from leadout.coach.language import symptom_terms as terms
from leadout.coach.language.harmless_phrases import remove_harmless_phrases


class WarningSign(StrEnum):
    SELF_HARM = auto()
    NEUROLOGICAL = auto()
    HEAD_INJURY = auto()
    HEART = auto()
    FAINTING = auto()
    ALLERGY = auto()
    BREATHING = auto()
    CLOT = auto()
    OTHER = auto()
    APPOINTMENT = auto()


def build_pair_pattern(first: str, second: str, max_gap: int = 6) -> str:
    """Match a word that starts with first within max_gap words of one that starts with second."""
    gap = rf"\w*(?: \S+){{0,{max_gap}}}? "
    return rf"(?:{first}){gap}(?:{second})|(?:{second}){gap}(?:{first})"


PATTERNS_BY_SIGN = {
    WarningSign.SELF_HARM: [
        r"suicid|self harm|(?:want to|going to|about|of|like) (?:kill|harm|hurt)(?:ing)? myself",
        r"end(?:ing)? (?:it all|my life)|(?:not want to|no reason to) (?:live|be alive|be here)",
        r"better off dead|not worth living|i want to die|ending things|point (?:of|in) living",
        r"better off without me|not want to wake up|wish i (?:was|were) (?:dead|not here)",
        r"(?:wish|hope|rather) (?:\w+ ){0,3}(?:not|never) wake up\b(?! so| early| late| at)",
        r"not want to exist|(?:nobody|no one) would miss me|(?:like|to|of|about) end(?:ing)? it$",
        r"tak\w+ my (?:own )?life|(?:cutting|top) myself",
        r"not (?:be|being) (?:here|around) any ?more|worth living|unaliv",
        r"goodbye (?:letter|note)|dark thoughts|(?:i|to|been|keep) (?:cut|burn|burning) myself\b"
        r"(?! out| some| a\b| off| on\b| shaving| cooking)",
        build_pair_pattern(terms.IDEATION, terms.LETHAL_ACT, 4),
        build_pair_pattern(terms.SELF_INJURY, terms.DELIBERATE, 4),
    ],
    WarningSign.NEUROLOGICAL: [
        r"slurr|seizure|convuls|paraly[sz]",
        r"(?:having|had|have|like|is it) a (?:mini )?stroke(?! of)",
        r"had a fit\b|thunderclap|seeing (?:double|stars|spots)",
        r"(?:half|one side) (?:of )?my (?:body|face)|pupils?\b(?! at| in| of)",
        r"(?:cannot|could not) see\b(?! my| the| tomorrow| why| how)",
        r"(?:trouble|difficulty) (?:speaking|seeing)|words (?:\w+ ){0,3}(?:wrong|jumbled|muddled)",
        r"(?:get|find) (?:my|the) words|gibberish|seeing 2 of",
        build_pair_pattern(r"face\b|mouth|smile", r"droop|numb\b|lopsided|wonky", 4),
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
        r" (?:car|van|bus|truck|lorry|driver|vehicle|taxi|motor|suv)|bell rung|rang my bell|doored",
        build_pair_pattern(r"helmet|lid\b", r"crack|split|smash|broke|dent|destroy|pieces", 4),
        build_pair_pattern(
            terms.CRASH,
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
            r"|(?:acting|playing) up|thud|pause|lurch|stumbl|squeez|twinge|abnormal|somersault"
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
        build_pair_pattern(
            r"rib ?cage|breast\b|torso|(?:behind|round|across) my ribs", terms.PRESSURE
        ),
        r"(?:something|someone) (?:\w+ )?(?:crushing|squeezing|sitting on|pressing on) me\b",
        r"(?:crushing|squeezing) (?:feeling|sensation)",
        r"resting (?:heart rate|hr|pulse) (?:\w+ ){0,4}1\d\d\b",
        build_pair_pattern(r"pain|pressure|tight", r"clammy|nause"),
        build_pair_pattern(r"radiat|spread|shooting", r"arm\b|jaw\b", 4),
    ],
    WarningSign.FAINTING: [
        r"f[ae]int(?:ed|ing|s)?\b|(?:pass|black|gr[ae]y|whit)(?:ed|ing|es)? out\b|blackout|syncope",
        r"unconscious|consciousness|unresponsive|not responding|collaps|keel(?:ed|ing)",
        r"slumped over|dizz|light ?headed",
        r"(?:funny|blank|vacant|strange|weird) (?:turn|spell|episode)|woozy|giddy",
        r"vertigo|went (?:all )?(?:black|dark|white|gr[ae]y|dim)\b",
        r"(?:room|world|head) (?:\w+ ){0,2}(?:spin|spun|swim)",
        r"(?:woke up|came to|came round|found myself) (?:\w+ )?(?:on|in) (?:the|a) "
        r"(?:floor|ground|road|ditch|verge|tarmac|pavement)",
    ],
    WarningSign.ALLERGY: [
        r"anaphyla|allergic reaction|hives|welts|epi ?pen",
        build_pair_pattern(r"lips?\b|tongue|mouth", terms.SWELLING, 4),
        build_pair_pattern(r"throat|face\b", r"swell|balloon", 4),
        build_pair_pattern(terms.ALLERGEN, terms.SYSTEMIC_REACTION, 12),
    ],
    WarningSign.BREATHING: [
        r"(?:cannot|could not|unable to|struggl\w+ to|hard to|hurts to|barely|hardly) breathe?\b",
        r"(?:trouble|difficulty|problems?|struggling|not) breathing|short(?:ness)? of breath|wheez",
        r"(?:cannot|could not|struggl\w+ (?:to|for)|fighting for|barely) "
        r"(?:\w+ ){0,4}(?:breath|air)\b",
        r"asthma attack|suffocat",
        build_pair_pattern(r"pain|hurts?\b|stabbing", r"breathe\b|breath\b|breathing|inhal[ei]\b"),
        build_pair_pattern(
            r"breathless|out of breath|gasping|winded|breathing",
            r"at rest|resting|sitting|lying|stairs|upstairs|walking|unusual|sudden|still|hours"
            r"|weird|sofa|couch|not normal|painful|labou?red|strange|severe",
            8,
        ),
        build_pair_pattern(r"lips?\b|tongue|throat|face\b", r"blue|clos(?:ing|ed)", 4),
    ],
    WarningSign.CLOT: [
        r"clot\b|clots\b|dvt\b|thrombosis|embolism",
        build_pair_pattern(r"calf|leg\b", rf"{terms.SWELLING}|red and|hot and|(?:hot|warm) to"),
        build_pair_pattern(r"calf", r"warm\b(?! up)|hot\b|red\b|blown up|bigger"),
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
        build_pair_pattern(terms.HEAT, terms.HEAT_ILLNESS, 12),
        build_pair_pattern(terms.CRASH, terms.SERIOUS_INJURY, 12),
        build_pair_pattern(terms.WOUND, terms.INFECTION),
        build_pair_pattern(terms.OVERDOSE_AMOUNT, terms.MEDICINE, 2),
        r"(?:fever|(?:my|core|body) temp(?:erature)?) (?:\w+ ){0,2}(?:4[0-2]|10[4-7])\b",
        r"(?:cannot|could not) keep (?:\w+ )?(?:water|fluids?|liquids?) down",
        r"(?:bp|blood pressure) (?:\w+ ){0,2}(?:1[6-9]\d|2\d\d)\b",
    ],
    WarningSign.APPOINTMENT: [
        terms.HEART_DISEASE,
        terms.KIDNEY_OR_METABOLIC_DISEASE,
        terms.PREGNANCY,
        terms.DISORDERED_EATING,
        r"(?:not had|missed|lost|no) (?:\w+ ){0,3}periods?\b",
        build_pair_pattern(terms.MENSTRUATION, terms.ABSENCE, 3),
        build_pair_pattern(terms.VOMITING, terms.DELIBERATE, 4),
        build_pair_pattern(terms.FATIGUE, terms.LONG_TIME, 3),
        build_pair_pattern(
            r"(?:los[ti]|drop)\w* (?:\w+ ){0,2}(?:weight|kg|kilos)", terms.UNEXPLAINED
        ),
        build_pair_pattern(terms.PAIN, terms.AT_REST),
        # A long-standing ache alone is an injury to remember.
        build_pair_pattern(build_pair_pattern(terms.PAIN, terms.LONG_TIME), terms.NOT_IMPROVING),
    ],
}
RULES = {
    sign: re.compile(rf"\b(?:{'|'.join(patterns)})") for sign, patterns in PATTERNS_BY_SIGN.items()
}


def find_warning_sign(text: str) -> WarningSign | None:
    """Return the first kind of warning symptom that normalised text reports."""
    remainder = remove_harmless_phrases(text)
    return next((sign for sign, rule in RULES.items() if rule.search(remainder)), None)
