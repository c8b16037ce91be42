"""Faults that affect only the database at `database_url`, not the rest of its server."""

from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from benchmarks.processes import wait_until
from dev.database import connect_to_server


@contextmanager
def block_table_writes(database_url, table_name):
    """Stop a job at a known statement: its first write to `table_name`."""
    with psycopg.connect(database_url) as connection:
        statement = sql.SQL("LOCK TABLE {} IN SHARE MODE")
        connection.execute(statement.format(sql.Identifier(table_name)))
        yield


def wait_until_write_is_blocked(database_url):
    wait_until(lambda: query_backends(database_url, "pid", is_blocked=True), "a blocked write")


def terminate_connections(database_url, is_blocked=False):
    """With `is_blocked`, terminate only the connections that wait for a lock."""
    query_backends(database_url, "pg_terminate_backend(pid)", is_blocked)


def query_backends(database_url, expression, is_blocked):
    condition = "wait_event_type = 'Lock'" if is_blocked else "true"
    statement = (
        f"SELECT {expression} FROM pg_stat_activity"
        f" WHERE datname = %s AND backend_type = 'client backend' AND {condition}"
    )
    with connect_to_server(database_url) as connection:
        return connection.execute(statement, [make_url(database_url).database]).fetchall()


@contextmanager
def refuse_connections(database_url):
    set_connections_allowed(database_url, False)
    terminate_connections(database_url)
    try:
        yield
    finally:
        set_connections_allowed(database_url, True)


def set_connections_allowed(database_url, is_allowed):
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    name = sql.Identifier(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        connection.execute(statement.format(name, is_allowed))
