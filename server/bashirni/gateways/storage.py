from pathlib import Path
from typing import Protocol


class MediaStorage(Protocol):
    def get_path(self, key: str) -> Path:
        """Return the location of the file named `key`."""

    def delete(self, key: str) -> None:
        """Delete the file named `key`, if it exists."""


class LocalMediaStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_path(self, key: str) -> Path:
        return self.directory / key

    def delete(self, key: str) -> None:
        self.get_path(key).unlink(missing_ok=True)
