from uuid import uuid4

import pytest

from tumako.gateways.interfaces import TransferRequest


@pytest.fixture
def transfer():
    return TransferRequest(uuid4(), "+260971234567", 44_550)


@pytest.fixture
def adapter(server, clock):
    return server.create_adapter(clock)
