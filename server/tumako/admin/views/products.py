from uuid import UUID

from flask import render_template
from sqlalchemy import select, true
from sqlalchemy.orm import contains_eager

from tumako.admin.actions import ConsoleForm, create_text_field, get_form, handle_action
from tumako.admin.console import create_console_blueprint
from tumako.admin.listing import Condition, fetch_listing, match_id, match_words
from tumako.admin.models import AuditAction
from tumako.catalogue.models import Product, Store
from tumako.catalogue.moderation import block_product, unblock_product
from tumako.core.database import db

blueprint = create_console_blueprint("products", __name__)


class ProductBlockForm(ConsoleForm):
    reason = create_text_field("Reason", "The vendor reads this in the app.")


def match_product(text: str) -> Condition:
    return match_words(Product.name + " " + Store.name, text) | match_id(Product.id, text)


@blueprint.get("/products")
def list_products() -> str:
    listing = fetch_listing(
        select(Product)
        .join(Product.store)
        .options(contains_eager(Product.store))
        .where(Product.deleted_at.is_(None))
        .order_by(Product.created_at.desc(), Product.id),
        match_product,
        {"all": true(), "hidden_by_admin": Product.block_reason.is_not(None)},
    )
    return render_template("admin/product_list.html", listing=listing)


@blueprint.get("/products/<uuid:product_id>")
def show_product(product_id: UUID) -> str:
    return render_template(
        "admin/product.html",
        product=db.get_or_404(Product, product_id),
        block_form=get_form(ProductBlockForm),
    )


@blueprint.post("/products/<uuid:product_id>/hide")
@handle_action(
    AuditAction.HID_PRODUCT,
    "Product hidden from customers.",
    page=show_product,
    form_class=ProductBlockForm,
)
def hide_product(product_id: UUID, form: ProductBlockForm) -> None:
    block_product(product_id, form.reason.data)


@blueprint.post("/products/<uuid:product_id>/restore")
@handle_action(AuditAction.RESTORED_PRODUCT, "Product restored.", page=show_product)
def restore_product(product_id: UUID) -> None:
    unblock_product(product_id)
