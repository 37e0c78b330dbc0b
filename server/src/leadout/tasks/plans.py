from leadout.core.jobs import Job
from leadout.workflows.close_day import JOB_NAME, close_due_days

JOBS = [Job(JOB_NAME, close_due_days, interval_s=60)]
