from uuid import UUID

from leadout.core.context import open_context
from leadout.core.jobs import Job
from leadout.core.services import Services
from leadout.rides.archives import IMPORT_JOB_NAME, enqueue_stalled_archives
from leadout.workflows.import_archive import import_archive


def run_archive_import(services: Services, archive_id: str) -> None:
    import_archive(services, UUID(archive_id))


def resume_archive_imports(services: Services) -> None:
    with open_context(services) as context:
        enqueue_stalled_archives(context)


JOBS = [
    Job(IMPORT_JOB_NAME, run_archive_import),
    Job("rides.resume_archive_imports", resume_archive_imports, interval_s=60),
]
