from dataclasses import replace
from datetime import date, timedelta

from dev.demo.conversations import FREE_CONVERSATION, PREMIUM_CONVERSATION, seed_conversation
from dev.demo.riders import FREE_RIDER, PREMIUM_RIDER
from dev.demo.route import build_route_gpx
from dev.demo.timeline import RiderTimeline, WeeklyRide
from dev.tiers import set_tier
from leadout.accounts.models import Tier
from leadout.accounts.users import find_user_by_email
from leadout.analytics.route_file import read_route
from leadout.analytics.route_storage import store_route
from leadout.core.context import open_context
from leadout.core.services import Services
from leadout.plans.decisions import accept_plan_change
from leadout.plans.events import propose_new_event
from leadout.plans.lifecycle import create_plan
from leadout.plans.queries import list_workouts_between
from leadout.plans.schemas.events import EventRequest
from leadout.plans.schemas.plans import PlanRequest
from leadout.training.dates import get_monday

CLUB_RIDE = WeeklyRide(6, "Valley CC club ride", 180, 0.64, has_attack=True)
PREMIUM_WEEKLY_RIDES = [
    WeeklyRide(1, "Tuesday hills", 70, 0.74, has_attack=True),
    WeeklyRide(2, "Lunch loop", 55, 0.62),
    WeeklyRide(3, "Reservoir tempo", 70, 0.74),
    WeeklyRide(5, "Lake road", 100, 0.64),
    CLUB_RIDE,
]
FREE_WEEKLY_RIDES = [
    WeeklyRide(1, "Canal path", 55, 0.64),
    WeeklyRide(3, "Orchard loop", 60, 0.7),
    WeeklyRide(5, "Café ride", 120, 0.62),
]


def seed_demo_riders(services: Services) -> None:
    """Create the demo riders that are absent. The new rider's account is created at sign-in."""
    today = services.clock.now().date()
    for rider, seed_rider in ((FREE_RIDER, seed_free_rider), (PREMIUM_RIDER, seed_premium_rider)):
        with open_context(services) as context:
            is_present = find_user_by_email(context, rider.email) is not None
        if is_present:
            continue
        print(f"Creating the demo rider {rider.name}…", flush=True)
        # Every session joins this transaction, so an interrupted seed leaves no partial rider.
        with services.engine.begin() as connection:
            seed_rider(replace(services, engine=connection), today)


def seed_free_rider(services: Services, today: date) -> None:
    plan_start = today - timedelta(days=16)
    timeline = RiderTimeline(services, FREE_RIDER.email, today - timedelta(weeks=7))
    timeline.update_profile(
        name=FREE_RIDER.name,
        birth_date=date(today.year - 41, 9, 3),
        weight_kg=64,
        thr_hr=162,
        max_hr=181,
        recent_weekly_hours=4,
        availability=build_availability([0, 60, 45, 60, 60, 120, 90]),
        disclaimer_accepted=True,
    )
    timeline.ride_without_plan(plan_start, FREE_WEEKLY_RIDES)
    with timeline.open_rider() as (context, user):
        create_plan(context, user, PlanRequest())
        past_workouts = list_workouts_between(context, user, plan_start, today - timedelta(days=1))
        missed_date = max(workout.date for workout in past_workouts if workout.is_key)
    timeline.follow_plan(missed_date)
    seed_conversation(timeline, FREE_CONVERSATION, services.clock.now())


def seed_premium_rider(services: Services, today: date) -> None:
    monday = get_monday(today)
    plan_start = monday - timedelta(weeks=6)
    timeline = RiderTimeline(services, PREMIUM_RIDER.email, today - timedelta(weeks=53))
    timeline.update_profile(
        name=PREMIUM_RIDER.name,
        birth_date=date(today.year - 36, 5, 14),
        sex="male",
        weight_kg=74,
        ftp_w=232,
        thr_hr=166,
        max_hr=186,
        recent_weekly_hours=5,
        availability=build_availability([0, 90, 60, 75, 75, 90, 180]),
        disclaimer_accepted=True,
    )
    timeline.ride_without_plan(today - timedelta(weeks=28), PREMIUM_WEEKLY_RIDES[2:])
    timeline.update_profile(ftp_w=241, weight_kg=73)
    timeline.ride_without_plan(plan_start - timedelta(weeks=4), PREMIUM_WEEKLY_RIDES)
    timeline.update_profile(ftp_w=250, weight_kg=72)
    timeline.ride_without_plan(plan_start, PREMIUM_WEEKLY_RIDES)
    create_event_plan(timeline, plan_start, event_date=monday + timedelta(weeks=9, days=5))
    timeline.follow_plan(today, CLUB_RIDE)
    seed_conversation(timeline, PREMIUM_CONVERSATION, services.clock.now())


def create_event_plan(timeline: RiderTimeline, start_monday: date, event_date: date) -> None:
    goal_event = {
        "name": "Three Passes Fondo",
        "date": event_date,
        "priority": "A",
        "kind": "event",
        "discipline": "gran_fondo",
        "duration_s": 5 * 3600,
    }
    club_event = EventRequest(
        name=CLUB_RIDE.name,
        date=start_monday + timedelta(days=CLUB_RIDE.weekday),
        priority="C",
        kind="club",
        duration_s=CLUB_RIDE.duration_minutes * 60,
        start_time="09:30",
        repeats_weekly=True,
    )
    with timeline.open_rider() as (context, user):
        set_tier(context, user, Tier.PREMIUM)
        plan = create_plan(context, user, PlanRequest(goal_event=goal_event))
        accept_plan_change(context, user, propose_new_event(context, user, club_event))
        assert plan.goal_event is not None
        store_route(context, plan.goal_event, "three-passes.gpx", read_route(build_route_gpx()))


def build_availability(weekday_minutes: list[int]) -> list[dict[str, int]]:
    return [
        {"weekday": weekday, "max_minutes": minutes}
        for weekday, minutes in enumerate(weekday_minutes)
    ]
