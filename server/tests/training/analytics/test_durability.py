from leadout.training.analytics.durability import compute_durability

BESTS = {300: 300, 1200: 260}


def test_score_is_the_mean_percentage_retained():
    assert compute_durability(BESTS, {300: 270, 1200: 208}, ftp_w=250).score == 85


def test_duration_without_a_hard_late_effort_is_left_out():
    assert compute_durability(BESTS, {300: 270, 1200: 170}, ftp_w=250).score == 90


def test_easy_finishes_give_no_score():
    assert compute_durability(BESTS, {300: 190, 1200: 170}, ftp_w=250) is None
