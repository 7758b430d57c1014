"""A customer's socket, which reconnects as the app's does."""

import asyncio
from contextlib import suppress

import socketio

from simulation.client import RESPONSE_TIMEOUT_SECONDS, Client
from tumako.core.schemas import Payload

RECONNECT_DELAY_SECONDS = 5


async def receive_messages(client: Client, url: str) -> None:
    """Count each message that arrives live, until cancelled."""

    def record_message(message: Payload) -> None:
        client.journal.live_message_counts[message["id"]] += 1

    while True:
        socket = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        socket.on("message:new", record_message)
        try:
            with suppress(socketio.exceptions.ConnectionError):
                await socket.connect(
                    url,
                    client.authorization_header,
                    transports=["websocket"],
                    wait_timeout=RESPONSE_TIMEOUT_SECONDS,
                )
                client.journal.event_counts["socket connections"] += 1
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
            while socket.connected:
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)
        finally:
            await socket.disconnect()
