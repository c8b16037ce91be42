"""Live updates. It uses gevent, because each open WebSocket would occupy a thread."""

wsgi_app = "bashirni.sockets:app"
bind = "127.0.0.1:8001"
worker_class = "gevent"
workers = 1
# The process's limit on open files must be higher.
worker_connections = 4000
# A WebSocket never finishes, so a longer wait only delays a restart. The app reconnects.
graceful_timeout = 2
# Every instance on a machine would use the same default path.
control_socket_disable = True
