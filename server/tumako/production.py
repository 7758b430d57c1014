"""The production app, with the real gateways. `flask --app tumako.production` finds it."""

from typing import TypeVar

from apiflask import APIFlask
from pydantic import ValidationError
from pydantic_settings import BaseSettings

from tumako import app
from tumako.core.context import Concurrency
from tumako.core.events import socketio
from tumako.core.settings import Settings
from tumako.gateways.airtel import AirtelMoneyProvider
from tumako.gateways.clock import SystemClock
from tumako.gateways.interfaces import Gateways, ProviderName
from tumako.gateways.kannel import KannelSmsGateway
from tumako.gateways.mtn import MtnMomoProvider
from tumako.gateways.push import SocketPushGateway
from tumako.gateways.settings import AirtelSettings, KannelSettings, MtnSettings
from tumako.reconciliation.routes import MTN_CALLBACK_PATH

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def create_app(concurrency: Concurrency = app.THREAD_CONCURRENCY) -> APIFlask:
    settings = load_settings(Settings)
    return app.create_app(settings, create_gateways(settings), concurrency)


def create_gateways(settings: Settings) -> Gateways:
    clock = SystemClock()
    mtn_callback_url = settings.public_url.rstrip("/") + MTN_CALLBACK_PATH
    return Gateways(
        clock=clock,
        sms=KannelSmsGateway(load_settings(KannelSettings)),
        push=SocketPushGateway(socketio),
        mobile_money={
            ProviderName.MTN: MtnMomoProvider(load_settings(MtnSettings), mtn_callback_url, clock),
            ProviderName.AIRTEL: AirtelMoneyProvider(load_settings(AirtelSettings), clock),
        },
    )


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config.get("env_prefix", "")
        problems = [
            f"{prefix}{str(problem['loc'][0]).upper()}: {problem['msg']}"
            for problem in error.errors()
        ]
        raise SystemExit("\n".join(["Invalid environment variables:", *problems])) from None
