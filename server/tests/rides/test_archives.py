import gzip

import pytest
from sqlalchemy import func, select

from leadout.core.context import open_context
from leadout.rides import archives
from leadout.rides.files import archive as archive_reader
from leadout.rides.models import ArchiveChunk
from leadout.workflows import import_archive
from tests.support.ride_files import build_fit, build_gpx, build_zip, get_time
from tests.support.rides import list_rides, upload_file

DAILY_RIDES = {f"{day}.fit": build_fit(start_at=get_time(-day * 86400)) for day in range(12)}


@pytest.fixture
def limit_job_to_ten_files(monkeypatch):
    monkeypatch.setattr(import_archive, "MAX_BATCH_FILE_COUNT", 10)
    monkeypatch.setattr(import_archive, "JOB_DURATION_S", 0)


def upload_archive(rider, content_by_name):
    return upload_file(rider, build_zip(content_by_name), "export.zip", "/ride-archives").json()


def get_archive(rider):
    return rider.get("/ride-archives").json()["items"][0]


def get_files(rider, **params):
    return rider.get(f"/ride-archives/{get_archive(rider)['id']}/files", params=params).json()


def get_outcomes(rider):
    return {file["name"]: file["outcome"] for file in get_files(rider)["items"]}


def test_each_file_gets_its_own_result(rider, run_jobs):
    upload_archive(
        rider,
        {
            "activities/RIDE.FIT.GZ": gzip.compress(build_fit()),
            "activities/copy.gpx": build_gpx(),
            "activities/run.fit": build_fit(sport="running"),
            "activities/empty.tcx": b"",
            "__MACOSX/activities/._run.fit": b"metadata",
            "media/photo.jpg": b"photo",
        },
    )

    run_jobs()

    assert get_outcomes(rider) == {
        "RIDE.FIT.GZ": "imported",
        "copy.gpx": "duplicate",
        "run.fit": "skipped",
        "empty.tcx": "failed",
    }


@pytest.mark.usefixtures("limit_job_to_ten_files")
def test_progress_is_reported_between_jobs(rider, services):
    archive = upload_archive(rider, DAILY_RIDES)

    import_archive.import_archive(services, archive["id"])

    archive = get_archive(rider)
    assert (archive["status"], archive["processedCount"], archive["fileCount"]) == (
        "importing",
        10,
        12,
    )


@pytest.mark.usefixtures("limit_job_to_ten_files")
def test_import_continues_across_jobs_and_chunks(rider, run_jobs, monkeypatch):
    monkeypatch.setattr(archives, "CHUNK_BYTES", 500)
    upload_archive(rider, DAILY_RIDES)

    run_jobs()

    archive = get_archive(rider)
    assert (archive["status"], archive["outcomeCounts"]["imported"]) == ("done", 12)


def test_nested_zips_are_imported(rider, run_jobs):
    upload_archive(rider, {"DI_CONNECT/UploadedFiles_0-_Part1.zip": build_zip(DAILY_RIDES)})

    run_jobs()

    assert len(list_rides(rider)) == 12


def test_corrupted_nested_zip_fails_without_stopping_the_import(rider, run_jobs):
    upload_archive(rider, {"part1.zip": build_zip(DAILY_RIDES)[:2000], "ride.fit": build_fit()})

    run_jobs()

    assert get_outcomes(rider) == {"part1.zip": "failed", "ride.fit": "imported"}


def test_zips_nested_too_deep_fail_and_store_no_ride(rider, run_jobs):
    deepest = build_zip({"ride.fit": build_fit()})
    upload_archive(
        rider, {**DAILY_RIDES, "2.zip": build_zip({"3.zip": build_zip({"4.zip": deepest})})}
    )

    run_jobs()

    assert "nested more than 3 deep" in get_archive(rider)["errorMessage"]
    assert list_rides(rider) == []


@pytest.mark.parametrize("limit_name", ["MAX_ARCHIVE_FILE_COUNT", "MAX_ARCHIVE_CONTENT_BYTES"])
def test_oversized_archive_is_refused_at_upload(rider, monkeypatch, limit_name):
    monkeypatch.setattr(archive_reader, limit_name, 5)

    assert upload_archive(rider, DAILY_RIDES)["code"] == "archive_too_large"
    assert rider.get("/ride-archives").json()["items"] == []


def test_files_of_any_type_count_toward_the_limit(rider, monkeypatch):
    monkeypatch.setattr(archive_reader, "MAX_ARCHIVE_FILE_COUNT", 5)
    photos = {f"{index}.jpg": b"" for index in range(6)}

    assert upload_archive(rider, photos)["code"] == "archive_too_large"


def test_zip_bomb_is_refused_at_upload(rider, monkeypatch):
    monkeypatch.setattr(archive_reader, "MAX_FILE_BYTES", 1000)

    assert "100 times its own size" in upload_archive(rider, {"ride.fit": bytes(10**6)})["message"]


def test_archive_without_ride_files_is_refused_at_upload(rider):
    assert upload_archive(rider, {"photo.jpg": b"photo"})["code"] == "empty_archive"


def test_partly_downloaded_archive_is_refused_at_upload(rider):
    response = upload_file(rider, build_zip(DAILY_RIDES)[:2000], url="/ride-archives")

    assert response.json()["code"] == "corrupted_file"


def test_fourth_concurrent_archive_is_refused(rider):
    for _ in range(3):
        upload_archive(rider, DAILY_RIDES)

    assert upload_archive(rider, DAILY_RIDES)["code"] == "too_many_imports"


def test_lost_job_is_enqueued_again(rider, services, clock, run_periodic_jobs):
    upload_archive(rider, DAILY_RIDES)
    services.job_queue.pending_jobs.clear()
    clock.advance_time(minutes=4)

    run_periodic_jobs()

    assert get_archive(rider)["status"] == "done"


def test_repeated_job_has_no_second_effect(rider, services, run_jobs):
    archive = upload_archive(rider, DAILY_RIDES)
    services.job_queue.enqueue_job(archives.IMPORT_JOB_NAME, archive["id"])

    run_jobs()

    assert get_archive(rider)["processedCount"] == 12


def test_deleting_an_archive_stops_its_import(rider, run_jobs):
    archive = upload_archive(rider, DAILY_RIDES)

    rider.delete(f"/ride-archives/{archive['id']}")
    run_jobs()

    assert list_rides(rider) == []


def test_uploaded_bytes_are_deleted_after_the_import(rider, services, run_jobs):
    upload_archive(rider, DAILY_RIDES)

    run_jobs()

    with open_context(services) as context:
        assert context.session.scalar(select(func.count(ArchiveChunk.index))) == 0


def test_results_are_paged(rider, run_jobs, monkeypatch):
    monkeypatch.setattr(archives, "FILE_PAGE_SIZE", 10)
    upload_archive(rider, DAILY_RIDES)
    run_jobs()

    last_page = get_files(rider, cursor=get_files(rider)["nextCursor"])

    assert [file["name"] for file in last_page["items"]] == ["10.fit", "11.fit"]
