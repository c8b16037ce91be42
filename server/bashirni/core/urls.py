from flask import request

from bashirni.core.settings import get_settings


def build_public_url(path: str) -> str:
    """Return the absolute URL at which the requesting device reaches `path` ("/terms")."""
    return (get_settings().public_base_url or request.host_url.rstrip("/")) + path
