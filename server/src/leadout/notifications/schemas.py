from typing import Literal

from leadout.core.schemas import ApiModel

Topic = Literal["me", "plan", "rides", "fitness", "coach", "connections", "billing"]


class Notice(ApiModel):
    """A notification for the rider. link is the leadout:// address that tapping it opens."""

    title: str
    body: str
    link: str


class Update(ApiModel):
    """Tells the app which cached data to fetch again."""

    topics: list[Topic]
    notice: Notice | None = None
