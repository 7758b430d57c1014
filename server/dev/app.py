"""The development app: the real server with stand-in gateways and the /dev routes."""

from apiflask import APIFlask
from flask_cors import CORS
from redis import Redis

from dev import approvals
from dev.fakes import AdjustableClock, FakePushGateway, FakeSmsGateway
from dev.routes import blueprint
from dev.settings import LOOPBACK_ORIGIN_PATTERN, create_dev_settings, get_state_directory
from tests.fakes.mobile_money import FakeMobileMoneyProvider
from tumako.app import THREAD_CONCURRENCY, create_app
from tumako.core.context import Concurrency
from tumako.core.events import socketio
from tumako.core.settings import Settings
from tumako.gateways.interfaces import Clock, Gateways, ProviderName
from tumako.gateways.push import SocketPushGateway


def create_fake_gateways(settings: Settings, clock: Clock) -> Gateways:
    redis = Redis.from_url(settings.redis_url, decode_responses=True)
    provider = FakeMobileMoneyProvider(redis, settings.redis_namespace, clock)
    return Gateways(
        clock=clock,
        sms=FakeSmsGateway(redis, settings.redis_namespace),
        push=FakePushGateway(SocketPushGateway(socketio)),
        mobile_money=dict.fromkeys(ProviderName, provider),
    )


def create_dev_app(concurrency: Concurrency = THREAD_CONCURRENCY) -> APIFlask:
    settings = create_dev_settings()
    clock = AdjustableClock(get_state_directory(settings.database_url) / "clock-offset")
    app = create_app(settings, create_fake_gateways(settings, clock), concurrency)
    app.register_blueprint(blueprint)
    app.register_blueprint(approvals.blueprint)
    # Only the browser preview needs CORS.
    CORS(app, origins=LOOPBACK_ORIGIN_PATTERN, expose_headers="X-Server-Time", max_age=7200)
    return app
