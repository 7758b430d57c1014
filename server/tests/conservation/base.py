"""The state and invariants that every group of rules shares."""

from flask import current_app
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant
from sqlalchemy import select

from tests.fakes.faulty_provider import Fault
from tests.support.database import list_rows
from tumako.core.database import db
from tumako.gateways.interfaces import TransferOutcome
from tumako.orders.models import Order
from tumako.payments.models import Payment, TransferStatus, Withdrawal

# Amounts are drawn from lists. Into a wide integer range, Hypothesis mixes the constants of
# whichever modules are imported, and one seed would then give different histories.

# A rule draws an index, and `select_item` applies it to whatever exists when the rule runs.
INDEXES = st.integers(0, 5)
FINAL_OUTCOMES = [TransferOutcome.SUCCESS, TransferOutcome.FAILED]
# An outcome and a set of faults. Each rule that starts a transfer draws its own, because Hypothesis
# disables a random subset of the rules in each example.
PROVIDER_BEHAVIOURS = st.tuples(
    st.sampled_from([*FINAL_OUTCOMES, TransferOutcome.PENDING]),
    st.frozensets(st.sampled_from(Fault), max_size=2),
)
NORMAL_BEHAVIOUR = (TransferOutcome.SUCCESS, frozenset())


def select_item(items, index):
    return items[index % len(items)]


def expect_status(response, *refusal_codes):
    """Return the body of a success, or None for a refusal with one of `refusal_codes`."""
    if response.status_code < 300:
        return response.json
    assert response.json["code"] in refusal_codes, response.text
    return None


class MarketplaceState(RuleBasedStateMachine):
    def __init__(self, create_client, provider):
        super().__init__()
        self.create_client = create_client
        self.provider = provider
        self.customer = create_client()
        # Everyone who can hold money. A group of rules appends its own earners.
        self.clients = [self.customer]
        # Each order's customer, by order id in order of creation.
        self.order_customers = {}

    def set_provider_behaviour(self, behaviour):
        self.provider.outcome, self.provider.faults = behaviour

    def list_order_ids(self, *conditions):
        """Return the ids of the matching orders, newest first."""
        matching_ids = {
            str(each) for each in db.session.scalars(select(Order.id).where(*conditions))
        }
        return [each for each in reversed(self.order_customers) if each in matching_ids]

    def list_transfers(self, **column_values):
        """Return the matching transfers in order of creation. Their `created_at` can be equal."""
        transfers = [*list_rows(Payment, **column_values), *list_rows(Withdrawal, **column_values)]
        return sorted(transfers, key=lambda each: self.provider.attempted_references.index(each.id))

    def is_transferred(self, transfer):
        """Return whether the provider has really moved the money."""
        record = self.provider.records.get(transfer.id)
        return record is not None and record.outcome == TransferOutcome.SUCCESS

    @invariant()
    def check_ledger(self):
        result = current_app.test_cli_runner().invoke(args=["ledger", "check"])
        assert result.exit_code == 0, result.output

    @invariant()
    def check_results_against_provider(self):
        """Only an admin's mistake can credit an unpaid charge or restore a completed payout."""
        for transfer in self.list_transfers(settlement_note=None):
            if transfer.status == TransferStatus.SUCCESS:
                assert self.is_transferred(transfer)
            elif transfer.status == TransferStatus.FAILED and isinstance(transfer, Withdrawal):
                assert not self.is_transferred(transfer)

    @invariant()
    def check_resends_are_unchanged(self):
        requests = set(self.provider.sent_requests)
        assert len(requests) == len({request.reference for request in requests})
