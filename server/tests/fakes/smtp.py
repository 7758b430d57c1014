from email import message_from_bytes, policy
from socketserver import StreamRequestHandler, TCPServer


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        if not self.server.is_available:
            self.wfile.write(b"421 Service not available\r\n")
            return
        self.wfile.write(b"220 Ready\r\n")
        for line in self.rfile:
            if line.upper().startswith(b"DATA"):
                self.wfile.write(b"354 Start mail input\r\n")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(message_from_bytes(content, policy=policy.default))
            self.wfile.write(b"250 OK\r\n")


class FakeSmtpServer(TCPServer):
    """Accepts mail on a free loopback port, without TLS or authentication."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.is_available = True
        self.messages = []
