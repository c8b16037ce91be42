import hmac

from bashirni.core.settings import get_settings


def compute_keyed_hash(purpose: str, value: str) -> str:
    """Return the HMAC of `value`. Hashes made for different purposes are unrelated."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()
