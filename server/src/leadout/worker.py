"""Celery entry point: `python -m leadout.worker worker`, and `... beat` for the scheduler."""

import sys

from celery import Celery, Task

from leadout.core.discovery import import_modules
from leadout.core.jobs import Job, create_celery
from leadout.core.logs import configure_logging, current_request_id
from leadout.core.services import Services, create_services
from leadout.settings import Settings
from leadout.tasks import list_jobs


def create_worker(services: Services) -> Celery:
    import_modules("*/models.py")
    celery = create_celery(services.settings)
    for job in list_jobs():
        register_job(celery, services, job)
    return celery


def register_job(celery: Celery, services: Services, job: Job) -> None:
    def run_job(task: Task, *args: str) -> None:
        # A periodic job has no request, so its lines and those of its jobs take its task id.
        current_request_id.set(task.request.get("request_id", task.request.id))
        job.run(services, *args)

    task = celery.task(run_job, name=job.name, bind=True, shared=False)
    if job.interval_s is not None:
        celery.add_periodic_task(job.interval_s, task.s(), name=job.name, expires=job.interval_s)


if __name__ == "__main__":
    configure_logging()
    create_worker(create_services(Settings())).start(sys.argv[1:])
