"""Advice where the rider asked for no change. Options offer one instead of a proposal."""

from leadout.coach.language.requests import Request
from leadout.coach.replies import Reply
from leadout.coach.rider_data import RiderData
from leadout.coach.tools.fitness import TIRED_FORM, format_fitness
from leadout.coach.tools.knowledge import find_answer
from leadout.coach.tools.memories import describe_injury_caution
from leadout.coach.tools.options import LIGHTER_WEEK_OPTION, list_edit_options
from leadout.coach.tools.schedule import format_next_up, format_totals
from leadout.coach.tools.workouts import describe_day_without_workout
from leadout.coach.wording import format_workout_name, join_list, join_sentences
from leadout.training.dates import list_week_dates
from leadout.training.planner import ScheduledWorkout
from leadout.training.rounding import format_signed, round_half_up


def weigh_change(rider: RiderData, request: Request) -> Reply:
    names_workout = request.dates or request.workout_kind
    if not names_workout and (answer := find_answer(rider, request)):
        return answer
    dates = request.dates if names_workout else list_week_dates(rider.today)
    workouts = rider.find_workouts(dates, request.workout_kind)
    if not workouts:
        return weigh_event(rider, request) or describe_day_without_workout(rider, request)
    workout = next((item for item in workouts if item.is_key), workouts[0])
    form = rider.project_day(workout.date).form
    verdict = "so go easier if your legs agree" if form < TIRED_FORM else "fresh enough to ride it"
    text = join_sentences(
        f"{format_workout_name(workout, rider.today)} {format_importance(rider, workout)}.",
        f"You’d start it with Form at {format_signed(form)}, {verdict}.",
        format_skip_cost(rider, workouts),
        describe_injury_caution(rider),
    )
    return Reply(text, options=list_edit_options(rider, workout))


def weigh_event(rider: RiderData, request: Request) -> Reply | None:
    """Advise on the workout before the club ride or event on the request's day."""
    day = request.dates[0] if request.dates else rider.today
    events = rider.state.calendar.list_events(day)
    earlier = [item for item in rider.upcoming_workouts if item.is_ride and item.date < day]
    if not events or not earlier or day > rider.last_visible_date:
        return None
    workout = earlier[-1]
    form, rested_form = (rider.project_day(day, removed).form for removed in ([], [workout]))
    return Reply(
        f"As planned, you’d start {events[0].name} with Form at {format_signed(form)}. If you "
        f"expect a hard day, ease {format_workout_name(workout, rider.today)}. Without it "
        f"altogether, you’d start at {format_signed(rested_form)}.",
        options=list_edit_options(rider, workout),
    )


def format_importance(rider: RiderData, workout: ScheduledWorkout) -> str:
    if workout.is_key or "long" in rider.list_kinds(workout):
        role = "a key workout" if workout.is_key else "your longest of the week"
        return f"is {role}, so moving or shortening it beats skipping it"
    return "isn’t a key workout, so you can afford to lose it"


def format_skip_cost(rider: RiderData, workouts: list[ScheduledWorkout]) -> str:
    last_date = workouts[-1].date
    planned = rider.project_day(last_date)
    skipped = rider.project_day(last_date, removed=workouts)
    days = join_list(dict.fromkeys(f"{workout.date:%A}" for workout in workouts))
    return (
        f"Skipping {days} would leave your Fitness at {skipped.fitness:.1f} instead of "
        f"{planned.fitness:.1f}, while moving by a day costs almost nothing."
    )


def advise_on_tiredness(rider: RiderData, request: Request) -> Reply:
    workouts = rider.find_workouts(request.dates, None) or rider.upcoming_workouts
    reading = (
        "That is real training fatigue, so backing off is sensible."
        if rider.fitness.form < TIRED_FORM
        else "That isn’t heavy training fatigue, but sleep, food and stress count too."
    )
    text = join_sentences(format_fitness(rider), reading, format_next_up(rider))
    if not workouts:
        return Reply(text)
    options = [*list_edit_options(rider, workouts[0]), LIGHTER_WEEK_OPTION]
    return Reply(f"{text} Would you like to ease off?", options=options)


def advise_on_more_training(rider: RiderData, _request: Request) -> Reply:
    form = format_signed(rider.fitness.form)
    return Reply(
        join_sentences(
            f"Your Form is {form}, so I’d absorb the current work before adding more."
            if rider.fitness.form < TIRED_FORM
            else f"Your Form is {form}, so there’s room for extra easy riding.",
            format_totals(rider),
            "For a bigger plan, raise your availability. For a harder day, open the workout on "
            "Plan and swap it. Intervals also step up as you complete them.",
            describe_injury_caution(rider),
        )
    )


def advise_on_return(rider: RiderData, _request: Request) -> Reply:
    is_marked_off = rider.state.calendar.find_unavailable_period(rider.today) is not None
    return Reply(
        join_sentences(
            "Good to hear. After any time off, keep the first rides easy and see how you respond.",
            "You’re still marked as off, and you can end that on Plan." if is_marked_off else None,
            format_next_up(rider),
        )
    )


def advise_on_missed_workout(rider: RiderData, _request: Request) -> Reply:
    return Reply(
        join_sentences(
            "Don’t worry about it, and don’t cram it in: consistency over weeks counts for far "
            "more than any one workout. If a key one can be saved, Plan offers you a repair.",
            f"Your Fitness is {round_half_up(rider.fitness.fitness)}.",
            format_next_up(rider),
        )
    )
