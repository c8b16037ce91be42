import uuid

import pytest

from benchmarks.deployment import start_deployment
from dev.database import create_database_if_missing, drop_database, replace_database_name
from dev.settings import DevelopmentSettings
from system_tests.support.fake_sms_server import FakeSmsServer
from system_tests.support.publisher import Publisher


@pytest.fixture
def create_empty_database():
    """Returns a function that creates a database on the server that DATABASE_URL names."""
    urls = []

    def create_database():
        name = f"bashirni_system_{uuid.uuid4().hex[:12]}"
        urls.append(replace_database_name(DevelopmentSettings().database_url, name))
        create_database_if_missing(urls[-1])
        return urls[-1]

    yield create_database
    for url in urls:
        drop_database(url)


@pytest.fixture
def database_url(create_empty_database):
    return create_empty_database()


@pytest.fixture
def sms_server(tmp_path):
    with FakeSmsServer(tmp_path / "authority.pem") as server:
        yield server


@pytest.fixture
def deployment(database_url, sms_server):
    """New processes for each test, so that one test's fault cannot affect another."""
    with start_deployment(database_url, sms_server.environment) as deployment:
        yield deployment
        # pytest shows this output when the test fails.
        for name, process in deployment.processes.items():
            print(f"--- {name}\n{process.log_path.read_text()[-5000:]}")


@pytest.fixture
def publisher(deployment):
    """Has published and delivered a few ads, so each process holds its connections."""
    publisher = Publisher(deployment)
    publisher.publish_ads(5)
    publisher.assert_alerts_delivered()
    return publisher
