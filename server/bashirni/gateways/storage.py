"""Storage of uploaded and processed media files, addressed by slash-separated keys."""

import shutil
from contextlib import suppress
from pathlib import Path
from typing import IO, Protocol
from uuid import uuid4

COPY_BUFFER_BYTES = 1024 * 1024


class MediaStorage(Protocol):
    def save_file(self, key: str, source: IO[bytes]) -> None:
        """Stream `source` to `key`. If reading fails, the earlier content of `key` remains."""

    def open_file(self, key: str) -> IO[bytes]:
        """Open `key` as a seekable file, or raise `FileNotFoundError`."""

    def delete_file(self, key: str) -> None:
        """Delete `key` if it exists."""

    def delete_directory(self, key_prefix: str) -> None:
        """Delete every file whose key starts with `key_prefix` and a slash."""


class LocalMediaStorage:
    """Keeps each key as a file under `root_directory`."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory.resolve()

    def save_file(self, key: str, source: IO[bytes]) -> None:
        path = self._resolve_path(key)
        path.parent.mkdir(parents=True, exist_ok=True)
        partial_path = path.with_name(f"{uuid4().hex}.partial")
        try:
            with partial_path.open("wb") as partial_file:
                shutil.copyfileobj(source, partial_file, COPY_BUFFER_BYTES)
            partial_path.replace(path)
        finally:
            partial_path.unlink(missing_ok=True)

    def open_file(self, key: str) -> IO[bytes]:
        return self._resolve_path(key).open("rb")

    def delete_file(self, key: str) -> None:
        self._resolve_path(key).unlink(missing_ok=True)

    def delete_directory(self, key_prefix: str) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self._resolve_path(key_prefix))

    def _resolve_path(self, key: str) -> Path:
        path = (self._root_directory / key).resolve()
        if self._root_directory not in path.parents:
            raise ValueError(f"key {key!r} is outside root_directory")
        return path
