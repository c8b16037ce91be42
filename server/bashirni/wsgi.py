"""The API: `gunicorn --config python:bashirni.gunicorn_config.api`, and `flask --app`."""

import gc

from bashirni.production import create_production_app

app = create_production_app()
# A full collection that scans the objects of every imported module delays a request.
gc.freeze()
