from leadout.accounts.idempotency import delete_expired_responses
from leadout.accounts.sign_in import delete_expired_codes
from leadout.accounts.tokens import delete_expired_sessions
from leadout.core.context import open_context
from leadout.core.jobs import Job
from leadout.core.services import Services


def delete_expired_rows(services: Services) -> None:
    with open_context(services) as context:
        delete_expired_codes(context)
        delete_expired_sessions(context)
        delete_expired_responses(context)


JOBS = [Job("accounts.delete_expired_rows", delete_expired_rows, interval_s=3600)]
