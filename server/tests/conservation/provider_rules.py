"""Provider faults, callbacks, an admin's settlements, and the clock."""

from contextlib import suppress

from hypothesis import strategies as st
from hypothesis.stateful import rule

from tests.conservation.base import (
    FINAL_OUTCOMES,
    INDEXES,
    NORMAL_BEHAVIOUR,
    PROVIDER_BEHAVIOURS,
    MarketplaceState,
    expect_status,
    select_item,
)
from tests.support.clock import advance_time
from tests.support.database import list_rows
from tumako.core.database import run_in_transaction
from tumako.core.errors import ConflictError
from tumako.gateways.interfaces import TransferOutcome
from tumako.notifications.models import AdminAlert
from tumako.payments.models import TransferStatus
from tumako.reconciliation.services import settle_transfer


class ProviderRules(MarketplaceState):
    @rule(outcome=st.sampled_from(FINAL_OUTCOMES))
    def complete_pending_transfers(self, outcome):
        self.provider.complete_pending(outcome)

    @rule(index=INDEXES)
    def send_callback(self, index):
        if transfers := self.list_transfers():
            body = {"externalId": str(select_item(transfers[::-1], index).id)}
            expect_status(self.customer.post("/callbacks/mtn", body), "rate_limited")

    @rule(seconds=st.sampled_from([3, 120, 31 * 60, 25 * 3600]), behaviour=PROVIDER_BEHAVIOURS)
    def advance_clock(self, seconds, behaviour):
        self.set_provider_behaviour(behaviour)
        advance_time(seconds=seconds)

    @rule(index=INDEXES, is_paid=st.booleans())
    def settle_transfer_as_admin(self, index, is_paid):
        if transfers := self.list_transfers(status=TransferStatus.PENDING):
            transfer_id = select_item(transfers, index).id
            # A crashed worker's lease refuses the settlement until it expires.
            with suppress(ConflictError), run_in_transaction():
                settle_transfer(transfer_id, is_paid=is_paid, external_ref="ST-1", note="Statement")

    def teardown(self):
        """Once the provider recovers, each transfer agrees with it or has been flagged."""
        self.set_provider_behaviour(NORMAL_BEHAVIOUR)
        self.provider.complete_pending(TransferOutcome.SUCCESS)
        advance_time(days=7)

        self.check_ledger()
        for transfer in self.list_transfers():
            expected_status = "success" if self.is_transferred(transfer) else "failed"
            if transfer.status != expected_status:
                assert transfer.settlement_note
                assert list_rows(AdminAlert, subject_id=transfer.id, resolved_at=None)
