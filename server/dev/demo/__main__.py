"""Seeds the demo riders of a running development server, at its dev clock's time."""

from dev.demo.seed import seed_demo_riders
from dev.services import create_dev_services

seed_demo_riders(create_dev_services())
