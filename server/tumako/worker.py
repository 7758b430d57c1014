"""The production Celery app, for `celery -A tumako.worker worker` and `beat`."""

from tumako.production import create_app

celery = create_app().extensions["celery"]
