"""Records the duration of each request."""

import time

from flask import Flask, Response, g, request
from prometheus_client import Histogram

REQUEST_DURATION = Histogram(
    "bashirni_request_duration_seconds",
    "Time to handle an HTTP request.",
    ["method", "route", "status"],
)


def register_request_metrics(app: Flask) -> None:
    app.after_request(observe_request_duration)


def observe_request_duration(response: Response) -> Response:
    # Without a route, the method and the path are the client's text. As labels they would let
    # anyone create time series without limit.
    method, route = (request.method, request.url_rule.rule) if request.url_rule else ("", "")
    duration_sec = time.perf_counter() - g.request_start_time
    REQUEST_DURATION.labels(method, route, response.status_code).observe(duration_sec)
    return response
