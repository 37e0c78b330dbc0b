"""Walks the ride files in a zip, and in the zips inside it, without extracting to their paths."""

import io
import shutil
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import PurePosixPath
from tempfile import TemporaryFile
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from leadout.core.byte_sizes import GIGABYTE, MEGABYTE
from leadout.rides.errors import (
    ArchiveLimitError,
    ArchiveMethodError,
    CorruptedFileError,
    EmptyArchiveError,
    EncryptedArchiveError,
    FileTooLargeError,
    MultipleFilesError,
    UnsupportedFileError,
)
from leadout.rides.limits import (
    MAX_ARCHIVE_BYTES,
    MAX_ARCHIVE_CONTENT_BYTES,
    MAX_ARCHIVE_DEPTH,
    MAX_ARCHIVE_FILE_COUNT,
    MAX_COMPRESSION_RATIO,
    MAX_FILE_BYTES,
    MAX_FILE_MB,
)

ZIP_SIGNATURES = (b"PK\x03\x04", b"PK\x05\x06")
DIRECTORY_ENTRY_SIGNATURE = b"PK\x01\x02"
DIRECTORY_SCAN_BYTES = 64 * MEGABYTE
ZIP_SUFFIX = ".zip"
RIDE_SUFFIXES = (".fit", ".tcx", ".gpx", ".fit.gz", ".tcx.gz", ".gpx.gz")
MACOS_METADATA_PREFIX = "._"
ENCRYPTED_FLAG = 0x1
ZIP_ERRORS = (BadZipFile, EOFError, NotImplementedError, ValueError, zlib.error)


@dataclass(frozen=True)
class ArchiveEntry:
    """A ride file, readable until the iterator that yielded it advances."""

    archive: ZipFile
    member: ZipInfo

    @property
    def name(self) -> str:
        return PurePosixPath(self.member.filename).name

    def read_content(self) -> bytes:
        if self.member.file_size > MAX_FILE_BYTES:
            raise FileTooLargeError(MAX_FILE_MB)
        with _translate_zip_errors(), self.archive.open(self.member) as member_file:
            return member_file.read(MAX_FILE_BYTES)


class ArchiveBudget:
    """Counts members across nested zips. zipfile never reads past a member's declared size."""

    def __init__(self, file: IO[bytes]) -> None:
        self._archive_bytes = file.seek(0, io.SEEK_END)
        self._file_count = 0
        self._content_bytes = 0

    def add_members(self, members: list[ZipInfo]) -> None:
        self._file_count += len(members)
        self._content_bytes += sum(member.file_size for member in members)
        _check_file_count(self._file_count)
        if self._content_bytes > MAX_ARCHIVE_CONTENT_BYTES:
            raise ArchiveLimitError(f"more than {MAX_ARCHIVE_CONTENT_BYTES // GIGABYTE} GB")
        if self._content_bytes > max(self._archive_bytes * MAX_COMPRESSION_RATIO, MAX_FILE_BYTES):
            raise ArchiveLimitError(f"more than {MAX_COMPRESSION_RATIO} times its own size")
        if any(member.file_size > MAX_ARCHIVE_BYTES for member in members):
            raise ArchiveLimitError(f"a file of more than {MAX_ARCHIVE_BYTES // GIGABYTE} GB")


def is_zip(content: bytes) -> bool:
    return content.startswith(ZIP_SIGNATURES)


def check_archive(file: IO[bytes]) -> None:
    """Refuse a zip that its directory alone shows to be unusable. Nothing is decompressed."""
    if not is_zip(file.read(len(ZIP_SIGNATURES[0]))):
        raise UnsupportedFileError("zip")
    with _open_zip(file) as archive:
        if not _list_members(archive, ArchiveBudget(file)):
            raise EmptyArchiveError


def iterate_entries(file: IO[bytes]) -> Iterator[ArchiveEntry]:
    """Yield every ride file, in the same order on every call."""
    return _walk_zip(file, ArchiveBudget(file), depth=1)


def read_single_entry(content: bytes) -> bytes:
    """Return the one ride file of a zip, which is how Garmin Connect exports an original."""
    file = io.BytesIO(content)
    with _open_zip(file) as archive:
        members = _list_members(archive, ArchiveBudget(file))
        if not members:
            raise EmptyArchiveError
        if len(members) > 1 or _is_nested_zip(members[0]):
            raise MultipleFilesError
        return ArchiveEntry(archive, members[0]).read_content()


def _check_file_count(file_count: int) -> None:
    if file_count > MAX_ARCHIVE_FILE_COUNT:
        raise ArchiveLimitError(f"more than {MAX_ARCHIVE_FILE_COUNT:,} files")


def _is_nested_zip(member: ZipInfo) -> bool:
    return member.filename.lower().endswith(ZIP_SUFFIX)


def _walk_zip(file: IO[bytes], budget: ArchiveBudget, depth: int) -> Iterator[ArchiveEntry]:
    if depth > MAX_ARCHIVE_DEPTH:
        raise ArchiveLimitError(f"zips nested more than {MAX_ARCHIVE_DEPTH} deep")
    with _open_zip(file) as archive:
        for member in _list_members(archive, budget):
            if not _is_nested_zip(member):
                yield ArchiveEntry(archive, member)
                continue
            try:
                with _extract_member(archive, member) as nested_file:
                    yield from _walk_zip(nested_file, budget, depth + 1)
            except (ArchiveMethodError, CorruptedFileError, EncryptedArchiveError):
                # As an entry it fails under its own name, and the other files are imported.
                yield ArchiveEntry(archive, member)


@contextmanager
def _extract_member(archive: ZipFile, member: ZipInfo) -> Iterator[IO[bytes]]:
    """Yield a copy, because seeking backward in a member decompresses it again from its start."""
    with TemporaryFile() as file:
        with _translate_zip_errors(), archive.open(member) as member_file:
            shutil.copyfileobj(member_file, file)
        yield file


def _open_zip(file: IO[bytes]) -> ZipFile:
    # ZipFile builds an object for every entry of the directory, which ends the file.
    file.seek(max(file.seek(0, io.SEEK_END) - DIRECTORY_SCAN_BYTES, 0))
    _check_file_count(file.read().count(DIRECTORY_ENTRY_SIGNATURE))
    with _translate_zip_errors():
        return ZipFile(file)


def _list_members(archive: ZipFile, budget: ArchiveBudget) -> list[ZipInfo]:
    members = [
        member
        for member in archive.infolist()
        if member.filename.lower().endswith((*RIDE_SUFFIXES, ZIP_SUFFIX))
        and not PurePosixPath(member.filename).name.startswith(MACOS_METADATA_PREFIX)
    ]
    if any(member.flag_bits & ENCRYPTED_FLAG for member in members):
        raise EncryptedArchiveError
    # zipfile bounds the memory of decompression only for these methods.
    if any(member.compress_type not in {ZIP_STORED, ZIP_DEFLATED} for member in members):
        raise ArchiveMethodError
    budget.add_members(members)
    return members


@contextmanager
def _translate_zip_errors() -> Iterator[None]:
    try:
        yield
    except ZIP_ERRORS as error:
        raise CorruptedFileError from error
