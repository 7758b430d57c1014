from uuid import UUID

from tumako.accounts.authentication import create_protected_blueprint, get_caller_id
from tumako.catalogue import browsing, carts
from tumako.catalogue.cart_schemas import CartQuoteSchema, CartSchema
from tumako.catalogue.schemas import (
    FeedQuerySchema,
    NearbyStorePageSchema,
    ProductDetailSchema,
    ProductPageSchema,
    ProductSearchQuerySchema,
    StoreDetailSchema,
    StoreQuerySchema,
)
from tumako.core.geo import Point
from tumako.core.paging import Page, PageQuerySchema
from tumako.core.schemas import Payload, PinSchema

blueprint = create_protected_blueprint("catalogue", __name__)


@blueprint.get("/stores")
@blueprint.input(StoreQuerySchema, location="query")
@blueprint.output(NearbyStorePageSchema)
def list_stores(query_data: Payload) -> Page[Payload]:
    """List the active stores that deliver to the pin, nearest first."""
    return browsing.list_stores(**query_data)


@blueprint.get("/stores/<uuid:store_id>")
@blueprint.input(PinSchema, location="query")
@blueprint.output(StoreDetailSchema)
def get_store(store_id: UUID, query_data: Payload) -> Payload:
    return browsing.get_store(store_id, Point(**query_data))


@blueprint.get("/stores/<uuid:store_id>/products")
@blueprint.input(PageQuerySchema, location="query")
@blueprint.output(ProductPageSchema)
def list_store_products(store_id: UUID, query_data: Payload) -> Page[Payload]:
    return browsing.list_store_products(store_id, **query_data)


@blueprint.get("/products")
@blueprint.input(FeedQuerySchema, location="query")
@blueprint.output(ProductPageSchema)
def list_products(query_data: Payload) -> Page[Payload]:
    """List the products of the stores nearest to the pin, newest first."""
    return browsing.list_products(get_caller_id(), **query_data)


@blueprint.get("/products/search")
@blueprint.input(ProductSearchQuerySchema, location="query")
@blueprint.output(ProductPageSchema)
def search_products(query_data: Payload) -> Page[Payload]:
    """Search the products that can be delivered to the pin, by relevance and then distance."""
    return browsing.search_products(**query_data)


@blueprint.get("/products/<uuid:product_id>")
@blueprint.output(ProductDetailSchema)
def get_product(product_id: UUID) -> Payload:
    return browsing.get_product(product_id)


@blueprint.post("/cart/quote")
@blueprint.input(CartSchema)
@blueprint.output(CartQuoteSchema)
def quote_cart(json_data: Payload) -> carts.CartQuote:
    """Price a cart and report its problems. Nothing is stored."""
    pin = Point(json_data["lat"], json_data["lng"])
    return carts.quote_cart(json_data["store_id"], json_data["lines"], pin)
