"""One app and one database per test process; both are emptied after each test."""

import gc
from urllib.parse import urlsplit

import pytest
from flask_migrate import upgrade
from sqlalchemy import make_url

from dev.app import create_fake_gateways
from dev.provisioning import create_database, delete_redis_keys, drop_database
from dev.settings import DATABASE_URL, create_dev_settings
from tests.fakes.clock import FakeClock
from tests.fakes.faulty_provider import FakeFaultyProvider
from tests.support.catalogue import create_store
from tests.support.client import ApiClient
from tests.support.console import ConsoleClient
from tests.support.database import delete_all_rows
from tests.support.factories import AdminFactory, UserFactory
from tests.support.live_server import LiveServer, SocketClient
from tests.support.orders import bring_online
from tests.support.tcp_proxy import TcpProxy
from tumako.accounts.sessions import start_session
from tumako.app import create_app
from tumako.core.database import db
from tumako.gateways.interfaces import ProviderName
from tumako.orders.ledger import list_mismatches


@pytest.fixture(scope="session")
def settings(worker_id):
    url = make_url(DATABASE_URL)
    url = url.set(database=f"{url.database}_test_{worker_id}")
    return create_dev_settings(url.render_as_string(hide_password=False))


@pytest.fixture(scope="session")
def clock():
    return FakeClock()


@pytest.fixture(scope="session")
def gateways(settings, clock):
    return create_fake_gateways(settings, clock)


@pytest.fixture(scope="session")
def provider(gateways):
    return gateways.mobile_money[ProviderName.MTN]


@pytest.fixture
def faulty_provider(isolate_test, gateways, monkeypatch):
    """Replace both providers, and check after the test that the ledger balances."""
    provider = FakeFaultyProvider()
    for name in ProviderName:
        monkeypatch.setitem(gateways.mobile_money, name, provider)
    yield provider
    assert not provider.was_called_in_transaction
    assert list_mismatches() == []


@pytest.fixture(scope="session")
def app(settings, gateways):
    drop_database(settings)
    create_database(settings)
    app = create_app(settings, gateways)
    app.testing = True
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    with app.app_context():
        upgrade()
    # No later garbage collection needs to visit the imported modules or the collected tests.
    gc.freeze()
    yield app
    drop_database(settings)


@pytest.fixture(autouse=True)
def isolate_test(app, settings, gateways, clock):
    with app.app_context():
        yield
        delete_all_rows()
    delete_redis_keys(settings)
    gateways.push.sends.clear()
    clock.reset()


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture(scope="session")
def create_client(app):
    """Return a function that creates a user with the given columns and signs them in."""

    def create_signed_in_client(user=None, **column_values):
        user = user or UserFactory(**column_values)
        token = start_session(user.id)
        db.session.commit()
        return ApiClient(app, user, token)

    return create_signed_in_client


@pytest.fixture
def customer(create_client):
    return create_client()


@pytest.fixture
def shopper(create_client):
    return bring_online(create_client(name="Mutale Banda"), "shopper")


@pytest.fixture
def courier(create_client):
    return bring_online(create_client(name="Joseph Tembo"), "courier")


@pytest.fixture
def vendor(create_client):
    client = create_client(name="Grace Phiri")
    create_store(client)
    return client


@pytest.fixture
def stranger(create_client):
    return create_client(name="Kondwani Sakala")


@pytest.fixture
def console(app):
    """A browser in which an admin is signed in."""
    AdminFactory()
    client = ConsoleClient(app)
    client.sign_in()
    return client


@pytest.fixture(scope="session")
def live_server(app, settings):
    with LiveServer(settings) as server:
        yield server


@pytest.fixture(scope="module")
def redis_proxy(settings):
    redis_url = urlsplit(settings.redis_url)
    with TcpProxy((redis_url.hostname, redis_url.port or 6379)) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def second_server(app, settings, redis_proxy):
    """A server process that reaches Redis through `redis_proxy`."""
    address = urlsplit(settings.redis_url).netloc.rpartition("@")[2]
    server = LiveServer(settings)
    proxy_address = f"127.0.0.1:{redis_proxy.port}"
    server.environment["REDIS_URL"] = settings.redis_url.replace(address, proxy_address)
    with server:
        yield server


@pytest.fixture
def connect_socket(live_server):
    sockets = []

    def connect_client(client, server=live_server):
        sockets.append(SocketClient(server, client.token))
        return sockets[-1]

    yield connect_client
    for socket in sockets:
        socket.disconnect()
