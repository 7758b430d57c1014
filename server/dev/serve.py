"""`python -m dev.serve` serves the development app on loopback."""

from tumako.launcher import serve_app

# isort: split

from dev.app import create_dev_app
from dev.settings import API_PORT

serve_app(create_dev_app, "127.0.0.1", API_PORT)
