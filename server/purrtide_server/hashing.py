import hmac

from purrtide_server.settings import Settings


def compute_keyed_hash(purpose: str, value: str, settings: Settings) -> bytes:
    """Hashes a low-entropy `value` so that a database dump alone cannot reveal it."""
    key = settings.signing_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256")
