"""Signs the users in through the SMS stand-in, and stocks the stores."""

import asyncio
from dataclasses import dataclass, field
from itertools import count
from uuid import UUID

import aiohttp

from dev.approvals import approve_earner
from simulation.client import Client
from simulation.journal import Journal
from tests.fakes.provider_servers import FakeKannelServer
from tumako.core.database import run_in_transaction
from tumako.verification.models import ApplicationPurpose

POSITION = {"lat": -15.4350, "lng": 28.3087}
PRODUCT = {"name": "Tomatoes", "priceNgwee": 1_255, "commissionPct": 7.5}
# Orders compete for the first product of each store, and often find it sold out.
INITIAL_STOCKS = (3, 5_000, 5_000, 5_000)


@dataclass(frozen=True)
class Store:
    id: str
    vendor: Client
    product_ids: list[str]


@dataclass(frozen=True)
class Parties:
    """They complete one order at a time."""

    customer: Client
    shopper: Client
    courier: Client


@dataclass
class Population:
    session: aiohttp.ClientSession
    journal: Journal
    kannel: FakeKannelServer
    phone_suffixes: "count[int]" = field(default_factory=count)

    async def create_user(self, role: str) -> Client:
        """A code works once, so sign-in bypasses the client that loses responses."""
        phone = f"+260972{next(self.phone_suffixes):06}"
        async with self.session.post("/auth/request-code", json={"phone": phone}) as response:
            response.raise_for_status()
        (text,) = [message["text"] for message in self.kannel.messages if message["to"] == phone]
        credentials = {"phone": phone, "code": text.split()[0]}
        async with self.session.post("/auth/verify", json=credentials) as response:
            account = await response.json()
        client = Client(self.session, self.journal, phone, account["token"])
        await client.send_request("PATCH", "/me", {"name": "Chanda Mwansa", "lastRole": role})
        if role in ("shopper", "courier"):
            with run_in_transaction():
                approve_earner(UUID(account["user"]["id"]), ApplicationPurpose(role))
            await client.send_request("PUT", "/me/location-consent")
        return client

    async def create_parties(self) -> Parties:
        roles = ("customer", "shopper", "courier")
        return Parties(*await asyncio.gather(*map(self.create_user, roles)))

    async def create_store(self) -> Store:
        vendor = await self.create_user("vendor")
        details = {"name": "Kabwata Fresh", "category": "groceries", **POSITION}
        store = Store((await vendor.post("/vendor/store", details))["store"]["id"], vendor, [])
        for stock in INITIAL_STOCKS:
            photo_id = await vendor.upload_image("product_photo")
            body = PRODUCT | {"stock": stock, "photoIds": [photo_id]}
            product = await vendor.post("/vendor/products", body)
            store.product_ids.append(product["id"])
            self.journal.product_stocks[product["id"]] = stock
        return store
