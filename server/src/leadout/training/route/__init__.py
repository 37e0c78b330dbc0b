"""How to ride a route: its climbs, a power target for each, the finish time and fuel."""
