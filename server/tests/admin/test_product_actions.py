from tests.support.catalogue import create_product, create_store, update_product
from tests.support.database import get_row
from tumako.catalogue.models import Product


def test_only_an_admin_restores_a_product_that_an_admin_hid(customer, console):
    create_store(customer)
    product_id = create_product(customer)

    console.post(f"/products/{product_id}/hide", reason="Prescription-only medicine.")
    update_product(customer, product_id, hidden=False)
    assert not get_row(Product).is_listed

    console.post(f"/products/{product_id}/restore")
    assert get_row(Product).is_listed
