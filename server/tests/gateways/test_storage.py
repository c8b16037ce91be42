import io

import pytest

from bashirni.gateways.storage import LocalMediaStorage


class InterruptedStream(io.BytesIO):
    def read(self, size=-1):
        if self.tell():
            raise ConnectionResetError
        return super().read(size)


@pytest.fixture
def storage(tmp_path):
    return LocalMediaStorage(tmp_path / "root")


def test_interrupted_save_keeps_only_the_earlier_content(storage, tmp_path):
    storage.save_file("1/file", io.BytesIO(b"earlier"))

    with pytest.raises(ConnectionResetError):
        storage.save_file("1/file", InterruptedStream(b"later"))

    assert [path.read_bytes() for path in (tmp_path / "root/1").iterdir()] == [b"earlier"]


def test_delete_directory_keeps_a_directory_with_a_longer_name(storage, tmp_path):
    storage.save_file("1/file", io.BytesIO())
    storage.save_file("12/file", io.BytesIO())

    storage.delete_directory("1")

    assert [path.name for path in (tmp_path / "root").iterdir()] == ["12"]


@pytest.mark.parametrize("key", ["", "../sibling", "1/../.."])
def test_key_outside_the_root_directory_is_refused(storage, key):
    with pytest.raises(ValueError, match="outside root_directory"):
        storage.open_file(key)
