"""`flask operations …`, the operator's commands."""

from pathlib import Path

import click
from flask import Flask
from flask.cli import AppGroup, ScriptInfo, pass_script_info
from prometheus_client import CollectorRegistry, start_http_server
from prometheus_client.multiprocess import MultiProcessCollector

from bashirni.operations.queue_ages import QueueAgeCollector

command_group = AppGroup("operations", help="Monitor the deployment.")


@command_group.command("serve-metrics")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8002, show_default=True, type=click.IntRange(1, 65535))
@click.option(
    "--directory",
    envvar="PROMETHEUS_MULTIPROC_DIR",
    show_envvar=True,
    required=True,
    type=click.Path(exists=True, file_okay=False, path_type=Path),
    help="Where the processes of this machine write their samples.",
)
@pass_script_info
def serve_metrics(script_info: ScriptInfo, host: str, port: int, directory: Path) -> None:
    """Serve Prometheus metrics. They have their own port, so the public API cannot leak them."""
    _, thread = start_http_server(port, host, create_registry(script_info.load_app(), directory))
    thread.join()


def create_registry(app: Flask, sample_directory: Path) -> CollectorRegistry:
    registry = CollectorRegistry()
    MultiProcessCollector(registry, str(sample_directory))  # type: ignore[no-untyped-call]
    registry.register(QueueAgeCollector(app))
    return registry
