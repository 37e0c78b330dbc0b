"""The platforms that a rider can connect."""

from enum import StrEnum


class Provider(StrEnum):
    STRAVA = "strava"
    GARMIN = "garmin"
    WAHOO = "wahoo"


PROVIDER_NAMES = {
    Provider.STRAVA: "Strava",
    Provider.GARMIN: "Garmin Connect",
    Provider.WAHOO: "Wahoo",
}
