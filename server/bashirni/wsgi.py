"""The API: `gunicorn --threads 4 bashirni.wsgi:app`, and `flask --app bashirni.wsgi`."""

from bashirni.production import create_production_app

app = create_production_app()
