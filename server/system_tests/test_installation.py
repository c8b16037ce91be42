"""Installs the server in a new virtual environment outside the checkout. Needs a package index."""

import subprocess
import sys
import tomllib

import pytest

from benchmarks.deployment import start_deployment
from dev.settings import SERVER_DIRECTORY
from system_tests.support.primary_flow import assert_primary_flow_works


def run_command(*arguments):
    subprocess.run(arguments, check=True, timeout=300)


def build_wheel(directory):
    run_command("poetry", "-C", SERVER_DIRECTORY, "build", "--format=wheel", "--output", directory)
    [wheel_path] = directory.glob("*.whl")
    return wheel_path


def build_git_url(directory):
    """pip installs the commit at HEAD, without uncommitted changes."""
    return f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"


def install_requirement(requirement, directory):
    """Install with the versions in poetry.lock, and return the path of the new interpreter."""
    packages = tomllib.loads((SERVER_DIRECTORY / "poetry.lock").read_text())["package"]
    constraints_path = directory / "constraints.txt"
    constraints_path.write_text("\n".join(f"{row['name']}=={row['version']}" for row in packages))
    run_command(sys.executable, "-m", "venv", directory / "venv")
    python_path = directory / "venv" / "bin" / "python"
    pip_options = ["--quiet", "--no-compile", "--constraint", constraints_path]
    run_command(python_path, "-m", "pip", "install", *pip_options, requirement)
    return python_path


@pytest.mark.parametrize("build_requirement", [build_wheel, build_git_url], ids=["wheel", "git"])
def test_installed_server_migrates_an_empty_database_and_runs_the_primary_flow(
    build_requirement, database_url, sms_server, tmp_path
):
    python_path = install_requirement(build_requirement(tmp_path), tmp_path)

    with start_deployment(database_url, sms_server.environment, python_path) as server:
        assert_primary_flow_works(server, sms_server)
