"""Shopping requests, from the draft to delivery or failure."""

from contextlib import suppress
from uuid import UUID

from hypothesis import strategies as st
from hypothesis.stateful import initialize, rule

from tests.conservation.base import (
    INDEXES,
    NORMAL_BEHAVIOUR,
    PROVIDER_BEHAVIOURS,
    expect_status,
    select_item,
)
from tests.conservation.payment_rules import PaymentRules
from tests.fakes.faulty_provider import Fault
from tests.support import orders
from tests.support.client import expect_success
from tumako.core.database import run_in_transaction
from tumako.core.errors import InvalidInputError
from tumako.gateways.interfaces import TransferOutcome
from tumako.orders.cancellation import fail_order
from tumako.orders.enums import ACTIVE_STATUSES, FailureResolution
from tumako.orders.models import HAS_BUSY_SHOPPER, Order

SPENT_PERCENTS = st.sampled_from([67, 1, 33, 99, 100])
UNRESOLVED_BEHAVIOURS = [
    (TransferOutcome.FAILED, frozenset()),
    (TransferOutcome.PENDING, frozenset()),
    (TransferOutcome.SUCCESS, frozenset([Fault.TIMEOUT_BEFORE_RECORDING])),
]


class RequestRules(PaymentRules):
    def __init__(self, *arguments):
        super().__init__(*arguments)
        self.shopper = orders.bring_online(self.create_client(), "shopper")
        self.courier = orders.bring_online(self.create_client(), "courier")
        self.clients += [self.shopper, self.courier]
        # Every history starts with charges that can still be retried, resent or arrive late.
        for behaviour in UNRESOLVED_BEHAVIOURS:
            self.order_shopping(12_345, use_wallet=False, behaviour=behaviour)
        self.set_provider_behaviour(NORMAL_BEHAVIOUR)

    def refresh_presence(self, client, role):
        expect_success(client.put("/presence", {"role": role, **orders.PIN}))

    def get_job(self):
        """Return the shopper's job, after starting a new one if they were free."""
        for order_id in self.list_order_ids(HAS_BUSY_SHOPPER, Order.shopper_id.is_not(None)):
            return orders.get_order(self.shopper, order_id)
        self.set_provider_behaviour(NORMAL_BEHAVIOUR)
        self.refresh_presence(self.shopper, "shopper")
        order_id = orders.create_shopping_request(self.customer, self.shopper)
        self.order_customers[order_id] = self.customer
        orders.mark_all_found(self.shopper, order_id)
        return orders.get_order(self.shopper, order_id)

    @initialize(spent_percent=SPENT_PERCENTS, is_declared=st.booleans())
    def deliver_first_request(self, spent_percent, is_declared):
        self.finish_shopping(spent_percent, is_declared, ending="deliver")

    @rule(
        cap_ngwee=st.sampled_from([2_000, 12_347, 40_000, 99_999, 250_000]),
        use_wallet=st.booleans(),
        behaviour=PROVIDER_BEHAVIOURS,
    )
    def order_shopping(self, cap_ngwee, use_wallet, behaviour):
        response = self.customer.post("/requests", orders.REQUEST | {"budgetCapNgwee": cap_ngwee})
        if order := expect_status(response, "deletion_requested"):
            self.order_customers[order["id"]] = self.customer
            self.post_payment(order["id"], behaviour, useWallet=use_wallet)

    @rule(
        increase_ngwee=st.sampled_from([1, 999, 5_001, 50_000]),
        use_wallet=st.booleans(),
        behaviour=PROVIDER_BEHAVIOURS,
    )
    def raise_cap(self, increase_ngwee, use_wallet, behaviour):
        job = self.get_job()
        if "request_cap_raise" in job["allowedActions"] and job["budgetCapNgwee"] <= 250_000:
            body = {"newCapNgwee": job["budgetCapNgwee"] + increase_ngwee}
            cap_raises = orders.run_action(self.shopper, job["id"], "cap-raises", body)["capRaises"]
            (cap_raise_id,) = (each["id"] for each in cap_raises if each["status"] == "open")
            self.post_payment(job["id"], behaviour, capRaiseId=cap_raise_id, useWallet=use_wallet)

    @rule(spent_percent=SPENT_PERCENTS, is_declared=st.booleans())
    def add_receipt(self, spent_percent, is_declared):
        job = self.get_job()
        if "add_receipt" in job["allowedActions"]:
            remaining_ngwee = job["budgetCapNgwee"] - job["subtotalNgwee"]
            if amount_ngwee := remaining_ngwee * spent_percent // 100:
                expect_success(
                    orders.post_receipt(
                        self.shopper, job["id"], amount_ngwee, isDeclared=is_declared
                    )
                )

    @rule(
        spent_percent=SPENT_PERCENTS,
        is_declared=st.booleans(),
        ending=st.sampled_from(["deliver", "hand_over", "stay_in_transit"]),
    )
    def finish_shopping(self, spent_percent, is_declared, ending):
        self.add_receipt(spent_percent, is_declared)
        job = self.get_job()
        agent = self.shopper
        if job["status"] == "receipt_uploaded" and ending == "hand_over":
            agent = self.courier
            self.refresh_presence(agent, "courier")
            expect_success(
                orders.post_handover(self.shopper, job["id"], orders.get_courier_code(agent))
            )
        elif job["status"] == "receipt_uploaded":
            orders.run_action(self.shopper, job["id"], "start-delivery")
        if ending != "stay_in_transit":
            orders.deliver_order(agent, self.order_customers[job["id"]], job["id"])

    @rule(index=INDEXES, resolution=st.sampled_from(FailureResolution))
    def close_order_as_admin(self, index, resolution):
        if order_ids := self.list_order_ids(Order.status.in_(ACTIVE_STATUSES)):
            # Not every resolution applies in every status.
            with suppress(InvalidInputError), run_in_transaction():
                fail_order(UUID(select_item(order_ids, index)), resolution, "Reported by phone")
