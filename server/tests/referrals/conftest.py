from decimal import Decimal

import pytest

from tests.support.catalogue import create_product
from tests.support.referrals import Browser, create_link


@pytest.fixture
def promoter(create_client):
    return create_client(name="Natasha Zulu")


@pytest.fixture
def product_id(vendor):
    """A K50 product that pays 10%."""
    return create_product(vendor, stock=50, commission_pct=Decimal(10))


@pytest.fixture
def code(promoter, product_id):
    return create_link(promoter, product_id)


@pytest.fixture
def browser(app):
    return Browser(app)
