from alembic import context
from flask import current_app

from bashirni.core.database import Base, db

with db.engine.connect() as connection:
    options = current_app.extensions["migrate"].configure_args
    context.configure(connection=connection, target_metadata=Base.metadata, **options)
    with context.begin_transaction():
        context.run_migrations()
