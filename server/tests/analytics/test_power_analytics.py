from pytest import approx

from tests.support.plans import format_day
from tests.support.responses import read_json
from tests.support.rides import post_ride, update_ride

EASY_15_MINUTES = [100] * 900


def post_power(rider, day_index, power_w):
    return post_ride(rider, f"{format_day(day_index)}T05:00:00Z", len(power_w), power_w)


def post_test_ride(rider, day_index=-10, three_minute_w=350):
    """The default efforts fit a critical power of 250 W and a W′ of 18 kJ."""
    efforts_w = [three_minute_w] * 180 + EASY_15_MINUTES * 2 + [275] * 720
    return post_power(rider, day_index, efforts_w)


def get_analytics(rider):
    return read_json(rider.get("/analytics"))


def get_ride_analytics(rider, ride):
    return read_json(rider.get(f"/rides/{ride['id']}/analytics"))


def test_rider_without_rides_has_no_analytics(premium_rider):
    analytics = get_analytics(premium_rider)

    assert {name for name, value in analytics.items() if value} == {
        "durabilityWorkKj",
        "missingProfileDurationsS",
    }


def test_3_and_12_minute_efforts_give_critical_power_and_w_prime(premium_rider):
    post_test_ride(premium_rider)

    assert get_analytics(premium_rider)["powerModel"] == {"criticalPowerW": 250, "wPrimeJ": 18_000}


def test_efforts_older_than_90_days_count_only_in_the_years_curve(premium_rider):
    post_test_ride(premium_rider, day_index=-90)

    analytics = get_analytics(premium_rider)

    assert analytics["powerModel"] is None
    assert analytics["powerCurve"][0] == {"durationS": 1, "recentWatts": None, "yearWatts": 350}


def test_excluded_power_is_not_analysed(premium_rider):
    ride = post_test_ride(premium_rider)

    update_ride(premium_rider, ride, isPowerExcluded=True)

    assert get_analytics(premium_rider)["powerCurve"] == []
    assert get_ride_analytics(premium_rider, ride)["balance"] is None


def test_balance_chart_keeps_the_lowest_point(premium_rider):
    post_test_ride(premium_rider)
    ride = post_power(premium_rider, -1, EASY_15_MINUTES * 4 + [350] * 91 + EASY_15_MINUTES * 4)

    balance = get_ride_analytics(premium_rider, ride)["balance"]

    assert len(balance["balancesJ"]) <= 240
    assert min(balance["balancesJ"]) == 18_000 - 9100


def test_breakthrough_appears_on_its_ride_and_in_the_list(premium_rider):
    post_test_ride(premium_rider)
    ride = post_test_ride(premium_rider, day_index=-1, three_minute_w=375)

    [breakthrough] = get_analytics(premium_rider)["breakthroughs"]

    assert (breakthrough["watts"], breakthrough["predictedWatts"]) == approx((375, 350))
    assert get_ride_analytics(premium_rider, ride)["breakthrough"] == breakthrough


def test_later_rides_leave_a_rides_balance_unchanged(premium_rider):
    ride = post_test_ride(premium_rider)
    expected = get_ride_analytics(premium_rider, ride)

    post_test_ride(premium_rider, day_index=-1, three_minute_w=400)

    assert get_ride_analytics(premium_rider, ride) == expected


def test_hard_effort_late_in_a_long_ride_gives_a_durability_score(premium_rider):
    post_power(premium_rider, -1, [300] * 300 + [150] * 7200 + [270] * 300)

    assert get_analytics(premium_rider)["durability"]["score"] == 90


def test_rider_without_a_weight_has_no_profile(create_rider):
    rider = create_rider(tier="premium", weightKg=None)
    post_power(rider, -1, [900] * 5 + [450] * 55 + [280] * 240 + [220] * 900)

    analytics = get_analytics(rider)

    assert (analytics["riderProfile"], analytics["missingProfileDurationsS"]) == (None, [])
