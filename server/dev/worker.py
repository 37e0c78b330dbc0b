"""The Celery worker and its scheduler, with the development services."""

import warnings

from celery.exceptions import SecurityWarning

from dev.services import create_dev_services
from leadout.core.logs import configure_logging
from leadout.worker import create_worker

if __name__ == "__main__":
    configure_logging()
    # Development containers usually run as root, which Celery warns about.
    warnings.filterwarnings("ignore", category=SecurityWarning)
    # This scheduler keeps its state in memory, so it leaves no file behind.
    create_worker(create_dev_services()).start(
        ["--quiet", "worker", "--concurrency=2", "--beat", "--scheduler=celery.beat:Scheduler"]
    )
