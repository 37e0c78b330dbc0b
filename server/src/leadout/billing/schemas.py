from leadout.core.schemas import ApiModel


class TierLimitsResponse(ApiModel):
    """null means unlimited."""

    active_plan_count: int | None
    visible_workout_days: int | None
    weekly_message_count: int | None
    history_days: int
    forecast_days: int
    monthly_voice_s: int


class TiersResponse(ApiModel):
    free: TierLimitsResponse
    premium: TierLimitsResponse
