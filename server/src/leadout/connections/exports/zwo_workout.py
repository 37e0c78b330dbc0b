"""Encodes a workout as a Zwift workout file, whose targets are always fractions of FTP."""

from xml.etree.ElementTree import Element, SubElement, indent, tostring

from leadout.connections.exports.device_workout import DeviceStep, DeviceWorkout
from leadout.training.thresholds import TargetMode


def encode_zwo_workout(workout: DeviceWorkout) -> bytes:
    root = Element("workout_file")
    SubElement(root, "author").text = "Leadout"
    SubElement(root, "name").text = workout.name
    SubElement(root, "description").text = workout.description
    SubElement(root, "sportType").text = "bike"
    SubElement(root, "workout").extend(_build_segment(step) for step in workout.steps)
    indent(root)
    return tostring(root, encoding="unicode").encode()


def _build_segment(step: DeviceStep) -> Element:
    if step.ftp_fraction is None:
        segment = Element("FreeRide", Duration=str(step.duration_s))
    else:
        power = f"{step.ftp_fraction:.3f}"
        segment = Element("SteadyState", Duration=str(step.duration_s), Power=power)
    if step.cadence_rpm:
        segment.set("Cadence", str(sum(step.cadence_rpm) // 2))
    is_power = step.target_kind is TargetMode.POWER
    message = step.cue if is_power else f"{step.cue} ({step.format_target()})"
    SubElement(segment, "textevent", timeoffset="0", message=message)
    return segment
