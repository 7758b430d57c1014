"""`celery -A dev.worker worker -B --pool=solo` runs the development worker and its schedule."""

from dev.app import create_dev_app
from dev.settings import DATABASE_URL, get_state_directory

celery = create_dev_app().extensions["celery"]
celery.conf.beat_schedule_filename = str(get_state_directory(DATABASE_URL) / "beat-schedule")
