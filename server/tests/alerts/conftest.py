from datetime import UTC, datetime

import pytest
import time_machine

from tests.accounts.sign_in_steps import register_push_token
from tests.ads.builders import publish_ad
from tests.searches.builders import save_search

NOON_IN_KUWAIT = datetime(2027, 1, 10, 9, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock():
    """Unlike the shared fixture it keeps running, because badges compare consecutive times."""
    with time_machine.travel(NOON_IN_KUWAIT.timestamp()) as traveller:
        yield traveller


@pytest.fixture
def sign_in_device(sign_in):
    """Returns a function that signs in a device and registers `push_token` for it."""

    def create_device(push_token, user=None):
        device = sign_in(user)
        register_push_token(device, push_token)
        return device

    return create_device


@pytest.fixture
def seeker(sign_in_device):
    """Has the push token "seeker", and a search that the builders' default ad matches."""
    device = sign_in_device("seeker")
    device.search_id = save_search(device)
    device.search_url = f"/searches/{device.search_id}"
    return device


@pytest.fixture
def publish_and_deliver(owner, tasks):
    """Returns a function that publishes an ad, runs its tasks and returns its id."""

    def publish(**overrides):
        ad_id = int(publish_ad(owner, **overrides)["id"])
        tasks.run_queued()
        return ad_id

    return publish


@pytest.fixture
def sweep_after(clock, tasks):
    """Returns a function that advances the clock by `seconds` and runs the sweep to its end."""

    def sweep(seconds):
        clock.shift(seconds)
        tasks.run("alerts.sweep")
        tasks.run_queued()

    return sweep


@pytest.fixture
def list_pushed_ad_ids(gateways):
    def list_ad_ids(token="seeker"):
        messages = [push.message for push in gateways.push.pushes]
        return [message.ad_id for message in messages if message.token == token]

    return list_ad_ids
