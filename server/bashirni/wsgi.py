"""The API: `gunicorn --config python:bashirni.gunicorn_config.api`, and `flask --app`."""

from bashirni.production import create_production_app

app = create_production_app()
