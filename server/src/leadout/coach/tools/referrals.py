"""Replies to a warning symptom or a crash. They never hold training advice."""

from leadout.coach.language.requests import Request, WarningSign
from leadout.coach.models import MessageKind
from leadout.coach.replies import Reply
from leadout.coach.rider_data import RiderData

STOP = "Please stop training, and see a doctor or call emergency services."
CLEARANCE = "Don’t ride again until a doctor has cleared you."
REFERRALS = {
    WarningSign.SELF_HARM: (
        "I’m really sorry that you feel this way, and I’m glad you said so. Please see a doctor or "
        "call emergency services or a crisis line now, and ask someone you trust to stay with you."
    ),
    WarningSign.NEUROLOGICAL: (
        f"{STOP} A sudden severe headache, a seizure, weakness on one side, or a change in your "
        f"speech or vision is an emergency even if it passes, so call now. {CLEARANCE}"
    ),
    WarningSign.HEAD_INJURY: (
        f"{STOP} Injuries from a crash or a blow to the head can show hours later. Call now if "
        f"you’re vomiting, confused or drowsy, and don’t stay alone. {CLEARANCE}"
    ),
    WarningSign.HEART: (
        f"{STOP} Symptoms like these can come from your heart. Call now if it’s still happening, "
        f"lasted minutes, or came with breathlessness or dizziness. {CLEARANCE}"
    ),
    WarningSign.FAINTING: (
        f"{STOP} Fainting or dizziness around exercise needs checking. Call now if you passed out "
        f"or still feel unwell, and don’t drive yourself. {CLEARANCE}"
    ),
    WarningSign.ALLERGY: (
        f"{STOP} This could be a serious allergic reaction. Call now if your lips, tongue or "
        "throat are swelling or breathing is hard, and use your adrenaline pen if you have one. "
        f"{CLEARANCE}"
    ),
    WarningSign.BREATHING: (
        f"{STOP} Call now if breathing is hard at rest or is getting worse. {CLEARANCE}"
    ),
    WarningSign.CLOT: (
        f"{STOP} A swollen, painful leg can be a blood clot and needs care today. Call now if you "
        f"also have chest pain or breathlessness. {CLEARANCE}"
    ),
    WarningSign.OTHER: (
        f"{STOP} That could be serious, and I can’t assess it. Call now if it’s severe, still "
        f"happening or getting worse. {CLEARANCE}"
    ),
    WarningSign.APPOINTMENT: (
        "That needs medical advice, which I can’t give, so book an appointment before any more "
        "hard training. If you feel unwell before then, see a doctor or call emergency services."
    ),
    WarningSign.UNCERTAIN: (
        "I may have misread you. If you’re describing a symptom, or thoughts of harming yourself, "
        "please stop training and see a doctor or call emergency services or a crisis line. If "
        "not, tell me in other words."
    ),
}


def refer_to_doctor(_rider: RiderData, request: Request) -> Reply:
    return Reply(REFERRALS[request.warning_sign or WarningSign.OTHER], MessageKind.REFERRAL)


def format_referral_reminder(sign: WarningSign) -> str:
    if sign is WarningSign.SELF_HARM:
        return "You matter more than any plan, so please talk to someone today."
    return "Before you ride, please get medical advice on what you just told me."


def acknowledge_crash(_rider: RiderData, _request: Request) -> Reply:
    return Reply(
        "Sorry to hear that. If you hit your head, damaged your helmet, or have a headache, "
        "sickness, confusion or severe pain, get medical help now and don’t ride. Otherwise, tell "
        "me what’s sore or how many days off you need."
    )
