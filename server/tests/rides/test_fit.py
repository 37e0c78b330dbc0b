import pytest
from pytest import approx

from leadout.rides import errors
from leadout.rides.files.reader import read_activity
from tests.support.ride_files import (
    START_AT,
    build_fit,
    build_records,
    build_session,
    encode_fit,
    get_time,
    summarize_file,
)


def build_timer_event(offset_s, event_type):
    return ("event", {"timestamp": get_time(offset_s), "event": "timer", "event_type": event_type})


def encode_with_developer_field(field_name, value, **record_fields):
    data_id = {"developer_data_index": 0}
    description = {
        **data_id,
        "field_definition_number": 0,
        "fit_base_type_id": 132,
        "field_name": field_name,
    }
    records = build_records(range(10), developer_fields={0: value}, **record_fields)
    return encode_fit(
        [("developer_data_id", data_id), ("field_description", description), *records],
        field_descriptions={
            0: {"developer_data_id_mesg": data_id, "field_description_mesg": description}
        },
    )


def test_duration_is_the_timer_time():
    content = encode_fit([*build_records(range(60), power=200), build_session(58)])

    assert summarize_file(content).duration_s == 58


def test_device_name_is_readable():
    assert read_activity(build_fit()).device_name == "Garmin Edge 530"


def test_seconds_in_a_timer_pause_are_removed():
    events = [build_timer_event(2, "stop_all"), build_timer_event(8, "start")]
    content = encode_fit([*build_records(range(10), power=200), *events])

    assert list(summarize_file(content).streams.elapsed_s) == [0, 1, 2, 8, 9]


def test_multisport_file_gives_only_its_cycling_leg():
    content = encode_fit(
        [
            build_session(60, sport="running"),
            build_session(120, get_time(60)),
            *build_records(range(60), power=350),
            *build_records(range(60, 180), power=200),
        ]
    )

    activity = read_activity(content)

    assert activity.start_at == get_time(60)
    assert list(activity.power_w) == [200] * 120


def test_native_field_outranks_a_developer_field_of_the_same_name():
    assert read_activity(encode_with_developer_field("power", 999, power=200)).power_w[0] == 200


def test_developer_power_is_used_where_there_is_no_native_power():
    assert read_activity(encode_with_developer_field("Power", 210)).power_w[0] == 210


def test_records_from_before_the_clock_was_set_are_ignored():
    unset_clock_record = ("record", {"timestamp": 500, "power": 200})
    content = encode_fit([unset_clock_record, *build_records(range(10), power=200)])

    assert read_activity(content).start_at == START_AT


def test_truncated_file_gives_its_recoverable_records():
    content = build_fit(duration_s=1000)

    assert summarize_file(content[: len(content) // 2]).duration_s == approx(500, abs=10)


def test_truncated_file_ignores_a_summary_of_the_whole_ride():
    content = encode_fit([build_session(1000), *build_records(range(1000), power=200)])

    assert summarize_file(content[: len(content) // 2]).duration_s == approx(500, abs=10)


def test_file_whose_header_was_never_finalised_is_read():
    content = build_fit()
    unfinished_content = content[:4] + bytes(4) + content[8:-2]

    assert summarize_file(unfinished_content).duration_s == 60


def test_file_cut_inside_a_record_is_read_although_its_header_states_its_size():
    content = encode_fit(build_records(range(60), power=200))[:-5]
    body_size = len(content) - content[0] - 2

    resized_content = content[:4] + body_size.to_bytes(4, "little") + content[8:]

    assert summarize_file(resized_content).duration_s == 59


def test_padding_after_the_checksum_is_ignored():
    assert summarize_file(build_fit() + bytes(100)).duration_s == 60


def test_one_flipped_bit_is_detected():
    content = bytearray(build_fit())
    content[len(content) // 2] ^= 1

    with pytest.raises(errors.CorruptedFileError):
        read_activity(bytes(content))


def test_header_of_an_unknown_size_is_refused():
    with pytest.raises(errors.RideFileError):
        read_activity(bytes([30]) + build_fit()[1:])


@pytest.mark.parametrize("sport", ["running", "swimming", "motorcycling", "rowing"])
def test_other_sport_is_refused_by_name(sport):
    with pytest.raises(errors.NotCyclingError, match=sport):
        read_activity(build_fit(sport=sport))


def test_generic_sport_with_power_is_a_ride():
    assert summarize_file(build_fit(sport="generic", power=200)).duration_s == 60


def test_generic_sport_with_only_heart_rate_is_refused():
    with pytest.raises(errors.NotCyclingError):
        read_activity(build_fit(sport="generic", heart_rate=120))


def test_gym_bike_is_an_indoor_ride():
    session = build_session(60, sport="fitness_equipment", sub_sport="indoor_cycling")

    assert read_activity(encode_fit([*build_records(range(60), power=200), session])).is_indoor


def test_e_bike_power_is_not_the_riders():
    assert read_activity(build_fit(sport="e_biking")).is_power_estimated


@pytest.mark.parametrize(
    ("file_type", "error_class"),
    [("course", errors.RouteFileError), ("workout", errors.NotActivityError)],
)
def test_file_of_another_type_is_refused(file_type, error_class):
    with pytest.raises(error_class):
        read_activity(encode_fit(build_records(range(60), distance=1), file_type))


def test_repeated_session_counts_once():
    content = build_fit()

    assert summarize_file(content * 2).duration_s == summarize_file(content).duration_s
