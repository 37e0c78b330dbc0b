"""What the demo riders have told the Coach. The replies come from the real Coach."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from dev.demo.timeline import RiderTimeline
from leadout.coach.chat import send_message
from leadout.coach.memory import save_memory_item
from leadout.coach.models import MemoryCategory
from leadout.coach.thread import mark_thread_read

MESSAGE_INTERVAL = timedelta(minutes=2)


@dataclass(frozen=True)
class Conversation:
    memories: dict[MemoryCategory, str]
    messages: list[str]


FREE_CONVERSATION = Conversation(
    memories={MemoryCategory.PREFERENCE: "I prefer riding outside to the turbo"},
    messages=["My goal is to ride my first 100 km", "What should I eat on a long ride?"],
)
PREMIUM_CONVERSATION = Conversation(
    memories={
        MemoryCategory.INJURY: "My left knee aches after long, low-cadence climbs",
        MemoryCategory.PREFERENCE: "I like doing intervals indoors and long rides outside",
        MemoryCategory.SCHEDULE: "I can’t ride on Mondays",
    },
    messages=[
        "My goal is to finish the Three Passes in under five hours",
        "Am I on track?",
        "Sunday’s club ride is the hilly loop now. Can you make Saturday shorter?",
    ],
)


def seed_conversation(timeline: RiderTimeline, conversation: Conversation, now: datetime) -> None:
    """Send the messages of conversation in the minutes before now."""
    timeline.clock.set_time(now - len(conversation.messages) * MESSAGE_INTERVAL)
    with timeline.open_rider() as (context, user):
        mark_thread_read(context, user)
        for category, text in conversation.memories.items():
            save_memory_item(context, user, category, text)
    for text in conversation.messages:
        with timeline.open_rider() as (context, user):
            send_message(context, user, text)
        timeline.clock.set_time(timeline.clock.now() + MESSAGE_INTERVAL)
