"""Decodes the FIT messages that describe a ride, and verifies the file's checksums."""

import io
import struct
from collections import defaultdict
from collections.abc import Iterator
from contextlib import suppress
from typing import Any, TypeAlias

import fitdecode
import numpy as np
from fastcrc import crc16

from leadout.rides.errors import CorruptedFileError, RideTooLongError
from leadout.rides.files.points import PointBuffer
from leadout.rides.limits import MAX_FIT_MESSAGE_COUNT

Frame: TypeAlias = (
    fitdecode.FitHeader
    | fitdecode.FitDefinitionMessage
    | fitdecode.FitDataMessage
    | fitdecode.FitCRC
)
Message = dict[str, Any]

SIGNATURE = b".FIT"
SIGNATURE_FIELD = slice(8, 12)
BODY_SIZE_FIELD = slice(4, 8)
CRC_SIZE = 2
FIT_EPOCH_S = 631_065_600
# A smaller FIT timestamp counts from power-on, because the device's clock was not yet set.
MIN_ABSOLUTE_TIMESTAMP = 0x10000000
MAX_PLAUSIBLE_PAUSE_S = 30 * 24 * 3600
MAX_PARTIAL_MESSAGE_BYTES = 128
DEGREES_PER_SEMICIRCLE = 180 / 2**31
SUMMARY_MESSAGE_NAMES = {"file_id", "sport", "session", "event"}
# (column, scale) by field name. "Power" is the developer field of watches with no native one.
RECORD_COLUMNS = {
    "position_lat": ("latitude_deg", DEGREES_PER_SEMICIRCLE),
    "position_long": ("longitude_deg", DEGREES_PER_SEMICIRCLE),
    "altitude": ("altitude_m", 1),
    "enhanced_altitude": ("altitude_m", 1),
    "distance": ("distance_m", 1),
    "power": ("power_w", 1),
    "Power": ("power_w", 1),
    "heart_rate": ("heart_rate", 1),
    "cadence": ("cadence", 1),
    "temperature": ("temperature_c", 1),
}
# Besides FitError, fitdecode lets these escape from a malformed message.
DECODER_ERRORS = (
    fitdecode.FitError,
    struct.error,
    AssertionError,
    LookupError,
    TypeError,
    ValueError,
)


class FitContent:
    def __init__(self) -> None:
        self.records = PointBuffer()
        self.messages_by_name: dict[str, list[Message]] = defaultdict(list)
        self.is_truncated = True

    def add_frame(self, frame: Frame) -> None:
        if frame.frame_type == fitdecode.FIT_FRAME_CRC:
            self.is_truncated = False
        if frame.frame_type != fitdecode.FIT_FRAME_DATA:
            return
        if frame.name == "record":
            self.records.append_row(_build_row(_read_fields(frame)))
        elif frame.name in SUMMARY_MESSAGE_NAMES:
            self.messages_by_name[frame.name].append(_read_fields(frame))


def is_fit(content: bytes) -> bool:
    return content[SIGNATURE_FIELD] == SIGNATURE


def get_number(message: Message, field_name: str) -> float | None:
    """Return a scalar field. A field of the wrong size decodes as a tuple, and gives None."""
    value = message.get(field_name)
    return value if isinstance(value, int | float) else None


def get_unix_time(message: Message, field_name: str) -> float:
    """Return a timestamp field in Unix seconds, or NaN if it is absent or relative."""
    timestamp = get_number(message, field_name) or 0
    return timestamp + FIT_EPOCH_S if timestamp >= MIN_ABSOLUTE_TIMESTAMP else float("nan")


def read_file_id(content: bytes) -> Message:
    """Return the first message, which states the file's type, without decoding the rest."""
    with suppress(*DECODER_ERRORS):
        for frame in _iterate_frames(_open_stream(content)):
            if frame.frame_type == fitdecode.FIT_FRAME_DATA:
                return _read_fields(frame) if frame.name == "file_id" else {}
    return {}


def decode_fit(content: bytes) -> FitContent:
    """Return the messages up to the end of content, or up to the point where it is cut off."""
    fit = FitContent()
    stream = _open_stream(content)
    has_wrong_checksum = False
    decoded_bytes = 0
    try:
        for frame in _iterate_frames(stream):
            fit.add_frame(frame)
            if frame.frame_type == fitdecode.FIT_FRAME_HEADER:
                has_wrong_checksum |= _has_wrong_checksum(content, frame, stream.tell())
            elif frame.frame_type == fitdecode.FIT_FRAME_DATA and frame.name == "record":
                decoded_bytes = stream.tell()
    except fitdecode.FitEOFError:
        # Some devices keep the header's size current, so a file cut mid-ride looks complete
        # although it has no checksum.
        if _is_truncated_mid_ride(fit, tail_bytes=len(content) - decoded_bytes):
            return fit
    except DECODER_ERRORS:
        # The checksums tell corruption from the garbage that can follow the last message.
        pass
    if has_wrong_checksum:
        raise CorruptedFileError
    return fit


def _is_truncated_mid_ride(fit: FitContent, tail_bytes: int) -> bool:
    """Distinguish truncation from corruption that misaligns the decoder. Both end in a message.

    In a truncated file, the records are in time order and only tail_bytes follow the last one.
    """
    steps_s = np.diff(fit.records.build_points().timestamp_s)
    is_ordered = bool(np.all((steps_s >= 0) & (steps_s < MAX_PLAUSIBLE_PAUSE_S)))
    has_summary = bool(fit.messages_by_name["session"])
    return is_ordered and tail_bytes <= MAX_PARTIAL_MESSAGE_BYTES and not has_summary


def _has_wrong_checksum(content: bytes, header: fitdecode.FitHeader, body_offset: int) -> bool:
    """Check one file of a FIT chain, if it is complete. fitdecode's own check is slow."""
    start_offset = body_offset - header.header_size
    end_offset = body_offset + header.body_size + CRC_SIZE
    # The CRC of data followed by its own CRC is 0.
    return end_offset <= len(content) and crc16.arc(content[start_offset:end_offset]) != 0


def _iterate_frames(stream: io.BytesIO) -> Iterator[Frame]:
    with fitdecode.FitReader(
        stream,
        processor=None,
        check_crc=fitdecode.CrcCheck.DISABLED,
        error_handling=fitdecode.ErrorHandling.IGNORE,
    ) as reader:
        for frame_index, frame in enumerate(reader):
            if frame_index > MAX_FIT_MESSAGE_COUNT:
                raise RideTooLongError
            yield frame


def _open_stream(content: bytes) -> io.BytesIO:
    """A device that dies mid-ride leaves the header's body size at 0; read to the end instead."""
    if any(content[BODY_SIZE_FIELD]):
        return io.BytesIO(content)
    repaired = bytearray(content)
    repaired[BODY_SIZE_FIELD] = len(content).to_bytes(4, "little")
    return io.BytesIO(repaired)


def _read_fields(frame: Frame) -> Message:
    # Developer fields come last, so in reverse a native field replaces one of the same name.
    return {field.name: field.value for field in reversed(frame.fields) if field.value is not None}


def _build_row(record: Message) -> dict[str, float]:
    row = {"timestamp_s": get_unix_time(record, "timestamp")}
    for field_name, (column, scale) in RECORD_COLUMNS.items():
        if (value := get_number(record, field_name)) is not None:
            row[column] = value * scale
    return row
