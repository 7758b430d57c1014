"""Paying and cancelling, for orders of either type."""

from hypothesis import strategies as st
from hypothesis.stateful import rule

from tests.conservation.base import (
    INDEXES,
    PROVIDER_BEHAVIOURS,
    MarketplaceState,
    expect_status,
    select_item,
)
from tests.support.orders import MOBILE_MONEY, post_action
from tumako.orders.enums import OrderStatus
from tumako.orders.models import Order


class PaymentRules(MarketplaceState):
    def post_payment(self, order_id, behaviour, **fields):
        self.set_provider_behaviour(behaviour)
        customer = self.order_customers[order_id]
        response = post_action(customer, order_id, "payments", MOBILE_MONEY | fields)
        assert response.status_code in (200, 403, 409), response.text

    @rule(index=INDEXES, use_wallet=st.booleans(), behaviour=PROVIDER_BEHAVIOURS)
    def retry_payment(self, index, use_wallet, behaviour):
        if order_ids := self.list_order_ids(Order.status == OrderStatus.DRAFT):
            self.post_payment(select_item(order_ids, index), behaviour, useWallet=use_wallet)

    @rule(index=INDEXES)
    def cancel_order(self, index):
        if order_ids := self.list_order_ids(Order.closed_at.is_(None)):
            order_id = select_item(order_ids, index)
            response = post_action(self.order_customers[order_id], order_id, "cancel")
            expect_status(response, "action_not_allowed")
