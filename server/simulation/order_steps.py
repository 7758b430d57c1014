"""The steps that both order types share."""

import asyncio
import random
from dataclasses import dataclass
from typing import Self

from simulation.client import Client
from simulation.population import POSITION
from tumako.core.schemas import Payload

DESTINATION = {"address": "Plot 1234, Chilimbulu Road", **POSITION}
WALLET_PROBABILITY = 0.3
DISPUTE_PROBABILITY = 0.1
PAYMENT_POLL_INTERVAL_SECONDS = 4


def choose_mobile_money_account() -> Payload:
    provider, phone = random.choice([("mtn", "0961234567"), ("airtel", "0971234567")])
    return {"provider": provider, "phone": phone}


def is_payment_due(order: Payload) -> bool:
    return order["status"] == "draft" or any(
        each["status"] == "open" for each in order["capRaises"]
    )


async def go_online(earner: Client, role: str) -> Payload:
    return await earner.send_request("PUT", "/presence", {"role": role, **POSITION})


@dataclass(frozen=True)
class SimulatedOrder:
    id: str
    customer: Client

    @classmethod
    async def create_draft(cls, customer: Client, path: str, body: Payload) -> Self:
        draft = await customer.post(path, body | DESTINATION)
        customer.journal.order_statuses[draft["id"]] = draft["status"]
        return cls(draft["id"], customer)

    async def fetch_details(self) -> Payload:
        return self._record_status(await self.customer.get(f"/orders/{self.id}"))

    async def run_action(self, party: Client, action: str, body: Payload | None = None) -> Payload:
        return self._record_status(await party.post(f"/orders/{self.id}/{action}", body))

    async def complete_payment(self, cap_raise_id: str | None = None) -> bool:
        """Pay again after each declined charge. Return False if the stock ran out meanwhile."""
        target = {"capRaiseId": cap_raise_id} if cap_raise_id else {}
        while True:
            options = {"useWallet": random.random() < WALLET_PROBABILITY}
            body = choose_mobile_money_account() | target | options
            order = await self.run_action(self.customer, "payments", body)
            if payment := order["payment"]:
                self.customer.journal.payment_amounts[payment["id"]] = payment["amountNgwee"]
            while is_payment_due(order) and order["payment"]["status"] != "failed":
                await asyncio.sleep(PAYMENT_POLL_INTERVAL_SECONDS)
                order = await self.fetch_details()
            if not is_payment_due(order):
                return order["closedAt"] is None

    async def send_message(self, sender: Client) -> None:
        message = await sender.post(f"/orders/{self.id}/messages", {"text": "Muli bwanji?"})
        sender.journal.message_sequences[message["id"]] = message["sequence"]

    async def exchange_messages(self, party: Client) -> None:
        await asyncio.gather(self.send_message(self.customer), self.send_message(party))

    async def open_dispute(self) -> None:
        report = {"reason": "missing_items", "description": "The bag looks light"}
        (dispute,) = (await self.customer.post(f"/orders/{self.id}/disputes", report))["disputes"]
        self.customer.journal.dispute_refunds[dispute["id"]] = random.randrange(100, 2_000)

    async def deliver_goods(self, sender: Client, courier: Client) -> None:
        """`sender` has the packed goods, and hands a third of the orders over to `courier`."""
        agent = random.choice([sender, sender, courier])
        if agent is sender:
            await self.run_action(sender, "start-delivery")
        else:
            code = (await go_online(courier, "courier"))["courierCode"]
            await self.run_action(sender, "courier-offer")
            await self.run_action(courier, "accept-delivery")
            photo_id = await sender.upload_image("handover_photo")
            await self.run_action(sender, "handover", {"courierCode": code, "photoId": photo_id})
        if random.random() < DISPUTE_PROBABILITY:
            await self.open_dispute()
        delivery_code = (await self.fetch_details())["deliveryCode"]
        await self.run_action(agent, "deliver", {"code": delivery_code})

    def _record_status(self, order: Payload) -> Payload:
        self.customer.journal.order_statuses[self.id] = order["status"]
        return order
