"""A shopping request, a catalogue order and a withdrawal, each from start to finish."""

import random
from collections.abc import Iterator
from contextlib import contextmanager

from simulation.client import Client, RefusalError
from simulation.order_steps import SimulatedOrder, choose_mobile_money_account, go_online
from simulation.population import POSITION, Parties, Store

CANCELLATION_PROBABILITY = 0.08
CAP_RAISE_PROBABILITY = 0.2
REFERRAL_PROBABILITY = 0.3
RESTOCK_QUANTITY = 3
STOCK_ERROR_CODES = ("product_sold_out", "insufficient_stock")


@contextmanager
def suppress_refusal(*codes: str) -> Iterator[None]:
    try:
        yield
    except RefusalError as error:
        if error.code not in codes:
            raise


async def run_shopping_request(parties: Parties) -> None:
    customer, shopper = parties.customer, parties.shopper
    cap_ngwee = random.randrange(5_000, 20_000)
    request = {"storeType": "market", "items": ["500 g kapenta"], "budgetCapNgwee": cap_ngwee}
    order = await SimulatedOrder.create_draft(customer, "/requests", request)
    await order.complete_payment()
    await go_online(shopper, "shopper")
    await order.run_action(shopper, "accept-request")
    await order.exchange_messages(shopper)
    if random.random() < CANCELLATION_PROBABILITY:
        await order.run_action(customer, "cancel", {})
        return
    (item,) = (await order.run_action(shopper, "start-shopping"))["items"]
    await shopper.send_request("PUT", f"/orders/{order.id}/items/{item['id']}", {"status": "found"})
    if random.random() < CAP_RAISE_PROBABILITY:
        cap_ngwee += random.randrange(500, 5_000)
        await raise_cap(order, shopper, cap_ngwee)
    photo_id = await shopper.upload_image("receipt")
    receipt = {"photoId": photo_id, "amountNgwee": random.randrange(1_000, cap_ngwee)}
    await order.run_action(shopper, "receipts", receipt)
    await order.deliver_goods(shopper, parties.courier)


async def raise_cap(order: SimulatedOrder, shopper: Client, new_cap_ngwee: int) -> None:
    details = await order.run_action(shopper, "cap-raises", {"newCapNgwee": new_cap_ngwee})
    (cap_raise,) = details["capRaises"]
    await order.complete_payment(cap_raise["id"])
    shopper.journal.raised_caps[cap_raise["id"]] = new_cap_ngwee


async def run_catalogue_order(parties: Parties, store: Store) -> None:
    customer, vendor = parties.customer, store.vendor
    quantities = {key: random.randint(1, 3) for key in random.sample(store.product_ids, 2)}
    if random.random() < REFERRAL_PROBABILITY:
        link = await parties.shopper.post("/referral-links", {"productId": store.product_ids[0]})
        await customer.post(f"/referral-links/{link['code']}/clicks", {})
    order = await check_out_cart(customer, store, quantities)
    if not await pay_or_cancel_draft(order):
        return
    await order.exchange_messages(vendor)
    if random.random() < CANCELLATION_PROBABILITY:
        party, action = random.choice([(vendor, "reject"), (customer, "cancel")])
        await order.run_action(party, action, {"reason": "Closing early"})
        return
    if commission_ngwee := (await order.run_action(vendor, "accept"))["commissionNgwee"]:
        customer.journal.order_commissions[order.id] = commission_ngwee
    for action in ("start-preparing", "mark-ready"):
        await order.run_action(vendor, action)
    await order.deliver_goods(vendor, parties.courier)
    customer.journal.product_stocks.subtract(quantities)


async def check_out_cart(
    customer: Client, store: Store, quantities: dict[str, int]
) -> SimulatedOrder:
    """The vendor restocks the scarce product for as long as checkout refuses the cart."""
    lines = [{"productId": key, "quantity": quantity} for key, quantity in quantities.items()]
    cart = {"storeId": store.id, "lines": lines, **POSITION}
    while True:
        total = {"expectedTotalNgwee": (await customer.post("/cart/quote", cart))["totalNgwee"]}
        with suppress_refusal(*STOCK_ERROR_CODES, "total_changed"):
            return await SimulatedOrder.create_draft(customer, "/orders", cart | total)
        product_id = store.product_ids[0]
        change = {"stockDelta": RESTOCK_QUANTITY}
        await store.vendor.send_request("PATCH", f"/vendor/products/{product_id}", change)
        customer.journal.product_stocks[product_id] += RESTOCK_QUANTITY


async def pay_or_cancel_draft(order: SimulatedOrder) -> bool:
    with suppress_refusal(*STOCK_ERROR_CODES):
        return await order.complete_payment()
    await order.run_action(order.customer, "cancel", {})
    return False


async def run_withdrawal(client: Client) -> None:
    amount_ngwee = random.randrange(2_000, 5_000)
    with suppress_refusal("withdrawal_exceeds_balance", "withdrawal_exceeds_daily_limit"):
        body = choose_mobile_money_account() | {"amountNgwee": amount_ngwee}
        entry = await client.post("/wallet/withdrawals", body)
        client.journal.withdrawal_amounts[entry["withdrawal"]["id"]] = amount_ngwee
