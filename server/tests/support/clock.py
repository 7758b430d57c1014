from tumako.core.context import get_gateways
from tumako.core.tasks import run_periodic_tasks


def advance_time(**duration):
    """Move the clock, then run the periodic tasks once."""
    get_gateways().clock.advance(**duration)
    run_periodic_tasks()
