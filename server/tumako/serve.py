"""`python -m tumako.serve` serves the production API and its sockets."""

from tumako.launcher import serve_app

# isort: split

from pydantic_settings import BaseSettings

from tumako.production import create_app, load_settings


class ListenerSettings(BaseSettings):
    api_host: str = "127.0.0.1"
    api_port: int = 8000


listener = load_settings(ListenerSettings)
serve_app(create_app, listener.api_host, listener.api_port)
