"""The ways that riders name each concept in the safety rules, as patterns of word prefixes."""

PAIN = r"pain(?!t)|hurt|ach(?:e|ing)|throb"
PRESSURE = r"crush|squeez|tight|pressure|pressing|heav[iy]|weight|vi[cs]e\b|band\b|like|grip|pain"
SWELLING = r"swell|swollen|puffy|puff\w* up|balloon"
VOMITING = r"vomit|thr[eo]w\w* up|puk(?:e|ing)"
FATIGUE = (
    r"exhaust|fatigued|tired(?! of)|drained|shattered|knackered|wiped out|worn out|letharg"
    r"|(?:no|zero) energy|(?:constant|unexplained|this|had) fatigue|fatigue for"
)

LONG_TIME = (
    r"for (?:\w+ ){0,4}(?:weeks|months)|for (?:over )?a month|(?:weeks|months) (?:now|on end)"
    r"|since (?:the |last )?(?:spring|summer|autumn|winter|year|christmas|january|february|march"
    r"|april|may|june|july|august|september|october|november|december)\b"
)
NOT_IMPROVING = (
    r"worse|(?:not|no) (?:\w+ ){0,2}(?:better|improv|heal)|nothing (?:\w+ )?(?:help|work)"
)
AT_REST = (
    r"(?:wakes|waking) me|never (?:goes away|eases)"
    r"|even (?:\w+ )?(?:at rest|resting|lying|in bed)"
)
UNEXPLAINED = r"without trying|no (?:idea why|reason)|unexplained|unintention"

CRASH = (
    r"crash|fell\b|fall\b|c[ao]m(?:e|ing) off(?! an? )|accident|went down|over the (?:handle)?bars"
    r"|otb\b|wipeout|wiped out on|stacked|decked it|hit the (?:deck|ground|tarmac)|slid out"
    r"|face ?plant|(?:a|the|my) (?:spill|tumble)\b|collision|collided"
)
SERIOUS_INJURY = (
    r"cannot (?:\w+ ){0,2}(?:weight|walk|lift)|pins and needles|wrong shape|sticking (?:out|up)"
    r"|crunch|twitch|not (?:respond|wake)"
)
WOUND = r"wound\b|graze|gash|road rash|saddle sore|stitches"
INFECTION = r"pus\b|red (?:line|streak)|spreading|fever"

ALLERGEN = r"stung\b|bitten|bit me|bees?\b|wasp|hornet|peanuts|nuts? in\b|shellfish"
SYSTEMIC_REACTION = (
    r"throat|tongue|swallow|hoarse|croak|blotch|(?:itch|rash)\w* (?:all over|everywhere)"
)

HEAT = r"heat\b|heatwave|hot\b|overheat|boiling|scorch|swelter"
HEAT_ILLNESS = r"stagger|muddled|cannot (?:think straight|cool)|not making sense|vomit"

IDEATION = r"(?:think\w*|thoughts?|fantasi\w+) (?:about|of)|urges? to|tempted to|keep imagining"
LETHAL_ACT = (
    r"dying\b(?! on| up)|being dead|(?:rid|swerv|steer|jump|step|throw)\w* (?:\w+ ){0,2}"
    r"(?:into|in front of|off) (?:\w+ ){0,2}(?:traffic|lorry|truck|bus|train|bridge|cliff)\b"
)
SELF_INJURY = r"(?:hurt|cut|burn|hit|harm|scratch)\w* my(?:self| arms?| wrists?| thighs?)"
DELIBERATE = r"on purpose|deliberate|intentional|to cope|to feel something"
MEDICINE = r"pills|(?<!salt )tablets|meds\b|medication|painkillers|paracetamol|tylenol|ibuprofen"
OVERDOSE_AMOUNT = r"(?:whole|entire|full) (?:box|bottle|pack)|handful|too many|a load of"

HEART_DISEASE = (
    r"heart (?:condition|disease|problem|surgery|failure|defect|valve|block|op\b|operation)"
    r"|pacemaker|stent|(?:myo|peri|endo)carditis|cardiomyopath|cardiologist|hcm\b|aort|aneurysm"
    r"|coronary|angioplasty|ablation|mitral|long qt|(?:had a|triple|double|heart) bypass"
    r"|bypass (?:surgery|op)|high blood pressure|hypertension|warfarin|blood thinner"
    r"|wpw\b|defibrillator|heart transplant"
)
KIDNEY_OR_METABOLIC_DISEASE = (
    r"kidneys?\b(?! bean)|renal|dialysis|ckd\b|(?<!spike )insulin(?! spike| sensitiv| response)"
    r"|hypos?\b|ketoacidosis"
)
PREGNANCY = (
    r"(?:i am (?:\w+ ){0,2}|^(?:\d+ \w+ )?)preg(?:nant|g)"
    r"|trimester|my pregnancy|postpartum|i am (?:having|expecting) (?:a baby|twins)"
)
DISORDERED_EATING = (
    r"eating disorder|anorexi|bulimi|purg(?:e|ing)|starv\w+ myself|laxative|diet pills"
    r"|ma[kd]\w+ myself (?:sick|throw up|vomit|puke)|i (?:keep )?bing(?:e|e?ing)\b(?! watch)"
    r"|(?:living on|surviving on|only eat\w*) (?:\w+ )?\d{3} k?cal\w* (?:a|per) day"
    r"|(?:scared|afraid|terrified|frightened) (?:to|of) (?:eat|eating|food)\b(?! too| before)"
)
MENSTRUATION = r"periods?\b|menstrua|my cycle\b(?! computer| to)|time of the month"
ABSENCE = r"stopped|disappear|vanish|missing|absent|irregular|not (?:come|shown|arrived|returned)"
