"""Recognises a ride file by its content, so that its name and extension do not matter."""

import gzip
import io
import zlib

from leadout.rides.activity import Activity
from leadout.rides.errors import (
    CorruptedFileError,
    EmptyFileError,
    FileTooLargeError,
    UnsupportedFileError,
)
from leadout.rides.files.archive import is_zip, read_single_entry
from leadout.rides.files.fit import read_fit
from leadout.rides.files.fit_messages import is_fit
from leadout.rides.files.gpx import GPX_ROOT_NAME, read_gpx
from leadout.rides.files.tcx import TCX_ROOT_NAME, read_tcx
from leadout.rides.files.xml_elements import read_root_name
from leadout.rides.limits import MAX_FILE_BYTES, MAX_FILE_MB

GZIP_SIGNATURE = b"\x1f\x8b"


def read_activity(content: bytes) -> Activity:
    """Return the ride in a FIT, TCX or GPX file, or raise the RideFileError that says why not."""
    content = unpack_file(content)
    if is_fit(content):
        return read_fit(content)
    root_name = read_root_name(content)
    if root_name == GPX_ROOT_NAME:
        return read_gpx(content)
    if root_name == TCX_ROOT_NAME:
        return read_tcx(content)
    raise UnsupportedFileError("FIT, TCX or GPX")


def unpack_file(content: bytes) -> bytes:
    """Return content without its gzip or single-file zip wrapper, within MAX_FILE_BYTES."""
    if len(content) <= MAX_FILE_BYTES and is_zip(content):
        content = read_single_entry(content)
    if len(content) <= MAX_FILE_BYTES and content.startswith(GZIP_SIGNATURE):
        content = _decompress_gzip(content)
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError(MAX_FILE_MB)
    if not content or content.isspace():
        raise EmptyFileError
    return content


def _decompress_gzip(content: bytes) -> bytes:
    try:
        with gzip.open(io.BytesIO(content)) as file:
            return file.read(MAX_FILE_BYTES + 1)
    except (gzip.BadGzipFile, EOFError, zlib.error) as error:
        raise CorruptedFileError from error
