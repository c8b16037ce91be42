"""The HTTP API. It uses threads, because under gevent a photo's decoding stalls every request."""

wsgi_app = "bashirni.wsgi:app"
bind = "127.0.0.1:8000"
worker_class = "gthread"
# One worker per core.
workers = 2
# At most DATABASE_POOL_SIZE, so that each thread has a pooled connection.
threads = 4
# Longer than the 60 s after which nginx closes an idle upstream connection. Otherwise a request
# can be sent on a connection that gunicorn is closing.
keepalive = 75
# Every instance on a machine would use the same default path.
control_socket_disable = True
