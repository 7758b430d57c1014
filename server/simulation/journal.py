"""What the server has acknowledged to the simulated users. The checks compare it with the rows."""

from collections import Counter
from dataclasses import dataclass, field


@dataclass
class Journal:
    # Keyed by row id.
    order_statuses: dict[str, str] = field(default_factory=dict)
    message_sequences: dict[str, int] = field(default_factory=dict)
    payment_amounts: dict[str, int] = field(default_factory=dict)
    withdrawal_amounts: dict[str, int] = field(default_factory=dict)
    # The amount that the admin refunds once the faults have ended.
    dispute_refunds: dict[str, int] = field(default_factory=dict)
    raised_caps: dict[str, int] = field(default_factory=dict)
    order_commissions: dict[str, int] = field(default_factory=dict)
    product_stocks: Counter[str] = field(default_factory=Counter)
    live_message_counts: Counter[str] = field(default_factory=Counter)

    # For the report: responses by status, and faults by kind.
    event_counts: Counter[str] = field(default_factory=Counter)
    failures: list[str] = field(default_factory=list)
