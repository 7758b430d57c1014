from datetime import timedelta

from dev.routes import get_adjustable_clock


def rewind_clock(age: timedelta) -> None:
    """Set the clock to `age` before the real time."""
    get_adjustable_clock().set_offset(-age)


def advance_clock(duration: timedelta) -> None:
    clock = get_adjustable_clock()
    clock.set_offset(clock.get_offset() + duration)
