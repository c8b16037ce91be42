"""Storage keys: `<ad id>/<media id>/<file name>`, so that one prefix covers an item or an ad."""

import secrets

from bashirni.ads.media_models import Media

MEDIA_TYPES_BY_EXTENSION = {"jpg": "image/jpeg", "webp": "image/webp", "mp4": "video/mp4"}
# An original does not match, so it is never served.
RENDITION_KEY_PATTERN = (
    rf"[0-9]{{1,18}}/[0-9]{{1,18}}/[0-9a-f]{{32}}\.({'|'.join(MEDIA_TYPES_BY_EXTENSION)})"
)


def build_ad_prefix(ad_id: int) -> str:
    return str(ad_id)


def build_media_prefix(media: Media) -> str:
    return f"{build_ad_prefix(media.ad_id)}/{media.id}"


def build_original_key(media: Media) -> str:
    return f"{build_media_prefix(media)}/original"


def generate_rendition_key(media: Media, extension: str) -> str:
    """Return a new random key: a URL cannot be guessed, and its content never changes."""
    return f"{build_media_prefix(media)}/{secrets.token_hex(16)}.{extension}"
