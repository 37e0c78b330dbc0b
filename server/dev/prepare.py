"""Checks PostgreSQL and Redis, then creates, migrates and seeds the development database."""

import argparse
import sys

from redis import RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.clock import OffsetClock
from dev.database import delete_redis_keys, prepare_database
from dev.demo.seed import seed_demo_riders
from dev.services import create_dev_services
from dev.settings import DATABASE_URL, REDIS_URL


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--no-seed", action="store_true", help="create no demo riders")
    arguments = parser.parse_args()

    services = create_dev_services()
    try:
        services.redis.ping()
        prepare_database(DATABASE_URL, should_reset=arguments.reset)
    except RedisError:
        sys.exit(f"Redis is not answering at {make_url(REDIS_URL)}. Start it, or set REDIS_URL.")
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0].rpartition("failed: ")[2]
        address = make_url(DATABASE_URL)
        sys.exit(f"PostgreSQL is not usable at {address} ({cause}). Start it, or set DATABASE_URL.")

    if arguments.reset:
        delete_redis_keys(services)
    OffsetClock(services).set_offset_s(0)
    if not arguments.no_seed:
        seed_demo_riders(services)


if __name__ == "__main__":
    main()
