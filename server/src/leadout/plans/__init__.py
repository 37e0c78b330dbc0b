"""Plans, events and workouts, and the PlanChange through which each of them changes."""
