"""Runs the orders concurrently under faults, then waits for the background work to finish."""

import asyncio
import random
from collections.abc import Iterator, Sequence
from contextlib import suppress
from uuid import UUID

import aiohttp

from simulation.checks import SELECT_PENDING_ROWS, fetch_values
from simulation.client import RefusalError
from simulation.cluster import Cluster
from simulation.faults import inject_faults
from simulation.journal import Journal
from simulation.population import Parties, Population, Store
from simulation.providers import FakeUnreliableProvider
from simulation.scenarios import run_catalogue_order, run_shopping_request, run_withdrawal
from simulation.sockets import receive_messages
from tests.fakes.provider_servers import FakeKannelServer
from tumako.core.database import run_in_transaction
from tumako.disputes.holds import lock_pending_credits
from tumako.disputes.resolution import lock_open_dispute, refund_dispute

STORE_COUNT = 10
WITHDRAWAL_PROBABILITY = 0.25
# Both exceed the two-minute lease that a killed worker leaves on a transfer.
ORDER_TIMEOUT_SECONDS = 600
DRAIN_TIMEOUT_SECONDS = 300


async def run_orders(indexes: Iterator[int], parties: Parties, stores: Sequence[Store]) -> None:
    """Take from the shared `indexes` until none is left or an order fails."""
    for index in indexes:
        store = random.choice(stores)
        order = run_shopping_request(parties) if index % 2 else run_catalogue_order(parties, store)
        try:
            async with asyncio.timeout(ORDER_TIMEOUT_SECONDS):
                await order
                if random.random() < WITHDRAWAL_PROBABILITY:
                    users = [parties.customer, parties.shopper, parties.courier, store.vendor]
                    await run_withdrawal(random.choice(users))
        except (RefusalError, TimeoutError) as error:
            parties.customer.journal.failures.append(f"Order {index}: {error!r}")
            return


def refund_disputes(journal: Journal) -> None:
    """Take each refund from the order's held credits, which releases the rest of them."""
    for dispute_id, amount_ngwee in journal.dispute_refunds.items():
        with run_in_transaction():
            dispute = lock_open_dispute(UUID(dispute_id))
            credit_ids = [credit.id for credit in lock_pending_credits(dispute.order)]
            refund_dispute(dispute.id, amount_ngwee, credit_ids, "The chat confirms it")


async def wait_for_pending_rows() -> None:
    with suppress(TimeoutError):
        async with asyncio.timeout(DRAIN_TIMEOUT_SECONDS):
            while fetch_values(SELECT_PENDING_ROWS):
                await asyncio.sleep(1)


async def run_workload(
    cluster: Cluster,
    providers: Sequence[FakeUnreliableProvider],
    kannel: FakeKannelServer,
    order_count: int,
    customer_count: int,
) -> Journal:
    journal, url, stop_event = Journal(), cluster.get_url("nginx"), asyncio.Event()
    session = aiohttp.ClientSession(url, connector=aiohttp.TCPConnector(limit=0))
    async with session, asyncio.TaskGroup() as tasks:
        population = Population(session, journal, kannel)
        stores = await asyncio.gather(*(population.create_store() for _ in range(STORE_COUNT)))
        all_parties = [await population.create_parties() for _ in range(customer_count)]
        background_tasks = [
            *(tasks.create_task(provider.resolve_transfers(session)) for provider in providers),
            *(tasks.create_task(receive_messages(each.customer, url)) for each in all_parties),
        ]
        fault_task = tasks.create_task(inject_faults(cluster, journal, stop_event))
        indexes = iter(range(order_count))
        await asyncio.gather(*(run_orders(indexes, parties, stores) for parties in all_parties))
        stop_event.set()
        await fault_task
        refund_disputes(journal)
        print("Waiting for pending transfers and credits", flush=True)
        await wait_for_pending_rows()
        for task in background_tasks:
            task.cancel()
    for name, process in cluster.processes.items():
        if not process.is_running():
            journal.failures.append(f"{name} exited by itself")
    return journal
