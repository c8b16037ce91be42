from pathlib import Path

from bashirni.gateways.container import Gateways
from bashirni.gateways.storage import LocalMediaStorage
from dev.fake_live_updates import FakeLiveUpdateGateway
from dev.fake_push import FakePushGateway
from dev.fake_sms import FakeSmsGateway


def create_fake_gateways(media_directory: Path) -> Gateways:
    return Gateways(
        sms=FakeSmsGateway(),
        push=FakePushGateway(),
        storage=LocalMediaStorage(media_directory),
        live_updates=FakeLiveUpdateGateway(),
    )
