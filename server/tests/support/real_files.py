"""Real recordings with reference values. They hold GPS tracks, so they are kept out of the repo."""

import json
import os
from pathlib import Path

import pytest
from pytest import approx

DEFAULT_DIRECTORY = Path(__file__).parents[4] / "shared" / "rides"
RIDES_DIRECTORY = Path(os.environ.get("REAL_RIDES_DIRECTORY", DEFAULT_DIRECTORY))
# This skips the test module that imports this one.
if not RIDES_DIRECTORY.is_dir():
    pytest.skip("the real ride files are absent", allow_module_level=True)

REFERENCES = json.loads((RIDES_DIRECTORY / "expected.json").read_text())


def parametrize_references(*kinds):
    references = [reference for reference in REFERENCES if reference["kind"] in kinds]
    return pytest.mark.parametrize("expected", references, ids=lambda reference: reference["file"])


def approx_or_none(expected, **tolerances):
    return None if expected is None else approx(expected, **tolerances)
