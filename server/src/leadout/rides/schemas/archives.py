from uuid import UUID

from pydantic import Field

from leadout.core.schemas import ApiModel
from leadout.rides.models import ArchiveStatus, FileOutcome


class OutcomeCounts(ApiModel):
    imported: int = 0
    duplicate: int = 0
    skipped: int = 0
    failed: int = 0


class RideArchiveResponse(ApiModel):
    id: UUID
    name: str
    status: ArchiveStatus
    file_count: int | None
    processed_count: int
    error_message: str | None
    outcome_counts: OutcomeCounts = Field(default_factory=OutcomeCounts)


class ArchiveFileResponse(ApiModel):
    index: int
    name: str
    outcome: FileOutcome
    message: str | None
    ride_id: UUID | None
