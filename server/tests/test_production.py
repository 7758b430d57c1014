import re
import subprocess
from contextlib import contextmanager

import pytest

from dev.processes import build_module_command
from dev.settings import SERVER_DIRECTORY
from tests.fakes.faulty_provider import Fault
from tests.fakes.provider_servers import (
    FakeAirtelServer,
    FakeKannelServer,
    FakeMtnServer,
    build_production_variables,
)
from tests.support.database import get_row, list_rows
from tests.support.live_server import LiveServer, wait_until
from tests.support.orders import MOBILE_MONEY, create_draft_request, get_order
from tumako.core.tasks import QUEUE_NAMES, get_task_name
from tumako.notifications.sms import send_due_sms
from tumako.orders.deadlines import enforce_order_deadlines
from tumako.payments.models import Payment
from tumako.production import create_app

WORKER_OPTIONS = "--concurrency=1 --without-gossip --without-mingle --without-heartbeat"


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


@contextmanager
def run_worker(options=""):
    command = build_module_command(f"celery -A tumako.worker worker {WORKER_OPTIONS} {options}")
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY) as process:
        try:
            yield
        finally:
            process.terminate()


def post_payment(api, customer, provider):
    """Return the id of the new order that the payment is for."""
    order_id = create_draft_request(customer)
    path, headers = f"/orders/{order_id}/payments", {"Idempotency-Key": order_id}
    body = MOBILE_MONEY | {"provider": provider}
    api.send_request(customer, "POST", path, headers, json=body).raise_for_status()
    return order_id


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
    command = build_module_command("flask --app tumako.production ledger check")

    output = subprocess.check_output(command, cwd=SERVER_DIRECTORY, text=True)

    assert output == "The ledger balances.\n"


def test_api_sends_a_sign_in_code_through_kannel_without_a_worker(api, servers, anonymous):
    api.send_request(anonymous, "POST", "/auth/request-code", json={"phone": "097 123 4567"})

    assert [message["to"] for message in servers["kannel"].messages] == ["+260971234567"]


def test_worker_charges_through_mtn_and_its_callback_posts_the_order(
    api, servers, customer, anonymous
):
    with run_worker():
        order_id = post_payment(api, customer, "mtn")
        (reference,) = wait_until(lambda: servers["mtn"].transfers)
        wait_until(lambda: list_rows(Payment, lease_expires_at=None))

        servers["mtn"].approve_transfer(reference)
        api.send_request(anonymous, "PUT", "/callbacks/mtn", json={"externalId": str(reference)})

        assert wait_until(lambda: get_order(customer, order_id)["status"] == "posted")


def test_unresponsive_provider_does_not_delay_the_other_queues(api, servers, customer):
    servers["mtn"].fault = Fault.TIMEOUT_AFTER_RECORDING
    with run_worker("--queues=mtn"), run_worker("--exclude-queues=mtn"):
        post_payment(api, customer, "mtn")
        wait_until(lambda: servers["mtn"].transfers)

        post_payment(api, customer, "airtel")
        wait_until(lambda: servers["airtel"].transfers)

        assert get_row(Payment, provider="mtn").lease_expires_at, "The MTN call has already ended"
        servers["mtn"].stop_event.set()


def test_compose_file_has_a_worker_for_each_queue():
    compose_text = (SERVER_DIRECTORY.parent / "deploy" / "compose.yaml").read_text()

    assert set(re.findall(r"--queues (\w+)", compose_text)) == set(QUEUE_NAMES)


@pytest.mark.parametrize(
    ("task", "expected_queue"), [(send_due_sms, "sms"), (enforce_order_deadlines, "default")]
)
def test_periodic_task_is_routed_to_its_queue(app, task, expected_queue):
    route = app.extensions["celery"].amqp.router.route({}, get_task_name(task))

    assert route["queue"].name == expected_queue
