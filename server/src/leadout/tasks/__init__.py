"""Background jobs. Every module in this package lists its own in JOBS."""

from leadout.core.discovery import import_modules
from leadout.core.jobs import Job


def list_jobs() -> list[Job]:
    return [job for module in import_modules("tasks/*.py") for job in module.JOBS]
