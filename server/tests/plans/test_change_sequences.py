import os
from random import Random

import pytest

from tests.plans.calendar_rules import list_broken_rules
from tests.plans.random_rider import RandomRider
from tests.support.plans import create_plan

SEQUENCE_COUNT = int(os.environ.get("SEQUENCE_COUNT", "2"))
STEP_COUNT = 50


@pytest.mark.parametrize("seed", range(SEQUENCE_COUNT))
def test_no_sequence_of_requests_breaks_a_rule(create_rider, clock, seed):
    random = Random(seed)
    client = create_rider(tier=["free", "premium"][seed % 2], strengthEnabled=random.random() < 0.7)
    create_plan(client, random.choice([None, 9, 40]))
    rider = RandomRider(client, clock, random)
    action_names = []

    for _ in range(STEP_COUNT):
        action_names.append(rider.run_action())

        assert list_broken_rules(client, rider.overriding_ids) == [], " ".join(action_names)
