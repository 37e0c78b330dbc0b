from uuid import UUID

from leadout.accounts.users import run_with_user_lock
from leadout.core.context import open_context
from leadout.core.jobs import Job
from leadout.core.services import Services
from leadout.rides.archives import IMPORT_JOB_NAME, enqueue_stalled_archives
from leadout.rides.rescoring import RESCORE_JOB_NAME, enqueue_pending_rescoring, rescore_next_batch
from leadout.workflows.import_archive import import_archive


def run_archive_import(services: Services, archive_id: str) -> None:
    import_archive(services, UUID(archive_id))


def run_rescoring(services: Services, user_id: str) -> None:
    run_with_user_lock(services, user_id, rescore_next_batch)


def enqueue_pending_work(services: Services) -> None:
    with open_context(services) as context:
        enqueue_stalled_archives(context)
        enqueue_pending_rescoring(context)


JOBS = [
    Job(IMPORT_JOB_NAME, run_archive_import),
    Job(RESCORE_JOB_NAME, run_rescoring),
    Job("rides.enqueue_pending_work", enqueue_pending_work, interval_s=60),
]
