from leadout.coach.voice.calls import (
    close_abandoned_calls,
)
from leadout.core.jobs import Job

JOBS = [Job("coach.close_abandoned_calls", close_abandoned_calls, interval_s=300)]
