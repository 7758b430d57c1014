"""MTN and Airtel stand-ins that decline, time out and lose callbacks.

They run in the simulation's own process, so their records survive every fault.
"""

import asyncio
import random
from abc import ABC, abstractmethod
from contextlib import suppress
from decimal import Decimal
from uuid import UUID

import aiohttp

from tests.fakes.provider_servers import (
    FakeAirtelServer,
    FakeMtnServer,
    FakeProviderServer,
    build_airtel_body,
)
from tumako.gateways.provider_client import TIMEOUT_SECONDS

TIMEOUT_PROBABILITY = 0.02
DECLINE_PROBABILITY = 0.08
CALLBACK_PROBABILITY = 0.7


class FakeUnreliableProvider(FakeProviderServer, ABC):
    callback_path: str

    def __init__(self) -> None:
        super().__init__()
        self.timeout_count = 0
        self.transferred_ngwee: dict[UUID, int] = {}

    @abstractmethod
    def approve_transfer(self, reference: UUID) -> None: ...

    @abstractmethod
    def decline_transfer(self, reference: UUID) -> None: ...

    @abstractmethod
    def get_amount_kwacha(self, reference: UUID) -> Decimal: ...

    @abstractmethod
    def build_callback_body(self, reference: UUID) -> object: ...

    def handle_api_request(self, scope: str) -> object:
        if random.random() >= TIMEOUT_PROBABILITY:
            return super().handle_api_request(scope)
        # Half of the requests that time out take effect.
        if random.random() < 0.5:
            super().handle_api_request(scope)
        self.timeout_count += 1
        self.stop_event.wait(sum(TIMEOUT_SECONDS))
        return "", 504

    async def resolve_transfers(self, session: aiohttp.ClientSession) -> None:
        """Approve or decline each new transfer, until cancelled."""
        async with asyncio.TaskGroup() as callbacks:
            while True:
                await asyncio.sleep(1)
                for reference in self.transfers.copy().keys() - self.results.keys():
                    self._resolve_transfer(reference)
                    if random.random() < CALLBACK_PROBABILITY:
                        callbacks.create_task(self._send_callback(session, reference))

    def _resolve_transfer(self, reference: UUID) -> None:
        if random.random() < DECLINE_PROBABILITY:
            self.decline_transfer(reference)
        else:
            self.transferred_ngwee[reference] = int(self.get_amount_kwacha(reference) * 100)
            self.approve_transfer(reference)

    async def _send_callback(self, session: aiohttp.ClientSession, reference: UUID) -> None:
        with suppress(aiohttp.ClientError, TimeoutError):
            async with session.post(self.callback_path, json=self.build_callback_body(reference)):
                pass


class FakeUnreliableMtn(FakeMtnServer, FakeUnreliableProvider):
    callback_path = "/callbacks/mtn"

    def decline_transfer(self, reference: UUID) -> None:
        self.results[reference] = {"status": "FAILED", "reason": "APPROVAL_REJECTED"}

    def get_amount_kwacha(self, reference: UUID) -> Decimal:
        return Decimal(self.transfers[reference]["amount"])

    def build_callback_body(self, reference: UUID) -> object:
        return {"externalId": str(reference)}


class FakeUnreliableAirtel(FakeAirtelServer, FakeUnreliableProvider):
    callback_path = "/callbacks/airtel"

    def decline_transfer(self, reference: UUID) -> None:
        self.results[reference] = build_airtel_body("DP00800001008", "TF")

    def get_amount_kwacha(self, reference: UUID) -> Decimal:
        return Decimal(str(self.transfers[reference]["transaction"]["amount"]))

    def build_callback_body(self, reference: UUID) -> object:
        return {"transaction": {"id": reference.hex}}
