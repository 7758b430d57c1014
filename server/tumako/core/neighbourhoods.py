"""Area names for pins. There is no geocoding."""

from tumako.core.geo import Point, calculate_distance_meters

# Each position is the health facility named after the area in the Ministry of Health's
# Master Facility List.
NEIGHBOURHOODS = {
    "Bauleni": Point(-15.4468, 28.3735),
    "Chawama": Point(-15.4617, 28.2829),
    "Chelstone": Point(-15.3677, 28.3833),
    "Chilenje": Point(-15.4496, 28.3379),
    "Kabwata": Point(-15.4350, 28.3087),
    "Kalingalinga": Point(-15.4066, 28.3301),
    "Kamwala": Point(-15.4285, 28.2897),
    "Kanyama": Point(-15.4282, 28.2609),
    "Makeni": Point(-15.4630, 28.2447),
    "Mandevu": Point(-15.3720, 28.2892),
    "Matero": Point(-15.3816, 28.2635),
    "Mtendere": Point(-15.4023, 28.3575),
    "Ng'ombe": Point(-15.3673, 28.3239),
    "Chingola": Point(-12.5257, 27.8596),
    "Kitwe": Point(-12.7975, 28.2091),
    "Ndola": Point(-12.9702, 28.6337),
}
MAX_NEIGHBOURHOOD_DISTANCE_METERS = 12_000


def find_neighbourhood(point: Point) -> str | None:
    """Return the nearest listed area, or None when `point` is far from all of them."""
    distance_meters, name = min(
        (calculate_distance_meters(point, center), name) for name, center in NEIGHBOURHOODS.items()
    )
    return name if distance_meters <= MAX_NEIGHBOURHOOD_DISTANCE_METERS else None
