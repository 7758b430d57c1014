"""The console's template filters."""

import re
from datetime import date, datetime

import phonenumbers

from tumako.core.context import get_now
from tumako.core.local_time import LUSAKA
from tumako.core.money import format_kwacha

# Identifiers whose label is not simply their words.
LABELS = {
    "badge": "Verified badge",
    "behaviour": "Rude or unsafe behaviour",
    "duplicate_nrc": "NRC on another account",
    "foreign_nrc": "NRC does not end in 1",
    "mtn": "MTN",
    "nrc_back": "Back of NRC",
    "nrc_front": "Front of NRC",
    "request": "Shopping request",
    "catalogue": "Store order",
    "success": "Paid",
}

IDENTIFIERS_BY_TONE = {
    "success": {"approved", "available", "delivered", "listed", "paid", "success", "verified"},
    "warning": {"open", "overdue", "pending", "submitted"},
    "danger": {"failed", "rejected", "suspended"},
    "neutral": {"cancelled", "deleted", "dismissed", "draft", "expired", "resolved"},
}


def format_label(identifier: str) -> str:
    return LABELS.get(identifier) or identifier.replace("_", " ").capitalize()


def get_tone(identifier: str) -> str:
    """Return the colour of a status badge. A status that is in progress is `info`."""
    return next(
        (tone for tone, identifiers in IDENTIFIERS_BY_TONE.items() if identifier in identifiers),
        "info",
    )


def format_date(day: date) -> str:
    return f"{day.day} {day:%b %Y}"


def format_time(timestamp: datetime) -> str:
    local_time = timestamp.astimezone(LUSAKA)
    return f"{format_date(local_time)}, {local_time:%H:%M}"


def format_elapsed_time(timestamp: datetime) -> str:
    minutes = int((get_now() - timestamp).total_seconds() // 60)
    if minutes < 1:
        return "just now"
    if minutes < 120:
        return f"{minutes} min ago"
    hours = minutes // 60
    return f"{hours} hours ago" if hours < 48 else f"{hours // 24} days ago"


def format_phone(phone: str | None) -> str:
    if not phone:
        return "Number erased"
    number = phonenumbers.parse(phone)
    text = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)
    # As in the app: +260 97 123 4567.
    return re.sub(r" (\d{3})(\d{4})$", r" \1 \2", text)


def format_initials(name: str | None) -> str:
    return "".join(word[0] for word in (name or "?").split()[:2]).upper()


TEMPLATE_FILTERS = {
    "date": format_date,
    "elapsed": format_elapsed_time,
    "initials": format_initials,
    "kwacha": format_kwacha,
    "label": format_label,
    "phone": format_phone,
    "time": format_time,
    "tone": get_tone,
}
