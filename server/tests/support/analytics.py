"""Builds best powers and routes."""

import numpy as np

from dev.demo.route import encode_route_gpx
from leadout.training.power_curve import CURVE_DURATIONS_S
from leadout.training.route.profile import build_profile

# Altitude in metres, by kilometre.
TWO_CLIMB_ROUTE = {0: 200, 10: 220, 16: 580, 26: 240, 40: 260, 48: 820, 60: 200}


def build_bests(critical_power_w=250, w_prime_j=20_000):
    """Return the bests of a rider who has ridden every duration all out."""
    return {
        duration_s: critical_power_w + w_prime_j / duration_s for duration_s in CURVE_DURATIONS_S
    }


def build_route_profile(altitude_m_by_km):
    distances_km, altitudes_m = np.array(list(altitude_m_by_km.items()), dtype=float).T
    return build_profile(distances_km * 1000, altitudes_m)


def build_route_gpx(altitude_m_by_km=TWO_CLIMB_ROUTE, waypoint_name_by_km=None):
    return encode_route_gpx(altitude_m_by_km, waypoint_name_by_km or {})
