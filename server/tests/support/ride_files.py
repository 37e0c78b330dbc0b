"""Builds ride files. FIT files come from Garmin's encoder, which is independent of the decoder."""

import io
from datetime import UTC, datetime, timedelta
from zipfile import ZIP_DEFLATED, ZipFile

from garmin_fit_sdk import Encoder, Profile

from leadout.rides.files.reader import read_activity
from leadout.rides.summary import summarize_activity

START_AT = datetime(2027, 4, 11, 8, tzinfo=UTC)


def get_time(offset_s, start_at=START_AT):
    return start_at + timedelta(seconds=offset_s)


def encode_fit(messages, file_type="activity", field_descriptions=None):
    """messages is a list of (message name, fields)."""
    encoder = Encoder(field_descriptions)
    file_id = {"type": file_type, "manufacturer": "garmin", "product": 3121}
    for name, fields in [("file_id", file_id), *messages]:
        encoder.on_mesg(Profile["mesg_num"][name.upper()], fields)
    return bytes(encoder.close())


def build_records(offsets_s, start_at=START_AT, **fields):
    return [("record", {"timestamp": get_time(offset, start_at), **fields}) for offset in offsets_s]


def build_session(duration_s, start_at=START_AT, sport="cycling", **fields):
    times = {"total_elapsed_time": duration_s, "total_timer_time": duration_s}
    return ("session", {"start_time": start_at, "sport": sport, **times, **fields})


def build_fit(duration_s=60, start_at=START_AT, sport="cycling", **record_fields):
    records = build_records(range(duration_s), start_at, **(record_fields or {"power": 200}))
    return encode_fit([*records, build_session(duration_s, start_at, sport)])


def build_gpx(offsets_s=range(60), extensions="<power>200</power>", sport="cycling", name="Loop"):
    """The track runs north at 0.0001 degrees, or 11.1 m, a second."""
    points = "".join(
        f'<trkpt lat="{47 + offset / 10_000:.6f}" lon="8.0"><ele>400.5</ele>'
        f"<time>{get_time(offset).isoformat()}</time>"
        f"<extensions>{extensions}</extensions></trkpt>\n"
        for offset in offsets_s
    )
    return (
        '<?xml version="1.0" encoding="UTF-8"?>\n'
        '<gpx xmlns="http://www.topografix.com/GPX/1/1" xmlns:vendor="urn:vendor">\n'
        f"<trk><name>{name}</name><type>{sport}</type><trkseg>\n{points}</trkseg></trk></gpx>\n"
    ).encode()


def build_tcx_activity(offsets_s=range(60), sport="Biking"):
    points = "".join(
        f"<Trackpoint><Time>{get_time(offset).isoformat()}</Time>"
        f"<DistanceMeters>{offset * 2}</DistanceMeters>"
        "<HeartRateBpm><Value>140</Value></HeartRateBpm>"
        '<Extensions><TPX xmlns="urn:vendor"><Watts>200</Watts></TPX></Extensions></Trackpoint>\n'
        for offset in offsets_s
    )
    return (
        f'<Activity Sport="{sport}"><Lap StartTime="{START_AT.isoformat()}">'
        f"<TotalTimeSeconds>900</TotalTimeSeconds><Track>\n{points}</Track></Lap></Activity>"
    )


def build_tcx(*activities):
    return (
        '<?xml version="1.0" encoding="UTF-8"?>\n<TrainingCenterDatabase '
        'xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">\n'
        f"<Activities>{''.join(activities) or build_tcx_activity()}</Activities>"
        "</TrainingCenterDatabase>\n"
    ).encode()


def build_zip(content_by_name):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for name, content in content_by_name.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def summarize_file(content):
    return summarize_activity(read_activity(content))
