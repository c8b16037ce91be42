"""Jobs: `celery --app bashirni.worker worker --queues default` (or `transcoding`), and `beat`."""

from celery import Celery

from bashirni.production import create_production_app

celery: Celery = create_production_app().extensions["celery"]
