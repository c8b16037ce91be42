from sqlalchemy import event, func, select

from bashirni.core.database import db


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def count_statements(function):
    """Call `function` and return the number of SQL statements that it executes."""
    statements = []

    def record_statement(connection, cursor, statement, *args):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        function()
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)
