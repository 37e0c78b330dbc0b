"""The synthetic activities that the stand-ins serve."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cached_property

from garmin_fit_sdk import Encoder, Profile

SAMPLE_INTERVAL_S = 2
SPEED_M_PER_S = 8.2
CLIMB_PERIOD_S = 900


@dataclass(frozen=True)
class PlatformActivity:
    start_at: datetime
    duration_s: int = 3600
    avg_power_w: int = 180
    name: str = "Rolling hills"
    is_cycling: bool = True

    @property
    def distance_m(self) -> float:
        return self.duration_s * SPEED_M_PER_S

    @cached_property
    def streams(self) -> dict[str, list[float]]:
        """The samples, under Strava's stream names."""
        times_s = range(0, self.duration_s, SAMPLE_INTERVAL_S)
        phases = [2 * math.pi * time_s / CLIMB_PERIOD_S for time_s in times_s]
        return {
            "time": list(times_s),
            "watts": [round(self.avg_power_w * (1 + 0.2 * math.sin(phase))) for phase in phases],
            "heartrate": [round(138 + 12 * math.sin(phase - 0.3)) for phase in phases],
            "cadence": [round(88 - 6 * math.sin(phase)) for phase in phases],
            "distance": [time_s * SPEED_M_PER_S for time_s in times_s],
            "altitude": [round(180 - 45 * math.cos(phase), 1) for phase in phases],
        }

    def encode_fit(self, manufacturer: str) -> bytes:
        numbers = Profile["mesg_num"]
        encoder = Encoder()
        file_id = {"type": "activity", "manufacturer": manufacturer, "time_created": self.start_at}
        encoder.on_mesg(numbers["FILE_ID"], file_id)
        field_names = ("power", "heart_rate", "cadence", "distance", "altitude")
        for time_s, *values in zip(*self.streams.values(), strict=True):
            record = dict(zip(field_names, values, strict=True))
            record["timestamp"] = self.start_at + timedelta(seconds=time_s)
            encoder.on_mesg(numbers["RECORD"], record)
        session = {
            "timestamp": self.start_at + timedelta(seconds=self.duration_s),
            "start_time": self.start_at,
            "sport": "cycling" if self.is_cycling else "running",
            "total_elapsed_time": self.duration_s,
            "total_timer_time": self.duration_s,
            "total_distance": self.distance_m,
        }
        encoder.on_mesg(numbers["SESSION"], session)
        return bytes(encoder.close())
