from leadout.accounts.users import lock_user
from leadout.coach.voice.calls import close_abandoned_call, list_abandoned_calls
from leadout.core.context import open_context
from leadout.core.jobs import Job
from leadout.core.services import Services


def close_abandoned_calls(services: Services) -> None:
    with open_context(services) as context:
        user_ids = [call.user_id for call in list_abandoned_calls(context)]
    for user_id in user_ids:
        with open_context(services) as context:
            if user := lock_user(context, user_id):
                close_abandoned_call(context, user)


JOBS = [Job("coach.close_abandoned_calls", close_abandoned_calls, interval_s=300)]
