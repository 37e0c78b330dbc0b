"""The reasons why a recording is refused. Each message names the cause."""

from typing import Any

from leadout.core.errors import InvalidInputError
from leadout.rides.limits import MAX_RECORDED_HOURS
from leadout.training.ride_streams import MAX_HOLD_S


class RideFileError(InvalidInputError):
    """A subclass sets code and template. The arguments fill the template's placeholders."""

    template: str

    def __init__(self, *values: object) -> None:
        super().__init__(self.code, self.template.format(*values))
        self._values = values

    def __reduce__(self) -> tuple[Any, ...]:
        """Allow the error to be pickled back from a decoder process."""
        return type(self), self._values


class NotRideError(RideFileError):
    """The file is valid, but holds something other than a ride."""


class NotCyclingError(NotRideError):
    code = "not_cycling"
    template = "This activity isn’t a ride: its sport is “{:.40}”. Leadout imports cycling only."


class RouteFileError(NotRideError):
    code = "route_file"
    template = "This is a planned route with no recorded times, not a ride."


class NotActivityError(NotRideError):
    code = "not_activity"
    template = "This FIT file holds a workout, settings or health data, not a recorded ride."


class EmptyFileError(RideFileError):
    code = "empty_file"
    template = "This file is empty."


class UnsupportedFileError(RideFileError):
    code = "unsupported_file"
    template = "This isn’t a {} file."


class CorruptedFileError(RideFileError):
    code = "corrupted_file"
    template = "This file is corrupted. Export it again from your device or platform."


class MalformedXmlError(CorruptedFileError):
    template = "This file is corrupted at line {}. Export it again from your device or platform."


class FileTooLargeError(RideFileError):
    code = "too_large"
    template = "This file is too large. The limit is {} MB, uncompressed."


class XmlEntityError(RideFileError):
    code = "xml_entities"
    template = "This file declares XML entities or a DTD, which ride files don’t use."


class NoRideDataError(RideFileError):
    code = "no_ride_data"
    template = "This file has no recorded ride data."


class MultipleRidesError(RideFileError):
    code = "multiple_rides"
    template = "This file holds several rides. Export each ride as its own file."


class RideTooLongError(RideFileError):
    code = "ride_too_long"
    template = f"This recording is too long. The limit is {MAX_RECORDED_HOURS} hours of data."


class SparseRecordingError(RideFileError):
    code = "sparse_recording"
    template = (
        f"This file’s points are over {MAX_HOLD_S} seconds apart, so its riding time is unknown. "
        "Add the ride manually."
    )


class InvalidStartError(RideFileError):
    code = "invalid_start"
    template = "This ride’s date is in the future, or before 1990."


class MultipleFilesError(RideFileError):
    code = "multiple_files"
    template = "This zip holds several files. Import it as an archive."


class EmptyArchiveError(RideFileError):
    code = "empty_archive"
    template = "This zip holds no FIT, TCX or GPX files."


class EncryptedArchiveError(RideFileError):
    code = "encrypted_archive"
    template = "This zip is password-protected. Zip the files again without a password."


class ArchiveMethodError(RideFileError):
    code = "unsupported_compression"
    template = "This zip uses an unusual compression method. Zip the files again with Deflate."


class ArchiveLimitError(RideFileError):
    code = "archive_too_large"
    template = "This zip is too large to import: it holds {}."


class InterruptedImportError(RideFileError):
    code = "import_interrupted"
    template = "This import kept stopping before the end. The rides imported so far are saved."
