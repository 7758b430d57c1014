import traceback

import pytest

from tests.fakes.provider_servers import FakeKannelServer
from tumako.gateways import kannel
from tumako.gateways.interfaces import SmsDeliveryError
from tumako.gateways.settings import KannelSettings

PHONE = "+260971234567"
TEXT = "482913 is your code & it’s 100% secret"  # noqa: RUF001


@pytest.fixture
def server():
    with FakeKannelServer() as server:
        yield server


def create_gateway(server, password="kannel-password"):
    return kannel.KannelSmsGateway(
        KannelSettings(base_url=server.url, username="tumako", password=password, sender="Tumako")
    )


def test_number_and_text_arrive_unchanged(server):
    create_gateway(server).send(PHONE, TEXT)

    (message,) = server.messages
    assert (message["from"], message["to"], message["text"]) == ("Tumako", PHONE, TEXT)


def test_queued_message_expires_with_the_code(server):
    server.response = "3: Queued for later delivery", 202

    create_gateway(server).send(PHONE, TEXT)

    assert server.messages[0]["validity"] == "10"


def test_wrong_password_is_a_delivery_error(server):
    with pytest.raises(SmsDeliveryError, match="403"):
        create_gateway(server, password="wrong").send(PHONE, TEXT)


def test_temporary_failure_is_a_delivery_error(server):
    server.response = "Temporal failure, try again later.", 503

    with pytest.raises(SmsDeliveryError, match="503"):
        create_gateway(server).send(PHONE, TEXT)


def test_timeout_error_holds_neither_the_password_nor_the_code(server, monkeypatch):
    monkeypatch.setattr(kannel, "TIMEOUT_SECONDS", 0.1)
    server.response = None

    with pytest.raises(SmsDeliveryError) as error_info:
        create_gateway(server).send(PHONE, TEXT)

    report = "".join(traceback.format_exception(error_info.value))
    assert "kannel-password" not in report
    assert "482913" not in report
