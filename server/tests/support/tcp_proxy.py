"""A loopback TCP proxy, with which a test cuts one process off from Redis."""

import select
import socket
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

POLL_INTERVAL_SECONDS = 0.05


class RelayHandler(BaseRequestHandler):
    def handle(self):
        with suppress(ConnectionError), socket.create_connection(self.server.target) as upstream:
            peers = {self.request: upstream, upstream: self.request}
            while self.server.is_open:
                for source in select.select(peers, [], [], POLL_INTERVAL_SECONDS)[0]:
                    if not (data := source.recv(65_536)):
                        return
                    if self.server.is_relaying:
                        peers[source].sendall(data)


class TcpProxy(ThreadingTCPServer):
    """While `is_open` is false, it closes every existing and new connection.

    While `is_relaying` is false, it keeps them open and discards their data.
    """

    daemon_threads = True

    def __init__(self, target):
        super().__init__(("127.0.0.1", 0), RelayHandler)
        self.target = target
        self.port = self.server_address[1]
        self.is_open = True
        self.is_relaying = True
        Thread(target=self.serve_forever, daemon=True).start()

    def __exit__(self, *exception):
        self.shutdown()
        super().__exit__(*exception)
