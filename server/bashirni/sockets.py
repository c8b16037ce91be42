"""Live updates: `gunicorn --config python:bashirni.gunicorn_config.sockets`."""

from bashirni.alerts.live_updates import attach_socket_server
from bashirni.production import create_production_app

app = create_production_app()
attach_socket_server(app, "gevent")
