from collections import deque
from dataclasses import replace

from leadout.core.services import Services
from leadout.tasks import list_jobs


class InProcessJobQueue:
    """Collects jobs, then runs them in the calling thread."""

    def __init__(self) -> None:
        self.pending_jobs: deque[tuple[str, tuple[str, ...]]] = deque()

    def enqueue_job(self, name: str, *args: str) -> None:
        self.pending_jobs.append((name, args))

    def run_pending_jobs(self, services: Services) -> None:
        """Run the pending jobs and every job that they enqueue."""
        jobs_by_name = {job.name: job for job in list_jobs()}
        while self.pending_jobs:
            name, args = self.pending_jobs.popleft()
            jobs_by_name[name].run(replace(services, job_queue=self), *args)

    def run_periodic_jobs(self, services: Services) -> None:
        for job in list_jobs():
            if job.interval_s is not None:
                self.enqueue_job(job.name)
        self.run_pending_jobs(services)
