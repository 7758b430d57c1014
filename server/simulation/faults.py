"""Kills and restarts the cluster's processes, one at a time."""

import asyncio
import random
from contextlib import suppress
from signal import SIGKILL, SIGTERM, Signals

from simulation.cluster import API_NAMES, WORKER_NAMES, Cluster
from simulation.journal import Journal

FAULTS = [
    *((name, SIGKILL) for name in ("postgresql", "redis", "beat", *API_NAMES, *WORKER_NAMES)),
    (API_NAMES[0], SIGTERM),
    (WORKER_NAMES[0], SIGTERM),
]
FAULT_INTERVAL_SECONDS = 10
DOWNTIME_SECONDS = 4


async def inject_faults(cluster: Cluster, journal: Journal, stop_event: asyncio.Event) -> None:
    """Inject every fault once, in random order, and repeat until `stop_event` is set."""
    while True:
        for name, signal in random.sample(FAULTS, len(FAULTS)):
            with suppress(TimeoutError):
                await asyncio.wait_for(stop_event.wait(), FAULT_INTERVAL_SECONDS)
                return
            print(f"{len(journal.order_statuses):5} orders: {signal.name} to {name}", flush=True)
            journal.event_counts[f"{signal.name} to {name}"] += 1
            await restart_process(cluster, journal, name, signal)


async def restart_process(cluster: Cluster, journal: Journal, name: str, signal: Signals) -> None:
    process = cluster.processes[name]
    if not process.is_running():
        journal.failures.append(f"{name} exited by itself")
    elif signal == SIGKILL:
        await asyncio.to_thread(process.kill)
    elif exit_status := await asyncio.to_thread(process.terminate):
        journal.failures.append(f"{name} exited with status {exit_status} after SIGTERM")
    await asyncio.sleep(DOWNTIME_SECONDS)
    process.start()
    await asyncio.to_thread(cluster.wait_until_ready)
