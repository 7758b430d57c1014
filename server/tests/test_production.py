import subprocess
import sys

import pytest
import requests

from dev.settings import SERVER_DIRECTORY
from tests.fakes.provider_servers import (
    FakeAirtelServer,
    FakeKannelServer,
    FakeMtnServer,
    build_production_variables,
)
from tests.support.database import list_rows
from tests.support.live_server import TIMEOUT_SECONDS, LiveServer, wait_until
from tests.support.orders import create_draft_request, get_order
from tumako.payments.models import Payment
from tumako.production import create_app


@pytest.fixture
def servers():
    with FakeMtnServer() as mtn, FakeAirtelServer() as airtel, FakeKannelServer() as kannel:
        yield {"mtn": mtn, "airtel": airtel, "kannel": kannel}


@pytest.fixture(autouse=True)
def set_production_environment(settings, servers, monkeypatch):
    for name, value in build_production_variables(settings, servers).items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def api(settings):
    with LiveServer(settings, "tumako.serve") as server:
        yield server


@pytest.fixture
def worker():
    command = [sys.executable, "-m", "celery", "-A", "tumako.worker", "worker", "--concurrency=1"]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY) as process:
        yield
        process.terminate()


@pytest.mark.parametrize(
    "name", ["SECRET_KEY", "KANNEL_PASSWORD", "MTN_DISBURSEMENT_API_KEY", "AIRTEL_BASE_URL"]
)
def test_missing_variable_stops_the_start_and_is_named(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        create_app()


def test_malformed_airtel_key_stops_the_start(monkeypatch):
    monkeypatch.setenv("AIRTEL_PIN_PUBLIC_KEY", "not a key")

    with pytest.raises(SystemExit, match="AIRTEL_PIN_PUBLIC_KEY"):
        create_app()


def test_cli_checks_the_ledger():
    command = [sys.executable, "-m", "flask", "--app", "tumako.production", "ledger", "check"]

    output = subprocess.check_output(command, cwd=SERVER_DIRECTORY, text=True)

    assert output == "The ledger balances.\n"


def test_api_sends_a_sign_in_code_through_kannel(api, servers):
    requests.post(
        f"{api.url}/auth/request-code", json={"phone": "097 123 4567"}, timeout=TIMEOUT_SECONDS
    )

    assert [message["to"] for message in servers["kannel"].messages] == ["+260971234567"]


@pytest.mark.usefixtures("worker")
def test_worker_charges_through_mtn_and_its_callback_posts_the_order(api, servers, customer):
    order_id = create_draft_request(customer)
    requests.post(
        f"{api.url}/orders/{order_id}/payments",
        json={"provider": "mtn", "phone": "0961234567"},
        headers={"Authorization": f"Bearer {customer.token}", "Idempotency-Key": "payment"},
        timeout=TIMEOUT_SECONDS,
    )
    (reference,) = wait_until(lambda: servers["mtn"].transfers)
    wait_until(lambda: list_rows(Payment, lease_expires_at=None))

    servers["mtn"].approve_transfer(reference)
    requests.put(
        f"{api.url}/callbacks/mtn", json={"externalId": str(reference)}, timeout=TIMEOUT_SECONDS
    )

    assert wait_until(lambda: get_order(customer, order_id)["status"] == "posted")
