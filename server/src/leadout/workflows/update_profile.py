from leadout.accounts.models import User
from leadout.accounts.profile import save_profile
from leadout.accounts.schemas import ProfileUpdate
from leadout.core.context import Context
from leadout.notifications.updates import publish_update
from leadout.plans.planner_state import build_rider
from leadout.plans.profile_adaptation import adapt_to_profile
from leadout.rides.profile_changes import apply_profile_change


def update_profile(context: Context, user: User, update: ProfileUpdate) -> None:
    previous_rider = build_rider(context, user)
    changed_fields = save_profile(context, user, update)
    if not changed_fields:
        return
    publish_update(context, user.id, "me")
    apply_profile_change(context, user, changed_fields)
    adapt_to_profile(context, user, previous_rider, changed_fields)
