from leadout.core.schemas import ApiModel


class DemoRider(ApiModel):
    email: str
    name: str
    description: str


NEW_RIDER = DemoRider(email="new@example.com", name="New rider", description="Starts at onboarding")
FREE_RIDER = DemoRider(
    email="free@example.com", name="Alex Moreno", description="Free, heart rate, a missed workout"
)
PREMIUM_RIDER = DemoRider(
    email="premium@example.com",
    name="Sam Keller",
    description="Premium, a year of rides, an A event",
)
DEMO_RIDERS = [NEW_RIDER, FREE_RIDER, PREMIUM_RIDER]
