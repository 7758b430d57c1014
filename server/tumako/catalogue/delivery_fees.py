import math

from tumako.core.context import get_settings


def calculate_delivery_fee(distance_meters: int) -> int | None:
    """Return the fee in ngwee, or None if `distance_meters` is beyond the delivery range."""
    settings = get_settings()
    if distance_meters > settings.delivery_max_distance_meters:
        return None
    kilometers = math.ceil(distance_meters / 1000)
    return settings.delivery_base_fee_ngwee + kilometers * settings.delivery_fee_per_kilometer_ngwee
