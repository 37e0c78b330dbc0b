"""Stores a recording's streams as one compressed array. Positions are never stored."""

import zlib
from dataclasses import fields

import numpy as np

from leadout.rides.models import Ride
from leadout.training.ride_streams import RideStreams

SAMPLE_TYPE = np.dtype("<f8")
CHANNEL_NAMES = [channel.name for channel in fields(RideStreams)]
COMPRESSION_LEVEL = 3


def compress_streams(streams: RideStreams) -> bytes:
    table = np.array([getattr(streams, name) for name in CHANNEL_NAMES], dtype=SAMPLE_TYPE)
    return zlib.compress(table.tobytes(), COMPRESSION_LEVEL)


def decompress_streams(content: bytes) -> RideStreams:
    table = np.frombuffer(zlib.decompress(content), dtype=SAMPLE_TYPE)
    return RideStreams(*np.split(table, len(CHANNEL_NAMES)))


def load_streams(ride: Ride) -> RideStreams:
    """Return the streams of the ride's best recording. A manual ride's have length 0."""
    return decompress_streams(ride.ranked_recordings[0].samples.compressed_streams)
