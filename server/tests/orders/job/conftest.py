import pytest

from tests.support.orders import bring_online, create_shopping_request


@pytest.fixture
def order_id(customer, shopper):
    """A request with two items and a cap of 40,000 ngwee, in the status `shopping`."""
    return create_shopping_request(customer, shopper)


@pytest.fixture
def other_shopper(create_client):
    return bring_online(create_client(name="Natasha Zulu"), "shopper")


@pytest.fixture
def other_courier(create_client):
    return bring_online(create_client(name="Brian Lungu"), "courier")
