from contextlib import contextmanager

from sqlalchemy import event, func, select

from bashirni.core.database import db


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


@contextmanager
def record_statements():
    """Yield a list that collects the SQL statements executed inside the block."""
    statements = []

    def record_statement(connection, cursor, statement, *args):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
