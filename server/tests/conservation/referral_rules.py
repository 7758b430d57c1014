"""Orders through a promoter's link, while the vendor changes the rates."""

from decimal import Decimal
from uuid import UUID

from hypothesis import strategies as st
from hypothesis.stateful import initialize, invariant, rule

from tests.conservation.base import INDEXES, NORMAL_BEHAVIOUR, PROVIDER_BEHAVIOURS, select_item
from tests.conservation.catalogue_rules import CARTS, CatalogueRules
from tests.support import catalogue
from tests.support.database import get_row, list_rows
from tests.support.referrals import create_link, open_link
from tumako.orders.enums import OrderType
from tumako.orders.models import Order
from tumako.wallet.models import EntryReason, WalletTxn

INITIAL_BASIS_POINTS = [1_250, 0, 725]


class ReferralRules(CatalogueRules):
    def __init__(self, *arguments):
        super().__init__(*arguments)
        self.promoter = self.create_client()
        self.clients.append(self.promoter)
        self.basis_points_by_product = {}
        self.expected_commissions = {}
        for index, basis_points in enumerate(INITIAL_BASIS_POINTS):
            self.change_rate(index, basis_points)
        self.referral_code = create_link(self.promoter, self.product_ids[0])
        self.own_referral_code = create_link(self.customer, self.product_ids[0])

    @initialize(is_delivered=st.sampled_from([True, False]))
    def place_first_referred_order(self, is_delivered):
        self.buy_through_link(
            {0: 1, 2: 2}, NORMAL_BEHAVIOUR, is_own_link=False, is_delivered=is_delivered
        )

    @rule(index=INDEXES, basis_points=st.sampled_from([0, 1, 333, 1_275, 3_000]))
    def change_rate(self, index, basis_points):
        product_id = select_item(self.product_ids, index)
        commission_pct = Decimal(basis_points) / 100
        catalogue.update_product(self.vendor, product_id, commission_pct=commission_pct)
        self.basis_points_by_product[UUID(product_id)] = basis_points

    @rule(
        cart=CARTS,
        behaviour=PROVIDER_BEHAVIOURS,
        is_own_link=st.booleans(),
        is_delivered=st.booleans(),
    )
    def buy_through_link(self, cart, behaviour, is_own_link, is_delivered):
        open_link(self.customer, self.own_referral_code if is_own_link else self.referral_code)
        previous_order_ids = set(self.order_customers)
        self.buy_products(cart, use_wallet=False, is_own_store=False, behaviour=behaviour)
        for order_id in self.order_customers.keys() - previous_order_ids:
            order = get_row(Order, id=UUID(order_id))
            weighted_total = sum(
                item.price_ngwee * item.quantity * self.basis_points_by_product[item.product_id]
                for item in order.items
            )
            self.expected_commissions[order.id] = 0 if is_own_link else weighted_total // 10_000
        if is_delivered:
            self.fulfil_sale(index=0, ending="deliver")

    @invariant()
    def check_commissions(self):
        """A commission is fixed at checkout, and credited only for a delivered order."""
        credited_ngwee_by_order = {
            entry.order_id: entry.amount_ngwee + entry.deducted_ngwee
            for entry in list_rows(WalletTxn, reason=EntryReason.COMMISSION)
        }
        for order in list_rows(Order, type=OrderType.CATALOGUE):
            if order.id in self.expected_commissions:
                assert order.commission_ngwee == self.expected_commissions[order.id]
            expected_ngwee = order.commission_ngwee if order.is_settled_as_delivered else 0
            assert credited_ngwee_by_order.get(order.id, 0) == expected_ngwee
            assert order.promoter_id != order.customer_id
