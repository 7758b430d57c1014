import pytest

from tests.support.orders import create_accepted_request


@pytest.fixture
def order_id(customer, shopper):
    return create_accepted_request(customer, shopper)
