"""The Open Graph image. Stored images are WebP, which not every WhatsApp client previews."""

from contextlib import suppress
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from bashirni.ads.models import Ad
from bashirni.core.errors import NotFoundError
from bashirni.gateways.container import get_gateways

# Open Graph's ratio of 1.91 to 1, at the width of a card image.
PREVIEW_SIZE = (720, 378)
JPEG_QUALITY = 82


def render_preview_image(ad: Ad) -> bytes:
    """Return the ad's cover as a JPEG of `PREVIEW_SIZE`."""
    with open_cover(ad) as cover_file, Image.open(cover_file) as cover:
        preview = ImageOps.fit(cover.convert("RGB"), PREVIEW_SIZE)
    output = BytesIO()
    preview.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def open_cover(ad: Ad) -> IO[bytes]:
    cover_key = ad.media[0].thumbnail_key if ad.media else None
    if cover_key is not None:
        # The owner may have deleted the item since the ad was read.
        with suppress(FileNotFoundError):
            return get_gateways().storage.open_file(cover_key)
    raise NotFoundError("cover of an ad", ad.id)
