"""The facts that the Coach keeps across conversations."""

from collections.abc import Sequence
from textwrap import shorten
from uuid import UUID

from rapidfuzz import fuzz
from sqlalchemy import select

from leadout.accounts.models import User
from leadout.coach.language import facts
from leadout.coach.language.normalization import list_content_stems, normalize_text
from leadout.coach.models import MemoryCategory, MemoryItem
from leadout.coach.thread import get_or_create_thread
from leadout.core.context import Context
from leadout.core.errors import ConflictError
from leadout.core.queries import get_owned_row
from leadout.notifications.updates import publish_update

MAX_ITEM_COUNT = 200
MAX_FACT_LENGTH = 240
MIN_RESTATEMENT_SIMILARITY = 88
SUBJECT_FINDERS = {
    MemoryCategory.GOAL: facts.find_goal_subject,
    MemoryCategory.INJURY: facts.find_injury_subject,
    MemoryCategory.PREFERENCE: facts.find_preference_subject,
    MemoryCategory.SCHEDULE: facts.find_schedule_subject,
}


def list_memory_items(context: Context, user: User) -> Sequence[MemoryItem]:
    query = select(MemoryItem).where(MemoryItem.user_id == user.id)
    return context.session.scalars(query.order_by(MemoryItem.updated_at.desc())).all()


def save_memory_item(
    context: Context, user: User, category: MemoryCategory, wording: str
) -> MemoryItem:
    """Store the fact in wording, replacing the item that it restates."""
    fact = shorten(facts.extract_fact(wording), MAX_FACT_LENGTH, placeholder="…")
    subject = SUBJECT_FINDERS[category](normalize_text(fact))
    items = list_memory_items(context, user)
    item = next(
        (old for old in items if old.category is category and is_restated(old, fact, subject)), None
    )
    if item is None:
        if len(items) >= MAX_ITEM_COUNT:
            raise ConflictError(
                "memory_full",
                "My memory is full. Delete a few notes in Memory, then tell me again.",
            )
        item = MemoryItem(user_id=user.id, category=category)
    item.text = fact
    item.subject = " ".join(sorted(subject))
    item.updated_at = context.now
    context.session.add(item)
    return item


def is_restated(item: MemoryItem, fact: str, subject: set[str]) -> bool:
    """A fact about "knee" restates one about "left knee", but one about "right knee" does not."""
    old_subject = set(item.subject.split())
    if subject and old_subject:
        return subject <= old_subject or old_subject <= subject
    old_words, new_words = (" ".join(list_content_stems(text)) for text in (item.text, fact))
    return fuzz.token_set_ratio(old_words, new_words) >= MIN_RESTATEMENT_SIMILARITY


def find_blocked_weekdays(item: MemoryItem) -> set[int]:
    if item.category is MemoryCategory.SCHEDULE:
        return facts.find_busy_weekdays(item.text)
    if item.category is MemoryCategory.PREFERENCE:
        return facts.find_unwanted_weekdays(item.text)
    return set()


def delete_memory_item(context: Context, user: User, item_id: UUID) -> None:
    context.session.delete(get_owned_row(context, MemoryItem, item_id, user.id))
    get_or_create_thread(context, user).memory_deleted_at = context.now
    publish_update(context, user.id, "coach")
