from pytest import approx

from leadout.analytics.route_file import read_route
from leadout.training.route.climbs import detect_climbs
from tests.support.real_files import RIDES_DIRECTORY, approx_or_none, parametrize_references


def read_real_route(name):
    return read_route((RIDES_DIRECTORY / name).read_bytes())


@parametrize_references("route")
def test_route_matches_its_reference_values(expected):
    route = read_real_route(expected["file"])

    assert route.profile.distance_m == approx(expected["distance_m"], rel=0.01)
    assert route.elevation_gain_m == approx_or_none(expected["elevation_gain_m"], rel=0.2)


def test_old_la_honda_is_one_climb_between_its_waypoints():
    route = read_real_route("route_road_climb.gpx")
    distance_m_by_name = {waypoint.name: waypoint.distance_m for waypoint in route.waypoints}

    climb = max(detect_climbs(route.profile), key=lambda climb: climb.gain_m)

    assert climb.start_m == approx(distance_m_by_name["OLH Start"], abs=400)
    assert climb.end_m == approx(distance_m_by_name["OLH End"], abs=400)
