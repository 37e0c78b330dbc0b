"""Prints the production API's OpenAPI document."""

import json

from dev.services import create_dev_services
from leadout.main import create_app

if __name__ == "__main__":
    print(json.dumps(create_app(create_dev_services()).openapi(), indent=2))
