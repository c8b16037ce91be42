"""Stores the files that are served for a media item, and describes them in its row."""

import io
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO

from bashirni.ads.media_models import Media, MediaKind, MediaStatus
from bashirni.core.clock import get_current_time
from bashirni.core.task_queue import enqueue_after_commit
from bashirni.gateways.container import get_gateways
from bashirni.media.keys import generate_rendition_key
from bashirni.media.photos import Thumbnail, render_photo
from bashirni.media.videos import remux_video


def store_renditions(media: Media, source: IO[bytes]) -> None:
    """Process `source` and mark `media` ready, or raise `InvalidMediaError`. Does not commit."""
    store = store_photo if media.kind is MediaKind.PHOTO else store_video
    thumbnail = store(media, source)
    media.thumbnail_key = save_rendition(media, io.BytesIO(thumbnail.card_webp), "webp")
    media.blurhash = thumbnail.blurhash
    media.status = MediaStatus.READY


def save_video_rendition(media: Media, video_path: Path) -> str:
    with video_path.open("rb") as video_file:
        return save_rendition(media, video_file, "mp4")


@contextmanager
def create_temporary_video_path() -> Iterator[Path]:
    with TemporaryDirectory(prefix="bashirni-video-") as directory:
        yield Path(directory) / "output.mp4"


def store_photo(media: Media, source: IO[bytes]) -> Thumbnail:
    photo = render_photo(source)
    media.storage_key = save_rendition(media, io.BytesIO(photo.full_jpeg), "jpg")
    media.width, media.height = photo.width, photo.height
    return photo.thumbnail


def store_video(media: Media, source: IO[bytes]) -> Thumbnail:
    with create_temporary_video_path() as output_path:
        video = remux_video(source, output_path)
        media.storage_key = save_video_rendition(media, output_path)
    media.width, media.height = video.width, video.height
    media.duration_sec = max(1, round(video.duration_sec))
    if video.needs_transcoding:
        media.transcode_due_at = get_current_time()
        enqueue_after_commit("media.transcode_video", media.id)
    return video.thumbnail


def save_rendition(media: Media, source: IO[bytes], extension: str) -> str:
    key = generate_rendition_key(media, extension)
    get_gateways().storage.save_file(key, source)
    return key
