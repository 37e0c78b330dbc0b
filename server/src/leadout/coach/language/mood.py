"""Grammar that rules a proposal out: negation, hypotheticals, questions and the past tense."""

import re

from leadout.coach.language.features import mask_text
from leadout.coach.language.lexicon import build_concept_pattern
from leadout.coach.language.requests import (
    ABSENCE_INTENTS,
    CHANGE_INTENTS,
    MEMORY_INTENTS,
    Intent,
)

EDIT_VERB = build_concept_pattern("skip", "move", "reduce")
ELECTIVE_INTENTS = CHANGE_INTENTS - {Intent.ILL, Intent.INJURED}
ILLNESS = build_concept_pattern("illness")
OPENING = r"^(?:(?:and|but|so|also|hey|hi|ok|coach|just|quick question|out of interest) )*"

NEGATED_EDIT = re.compile(
    r"(?<!why )(?<!if )\b(?:not|never|no need|no reason)"
    r"(?: (?:to|want|need|going|have|you|be|asking|ask|planning|really|actually|ever|dare|me))*"
    rf" (?:{EDIT_VERB}|{build_concept_pattern('skipping')}|change|touch)"
    r"|^(?:please |but |and )?do not make\b"
)
HYPOTHETICAL = re.compile(
    r"\bwhat (?:if|happens|would|will happen)\b|\bhypothetical|\bin theory\b|\bsuppos(?:e|ing) i\b"
    r"|\b(?:should i|do you think i should|do i (?:really )?(?:need|have to))\b"
    r"|\b(?:is|would|will|does) (?:it|that) (?:be )?(?:really |so |a )?"
    r"(?:bad|terrible|wise|smart|sensible|matter|hurt|harm|ruin|affect|big deal|mistake|worse)\b"
    r"|\bnot sure (?:yet|if|whether)\b|\b(?:will|to) (?:let you know|confirm)\b"
    r"|\b(?:(?:maybe|perhaps) i will|i (?:might|may)) (?:have|need) to\b"
    rf"|{OPENING}if i (?!could|can\b)"
)
INFORMATION_QUESTION = re.compile(
    rf"{OPENING}(?:why(?! not| do not)|what(?! about| do you say)|how(?! about)|which|who|where"
    r"|is (?:DAY|WEEK|WEEKEND)(?! (?:ok|an option|possible|doable|better))"
    r"|do you(?! mind| have| want to| (?:think|suppose) (?:we|you|i) c)"
    r"|when (?:is|do|does|can|should|will|did|was)|did|does(?! DAY work)|has|was (?:it|that|my))\b"
)
PAST_EDIT = re.compile(
    rf"(?:\b(?:i|he|she|they)|{build_concept_pattern('other_person')}) "
    rf"(?:have |had |already |just )*{build_concept_pattern('skipped')}"
    rf"|\b(?:had to|was going to|nearly|almost|thought about) {EDIT_VERB}"
    rf"|{build_concept_pattern('skipping')}.* (?:helped|was|worked|did)\b"
    r"|\bi (?:only|just) (?:managed|did|rode|finished|slept|drank|ate)\b|\bi (?:did|rode) DAY"
    r"|\bthanks for\b|\bgood call\b"
)
REQUEST_CUE = re.compile(
    rf"\b(?:can|could|would) (?:you|we)\b|\b(?:can|could) i\b|\bplease\b|(?<!to )(?<!i ){EDIT_VERB}"
)
YES_NO_QUESTION = re.compile(
    rf"{OPENING}(?:is|are|am|was|do(?! not)|does|would(?! l)|should|will)\b"
)
CANCELLED_TRIP = re.compile(
    rf"{build_concept_pattern('travel')} (?:\w+ ){{0,3}}"
    r"(?:cancell?ed|called off|postponed|fell through|fallen through|is off)\b"
)
# "Thursday looks hard" asks for nothing, unlike "Thursday looks too hard".
OBSERVATION = re.compile(
    r"^(?:\w+ )?(?:DAY|WEEK|WEEKEND) (?:\w+ )?(?:looks|seems|sounds|(?:should|will|going to) be)"
    rf"(?: really| pretty| quite)? {build_concept_pattern('hard', 'easier', 'shorter')}"
    r"(?: enough)?$"
)
# "Rest day today?" asks about the plan, unlike "rest day today please".
REST_DAY_QUESTION = re.compile(
    rf"{OPENING}(?:is it |DAY (?:is )?)?(?:a |my )?(?:rest day|day off|no (?:ride|workout|session))"
    r"(?: on)?(?: DAY)?(?: right| then)? \?$"
)
PART_OF_WORKOUT = re.compile(
    rf"{build_concept_pattern('skip')} (?:an?|one|the last|the final) (?:interval|rep|set|effort)"
    r"\b(?! session| workout| day)|\b(?:ride|go|do) (?:for )?that (?:long|hard)\b"
)
PLAN_NOUN = (
    build_concept_pattern("workout", "workout_type", "riding", "hard", "easier", "shorter", "power")
    + r"|long|big|next|whole|other|one|day|plan|schedule|calendar|rest|lot|order|time|load|test"
    r"|ramp|turbo|bike|volume|duration|length|target|difficult|hour|over|zone|key|intensity|some"
    r"|effort|first|last"
)
# "Swap my tyres before Sunday" edits something other than a workout.
OTHER_OBJECT = re.compile(
    rf"(?:{EDIT_VERB}|{build_concept_pattern('skipping')})"
    r"(?: out| to| (?:down|back) on)? (?:(?:my|the) |(?<=out )|(?<= to )|(?<= on ))"
    rf"(?![A-Z]|(?:my|the|an?|of|on|for|about|just)\b|(?:(?!on|for|before)\w+ )?(?:{PLAN_NOUN}))"
)
ADDED_TIME = re.compile(r"\b(?:add|tack|extend|extra|another|additional) (?:\w+ ){0,3}DURATION")
PERMISSION_TO_RIDE = re.compile(
    r"\b(?:ok|okay|safe|fine|alright) to (?:still )?(?:ride|train)\b"
    r"|\bcan (?:i|you) (?:still )?(?:ride|train) (?:with|through|when|while)\b"
)
# Unlike the other patterns, this one applies to every clause of its message.
TRIP_WITH_BIKE = re.compile(
    r"(?<!not )(?<!not be )\b(?:taking|bringing) (?:my|the|a) bike|\bbike (?:is )?coming\b"
)
RETRACTED_FACT = re.compile(r"(?<!not )(?<!i )\bforget (?:that|what|about)\b")
LASTING_TASTE = re.compile(rf"{OPENING}i (?:really |much |generally )?(?:like|love|prefer|enjoy)\b")
NOT_ILL = re.compile(
    r"\b(?:not|no longer|no|(?<!not )over) (?:(?:have|got|a|an|the|my|that|feeling|really) )*"
    rf"{ILLNESS}|\bsick (?:of|and tired)\b|\bhay fever\b"
    r"|\b(?:it is|it was|so|too|freezing|bit|very|in the) cold\b"
    rf"|{ILLNESS} (?:jab|shot|vaccin\w+|booster|season)\b"
    rf"|\bcold (?:out|outside|weather|start|sores?|{build_concept_pattern('body_part')})\b"
    r"|\b(?:be|getting|gets|turning) cold\b|\b(?:nearly|almost) (?:caught|got)\b"
    r"|\b(?:if|when|in case|hope) i (?:do not )?(?:get|am|catch|fall|were)\b"
)
OTHER_PERSON_SUBJECT = re.compile(
    rf"(?:{build_concept_pattern('other_person')}|\b(?:kids|son|daughter|everyone))"
    r" (?:is|are|has|have|got|will|away|travell?ing|ill|sick)\b(?!.*\b(?:i|me|we|us)\b)"
)
OTHER_PERSON_TRAIT = re.compile(
    rf"{OPENING}(?:(?:my|a|most|some) (?:\w+ )?{build_concept_pattern('other_person')}|he|she)"
    r" (?:\w+ly |always |never |often )?"
    r"(?:wants|likes|loves|hates|prefers|rides|trains|races|skips|does|aims|hopes|swears)\b"
    r"(?!.*\b(?:i|me|we|us)\b)"
)
# An injury is worth keeping even when a question mentions it.
STATED_FACT_INTENTS = MEMORY_INTENTS - {Intent.MEMORY_INJURY}
EXCLUDED_INTENTS_BY_PATTERN = {
    INFORMATION_QUESTION: CHANGE_INTENTS | STATED_FACT_INTENTS | {Intent.FORGET},
    YES_NO_QUESTION: STATED_FACT_INTENTS,
    HYPOTHETICAL: ELECTIVE_INTENTS,
    OBSERVATION: ELECTIVE_INTENTS,
    REST_DAY_QUESTION: ELECTIVE_INTENTS,
    CANCELLED_TRIP: {Intent.AWAY},
    ADDED_TIME: {Intent.REDUCE},
    PERMISSION_TO_RIDE: ABSENCE_INTENTS | {Intent.SKIP},
    RETRACTED_FACT: MEMORY_INTENTS,
    NOT_ILL: {Intent.ILL},
    PART_OF_WORKOUT: {Intent.SKIP},
    OTHER_PERSON_SUBJECT: ABSENCE_INTENTS | {Intent.MEMORY_INJURY},
    OTHER_PERSON_TRAIT: CHANGE_INTENTS | MEMORY_INTENTS,
}


def list_excluded_intents(text: str) -> set[Intent]:
    """Return the intents that one normalised clause cannot have, whatever its words suggest."""
    masked = mask_text(text)
    excluded: set[Intent] = set()
    for pattern, intents in EXCLUDED_INTENTS_BY_PATTERN.items():
        if pattern.search(masked):
            excluded |= intents
    for pattern in (NEGATED_EDIT, PAST_EDIT, OTHER_OBJECT):
        if pattern.search(masked) and not REQUEST_CUE.search(pattern.split(masked)[-1]):
            excluded |= ELECTIVE_INTENTS
    if re.search(r"\b(?:today|tonight|tomorrow)\b", text) and "RECURRING" not in masked:
        excluded.add(Intent.MEMORY_SCHEDULE)
    if is_habit(text, masked):
        excluded |= ELECTIVE_INTENTS
    return excluded


def is_habit(text: str, masked: str) -> bool:
    if re.search(rf"\b(?:today|tonight|tomorrow|this|next|make)\b|{EDIT_VERB}", text):
        return False
    return bool(LASTING_TASTE.search(text)) or ("RECURRING" in masked and "DAY" not in masked)
