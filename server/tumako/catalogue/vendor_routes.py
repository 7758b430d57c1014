from uuid import UUID

from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.accounts.idempotency import make_idempotent
from tumako.catalogue import inventory, products, stores
from tumako.catalogue.models import Product, Store
from tumako.catalogue.vendor_schemas import (
    InventoryQuerySchema,
    NewProductSchema,
    NewStoreSchema,
    OwnStoreSchema,
    ProductChangesSchema,
    StoreChangesSchema,
    VendorProductPageSchema,
    VendorProductSchema,
)
from tumako.core.schemas import Payload

blueprint = create_protected_blueprint("vendor_catalogue", __name__)


def build_store_response(vendor_id: UUID, _store_id: UUID | None = None) -> Payload:
    return {"store": stores.find_own_store(vendor_id)}


@blueprint.get("/vendor/store")
@blueprint.output(OwnStoreSchema)
def get_vendor_store() -> Payload:
    return build_store_response(get_caller_id())


@blueprint.post("/vendor/store")
@blueprint.input(NewStoreSchema)
@blueprint.output(OwnStoreSchema, status_code=201)
@make_idempotent(blueprint, build_store_response)
def create_store(json_data: Payload) -> Store:
    return stores.create_store(get_caller_id(), json_data)


@blueprint.patch("/vendor/store")
@blueprint.input(StoreChangesSchema)
@blueprint.output(OwnStoreSchema)
@make_idempotent(blueprint, build_store_response)
def update_store(json_data: Payload) -> Store:
    return stores.update_store(get_caller_id(), json_data)


@blueprint.get("/vendor/products")
@blueprint.input(InventoryQuerySchema, location="query")
@blueprint.output(VendorProductPageSchema)
def list_vendor_products(query_data: Payload) -> Payload:
    return inventory.list_inventory(get_caller_id(), **query_data)


@blueprint.post("/vendor/products")
@blueprint.input(NewProductSchema)
@blueprint.output(VendorProductSchema, status_code=201)
@make_idempotent(blueprint, products.get_own_product)
def create_product(json_data: Payload) -> Product:
    return products.create_product(get_caller_id(), json_data)


@blueprint.get("/vendor/products/<uuid:product_id>")
@blueprint.output(VendorProductSchema)
def get_vendor_product(product_id: UUID) -> Product:
    return products.get_own_product(get_caller_id(), product_id)


@blueprint.patch("/vendor/products/<uuid:product_id>")
@blueprint.input(ProductChangesSchema)
@blueprint.output(VendorProductSchema)
@make_idempotent(blueprint, products.get_own_product)
def update_product(product_id: UUID, json_data: Payload) -> Product:
    stock_delta = json_data.pop("stock_delta", 0)
    return products.update_product(get_caller_id(), product_id, json_data, stock_delta)


@blueprint.delete("/vendor/products/<uuid:product_id>")
@blueprint.output({}, status_code=204)
def delete_product(product_id: UUID) -> str:
    products.delete_product(get_caller_id(), product_id)
    return ""
