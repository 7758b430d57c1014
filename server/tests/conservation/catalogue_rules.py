"""Catalogue orders, from the cart to delivery, while the vendor edits the catalogue."""

from collections import Counter

from hypothesis import strategies as st
from hypothesis.stateful import initialize, invariant, rule

from tests.conservation.base import (
    INDEXES,
    NORMAL_BEHAVIOUR,
    PROVIDER_BEHAVIOURS,
    expect_status,
    select_item,
)
from tests.conservation.payment_rules import PaymentRules
from tests.support import catalogue, orders
from tests.support.catalogue_orders import (
    advance_catalogue_order,
    build_checkout,
    create_catalogue_order,
)
from tests.support.client import expect_success
from tests.support.database import list_rows
from tumako.catalogue.carts import LineProblem
from tumako.orders.enums import ACTIVE_STATUSES, OrderStatus, OrderType
from tumako.orders.models import Order

INITIAL_STOCKS = [4, 8, 40]
PRICES_NGWEE = st.sampled_from([1, 99, 4_999, 12_347, 100_000])
CARTS = st.dictionaries(st.integers(0, len(INITIAL_STOCKS) - 1), st.integers(1, 3), min_size=1)
IS_ACTIVE_SALE = (Order.type == OrderType.CATALOGUE) & Order.status.in_(ACTIVE_STATUSES)
RESTOCKED_STATUSES = (OrderStatus.REJECTED, OrderStatus.CANCELLED)


class CatalogueRules(PaymentRules):
    def __init__(self, *arguments):
        super().__init__(*arguments)
        self.vendor = self.create_client()
        catalogue.create_store(self.vendor)
        self.product_ids = [
            catalogue.create_product(self.vendor, price_ngwee=3_333, stock=stock)
            for stock in INITIAL_STOCKS
        ]
        self.store_courier = orders.bring_online(self.create_client(), "courier")
        self.clients += [self.vendor, self.store_courier]

    @initialize()
    def place_first_orders(self):
        self.set_provider_behaviour(NORMAL_BEHAVIOUR)
        for quantities in (dict.fromkeys(self.product_ids, 1), {self.product_ids[-1]: 3}):
            order_id = create_catalogue_order(self.customer, self.vendor, "placed", quantities)
            self.order_customers[order_id] = self.customer

    @rule(
        cart=CARTS,
        use_wallet=st.booleans(),
        is_own_store=st.booleans(),
        behaviour=PROVIDER_BEHAVIOURS,
    )
    def buy_products(self, cart, use_wallet, is_own_store, behaviour):
        buyer = self.vendor if is_own_store else self.customer
        quantities = {self.product_ids[index]: quantity for index, quantity in cart.items()}
        response = buyer.post("/orders", build_checkout(buyer, self.vendor, quantities))
        if order := expect_status(response, "deletion_requested", "store_paused", *LineProblem):
            self.order_customers[order["id"]] = buyer
            self.post_payment(order["id"], behaviour, useWallet=use_wallet)

    @rule(index=INDEXES, price_ngwee=PRICES_NGWEE, is_hidden=st.booleans())
    def edit_product(self, index, price_ngwee, is_hidden):
        product_id = select_item(self.product_ids, index)
        catalogue.update_product(self.vendor, product_id, price_ngwee=price_ngwee, hidden=is_hidden)

    @rule(index=INDEXES, ending=st.sampled_from(["deliver", "hand_over", "stay_in_transit"]))
    def fulfil_sale(self, index, ending):
        if order_ids := self.list_order_ids(IS_ACTIVE_SALE):
            order_id = select_item(order_ids, index)
            expect_success(self.store_courier.put("/presence", {"role": "courier", **orders.PIN}))
            advance_catalogue_order(
                self.order_customers[order_id],
                self.vendor,
                order_id,
                status="picked_up" if ending == "stay_in_transit" else "delivered",
                courier=self.store_courier if ending == "hand_over" else None,
            )

    @rule(index=INDEXES, action=st.sampled_from(["reject", "accept", "cancel"]))
    def answer_sale(self, index, action):
        if order_ids := self.list_order_ids(IS_ACTIVE_SALE):
            order_id = select_item(order_ids, index)
            response = orders.post_action(self.vendor, order_id, action, {"reason": "Closing"})
            expect_status(response, "action_not_allowed")

    @invariant()
    def check_stock(self):
        """Every unit is either in stock or in an order that was paid and not called off."""
        sold_counts = Counter()
        for order in list_rows(Order, type=OrderType.CATALOGUE):
            if order.paid_at and order.status not in RESTOCKED_STATUSES:
                sold_counts.update({str(item.product_id): item.quantity for item in order.items})
        unit_counts = [catalogue.get_stock(each) + sold_counts[each] for each in self.product_ids]
        assert unit_counts == INITIAL_STOCKS
