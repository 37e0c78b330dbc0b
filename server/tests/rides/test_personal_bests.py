from tests.support.ride_files import build_fit
from tests.support.rides import get_ride, list_rides, post_ride, update_ride, upload_file


def post_effort(rider, watts, date="2027-04-12"):
    return post_ride(rider, f"{date}T06:00:00Z", duration_s=1200, power=watts)


def get_best_watts(rider):
    bests = rider.get("/personal-bests").json()["items"]
    return {best["durationS"]: best["watts"] for best in bests}


def list_prompts(rider):
    return [ride["ftpPrompt"] for ride in list_rides(rider) if ride["ftpPrompt"]]


def test_bests_cover_the_durations_that_fit_the_ride(rider):
    post_ride(rider, duration_s=300, power=[800] * 5 + [200] * 295)

    assert get_best_watts(rider) == {5: 800, 60: 250, 300: 210}


def test_new_best_names_the_one_that_it_beat(rider):
    post_effort(rider, 200, "2027-04-10")

    best = post_effort(rider, 220)["personalBests"][-1]

    assert (best["durationS"], best["watts"], best["previousWatts"]) == (1200, 220, 200)


def test_equal_power_is_not_a_new_best(rider):
    post_effort(rider, 200, "2027-04-10")

    assert post_effort(rider, 200)["personalBests"] == []


def test_stronger_late_upload_removes_the_bests_of_later_rides(rider):
    later_ride = post_effort(rider, 200)

    post_effort(rider, 240, "2027-04-01")

    assert get_ride(rider, later_ride)["personalBests"] == []


def test_deleting_a_ride_restores_the_next_best(rider):
    strongest_ride = post_effort(rider, 240, "2027-04-01")
    post_effort(rider, 200)

    rider.delete(f"/rides/{strongest_ride['id']}")

    assert get_best_watts(rider)[1200] == 200


def test_excluded_power_sets_no_best(rider):
    update_ride(rider, post_effort(rider, 900), isPowerExcluded=True)

    assert get_best_watts(rider) == {}


def test_including_power_again_restores_its_bests(rider):
    ride = update_ride(rider, post_effort(rider, 240), isPowerExcluded=True)

    update_ride(rider, ride, isPowerExcluded=False)

    assert get_best_watts(rider)[1200] == 240


def test_e_bike_power_sets_no_best(rider):
    upload_file(rider, build_fit(sport="e_biking", power=500)).raise_for_status()

    assert get_best_watts(rider) == {}


def test_20_minute_best_3_percent_above_ftp_prompts(rider):
    prompt = post_effort(rider, 272)["ftpPrompt"]

    assert prompt == {"bestPowerW": 272, "suggestedFtpW": 258, "currentFtpW": 250}


def test_20_minute_best_just_under_3_percent_does_not_prompt(rider):
    assert post_effort(rider, 271)["ftpPrompt"] is None


def test_several_strong_rides_raise_one_prompt(rider):
    for day, watts in [(1, 280), (2, 300), (3, 290)]:
        post_effort(rider, watts, f"2027-04-0{day}")

    assert [prompt["suggestedFtpW"] for prompt in list_prompts(rider)] == [285]


def test_implausible_power_does_not_prompt(rider):
    assert post_effort(rider, 900)["ftpPrompt"] is None


def test_old_ride_does_not_prompt(rider):
    assert post_effort(rider, 320, "2026-09-01")["ftpPrompt"] is None


def test_accepting_ends_the_prompt(rider):
    prompt = post_effort(rider, 300)["ftpPrompt"]

    rider.put("/me", json={"ftpW": prompt["suggestedFtpW"]})

    assert list_prompts(rider) == []


def test_dismissed_prompt_stays_dismissed_for_a_weaker_ride(rider):
    post_effort(rider, 300, "2027-04-10")
    rider.delete("/ftp-prompt")

    post_effort(rider, 290)

    assert list_prompts(rider) == []


def test_dismissed_prompt_returns_for_a_stronger_ride(rider):
    post_effort(rider, 300, "2027-04-10")
    rider.delete("/ftp-prompt")

    assert post_effort(rider, 320)["ftpPrompt"]["suggestedFtpW"] == 304


def test_lowering_ftp_does_not_prompt_from_earlier_rides(rider):
    post_effort(rider, 260, "2027-04-10")

    rider.put("/me", json={"ftpW": 220})

    assert list_prompts(rider) == []
