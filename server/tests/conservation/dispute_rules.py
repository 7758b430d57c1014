from contextlib import suppress
from uuid import UUID

from hypothesis import strategies as st
from hypothesis.stateful import initialize, invariant, rule

from tests.conservation.base import INDEXES, expect_status, select_item
from tests.conservation.request_rules import RequestRules
from tests.support.database import get_row, list_rows
from tests.support.disputes import post_dispute
from tumako.core.database import run_in_transaction
from tumako.core.errors import ConflictError, InvalidInputError
from tumako.disputes.models import Dispute
from tumako.disputes.resolution import dismiss_dispute, refund_dispute
from tumako.orders.models import Order
from tumako.wallet.models import WalletTxn

# A percentage of what is still refundable. None dismisses the dispute.
REFUND_PERCENTS = st.sampled_from([3, 50, 100, 101, None])
CREDIT_COUNTS = st.sampled_from([3, 1, 0])


class DisputeRules(RequestRules):
    def open_dispute(self, order_id):
        response = post_dispute(self.order_customers[order_id], order_id)
        expect_status(response, "dispute_already_open", "dispute_period_ended")

    def decide_disputes(self, order_id, refund_percent, credit_count):
        order = get_row(Order, id=UUID(order_id))
        entries = list_rows(WalletTxn, order_id=order.id, kind="credit", status="pending")
        credit_ids = [each.id for each in sorted(entries, key=lambda each: each.reason)]
        for dispute in list_rows(Dispute, order_id=order.id, status="open"):
            # An open order and an excessive amount are refused.
            with suppress(ConflictError, InvalidInputError), run_in_transaction():
                if refund_percent is None:
                    dismiss_dispute(dispute.id, "No evidence")
                else:
                    amount_ngwee = (order.paid_ngwee - order.refund_ngwee) * refund_percent // 100
                    refund_dispute(dispute.id, amount_ngwee, credit_ids[:credit_count], "Upheld")

    @initialize(refund_percent=REFUND_PERCENTS, credit_count=CREDIT_COUNTS)
    def dispute_first_job(self, refund_percent, credit_count):
        self.deliver_disputed_job(True, refund_percent, credit_count)

    @rule(index=INDEXES)
    def report_problem(self, index):
        if order_ids := self.list_order_ids(Order.paid_at.is_not(None)):
            self.open_dispute(select_item(order_ids, index))

    @rule(index=INDEXES, refund_percent=REFUND_PERCENTS, credit_count=CREDIT_COUNTS)
    def resolve_problem(self, index, refund_percent, credit_count):
        if order_ids := self.list_order_ids(Order.is_disputed):
            self.decide_disputes(select_item(order_ids, index), refund_percent, credit_count)

    @rule(is_declared=st.booleans(), refund_percent=REFUND_PERCENTS, credit_count=CREDIT_COUNTS)
    def deliver_disputed_job(self, is_declared, refund_percent, credit_count):
        order_id = self.get_job()["id"]
        self.open_dispute(order_id)
        self.finish_shopping(70, is_declared, "deliver")
        self.check_holds()
        self.decide_disputes(order_id, refund_percent, credit_count)

    @invariant()
    def check_holds(self):
        disputed_order_ids = {dispute.order_id for dispute in list_rows(Dispute, status="open")}
        for entry in list_rows(WalletTxn, kind="credit"):
            is_pending = entry.status == "pending"
            assert entry.is_held == (is_pending and entry.order_id in disputed_order_ids)
