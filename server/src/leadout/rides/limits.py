"""Limits on rides and ride files. docs/ride-files.md states them for riders."""

from datetime import UTC, datetime, timedelta

from leadout.core.byte_sizes import GIGABYTE, MEGABYTE
from leadout.training.durations import SECONDS_PER_HOUR

MAX_RECORDED_HOURS = 48
MAX_RECORDED_S = MAX_RECORDED_HOURS * SECONDS_PER_HOUR
MAX_DISTANCE_M = 3_000_000
MAX_ELEVATION_GAIN_M = 50_000
MAX_NAME_LENGTH = 120
MAX_PLAYER_RIDE_BYTES = 8 * MEGABYTE
EARLIEST_START_AT = datetime(1990, 1, 1, tzinfo=UTC)
# Some devices write local time as UTC.
MAX_CLOCK_SKEW = timedelta(days=1)

# A day of 1 Hz recording is about 5 MB as FIT, and 63 MB with 2.3 million tags as TCX.
MAX_FILE_MB = 128
MAX_FILE_BYTES = MAX_FILE_MB * MEGABYTE
MAX_POINT_COUNT = 400_000
MAX_FIT_MESSAGE_COUNT = 1_000_000
MAX_FIT_MB = 32
MAX_XML_TAG_COUNT = 5_000_000

# A Garmin export holds dozens of wellness files for each day, in zips inside the zip.
MAX_ARCHIVE_BYTES = 4 * GIGABYTE
MAX_ARCHIVE_CONTENT_BYTES = 30 * GIGABYTE
MAX_ARCHIVE_FILE_COUNT = 200_000
MAX_ARCHIVE_DEPTH = 3
# TCX, the most repetitive format, compresses about 20 to 1, and a zip bomb about 1,000 to 1.
MAX_COMPRESSION_RATIO = 100
