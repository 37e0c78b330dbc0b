"""Generates the GPX file of the Premium demo rider's event: 124 km over three passes."""

from collections.abc import Mapping

import numpy as np

from leadout.training.track import EARTH_RADIUS_M

ALTITUDE_M_BY_KM = {
    0: 320, 9: 365, 15: 350, 20: 405, 28.4: 867, 39: 440, 46: 495, 52: 450, 64.6: 1307,
    80: 545, 86: 605, 93: 535, 98: 565, 104.2: 1067, 117: 385, 124: 320,
}  # fmt: skip
SUMMIT_NAME_BY_KM = {28.4: "Larch Pass", 64.6: "High Saddle", 104.2: "Quarry Wall"}
POINT_COUNT = 1241
START_LATITUDE_DEG = 46


def build_route_gpx() -> bytes:
    distances_km = np.linspace(0, max(ALTITUDE_M_BY_KM), POINT_COUNT)
    altitudes_m = np.interp(distances_km, list(ALTITUDE_M_BY_KM), list(ALTITUDE_M_BY_KM.values()))
    altitudes_m += 7 * np.sin(distances_km * 1.7) + 2.5 * np.sin(distances_km * 4.3)
    altitude_m_by_km = dict(zip(distances_km, altitudes_m.round(1), strict=True))
    return encode_route_gpx(altitude_m_by_km, SUMMIT_NAME_BY_KM)


def encode_route_gpx(
    altitude_m_by_km: Mapping[float, float], waypoint_name_by_km: Mapping[float, str]
) -> bytes:
    """The route runs due north."""
    waypoints = "".join(
        f"<wpt {_format_position(distance_km)}><name>{name}</name></wpt>"
        for distance_km, name in waypoint_name_by_km.items()
    )
    points = "".join(
        f"<trkpt {_format_position(distance_km)}><ele>{altitude_m}</ele></trkpt>"
        for distance_km, altitude_m in altitude_m_by_km.items()
    )
    return f"<gpx>{waypoints}<trk><trkseg>{points}</trkseg></trk></gpx>".encode()


def _format_position(distance_km: float) -> str:
    latitude_deg = START_LATITUDE_DEG + np.degrees(distance_km * 1000 / EARTH_RADIUS_M)
    return f'lat="{latitude_deg:.6f}" lon="8"'
