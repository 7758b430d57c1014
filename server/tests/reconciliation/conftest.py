from uuid import UUID

import pytest

from tests.support.money import create_withdrawal, fund_wallet, pay_order
from tests.support.orders import create_draft_request
from tumako.gateways.interfaces import TransferOutcome


@pytest.fixture
def order_id(customer):
    return create_draft_request(customer)


@pytest.fixture
def payment_id(customer, order_id, faulty_provider):
    """A pending charge of K445."""
    faulty_provider.outcome = TransferOutcome.PENDING
    return UUID(pay_order(customer, order_id)["payment"]["id"])


@pytest.fixture
def withdrawal_id(customer, faulty_provider):
    """A pending payout of K40 from a balance of K100."""
    fund_wallet(customer, 10_000)
    faulty_provider.outcome = TransferOutcome.PENDING
    return create_withdrawal(customer, 4_000)
