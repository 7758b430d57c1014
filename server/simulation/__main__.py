"""`python -m simulation` completes orders under faults, and exits with 1 if a check fails."""

import asyncio
import logging
import os
from collections import Counter

import click

from dev.settings import create_dev_settings
from simulation.checks import run_checks
from simulation.cluster import LOG_DIRECTORY, run_cluster
from simulation.journal import Journal
from simulation.providers import FakeUnreliableAirtel, FakeUnreliableMtn
from simulation.workload import run_workload
from tests.fakes.provider_servers import FakeKannelServer, build_production_variables
from tumako.production import create_app

SETTING_OVERRIDES = {
    "BCRYPT_ROUNDS": "4",
    # So that earners can withdraw during the run.
    "CREDIT_HOLD_DURATION": "PT1S",
    "MAIL_SERVER": "",
    "SIGN_IN_REQUESTS_PER_IP_PER_MINUTE": "10000",
    "TRUSTED_PROXY_COUNT": "1",
}
MAX_PRINTED_VIOLATION_COUNT = 10


@click.command()
@click.option("--order-count", default=2_000, type=click.IntRange(1), show_default=True)
@click.option("--customer-count", default=100, type=click.IntRange(1, 200), show_default=True)
def run_simulation(order_count: int, customer_count: int) -> None:
    """Each customer has one order open at a time."""
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    with FakeUnreliableMtn() as mtn, FakeUnreliableAirtel() as airtel, FakeKannelServer() as kannel:
        servers = {"mtn": mtn, "airtel": airtel, "kannel": kannel}
        os.environ.update(build_production_variables(create_dev_settings(), servers))
        os.environ.update(SETTING_OVERRIDES)
        with run_cluster() as cluster, create_app().app_context():
            workload = run_workload(cluster, [mtn, airtel], kannel, order_count, customer_count)
            journal = asyncio.run(workload)
            violations_by_check = run_checks(journal, [mtn, airtel])
    journal.event_counts["provider timeouts"] = mtn.timeout_count + airtel.timeout_count
    print_counts(journal)
    for check, violations in violations_by_check.items():
        print(f"FAIL {check}: {len(violations)} violations" if violations else f"PASS {check}")
        for violation in violations[:MAX_PRINTED_VIOLATION_COUNT]:
            print(f"     {violation}")
    if any(violations_by_check.values()):
        raise click.ClickException(f"A check failed. The logs are in {LOG_DIRECTORY}")


def print_counts(journal: Journal) -> None:
    counts = {
        **Counter(f"orders {status}" for status in journal.order_statuses.values()),
        "messages": len(journal.message_sequences),
        "messages received live": len(journal.live_message_counts),
        "payments": len(journal.payment_amounts),
        "withdrawals": len(journal.withdrawal_amounts),
        "cap raises": len(journal.raised_caps),
        "commissions": len(journal.order_commissions),
        "disputes": len(journal.dispute_refunds),
        **journal.event_counts,
    }
    for name, count in sorted(counts.items()):
        print(f"{count:6} {name}")


if __name__ == "__main__":
    run_simulation()
