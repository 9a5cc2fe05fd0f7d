import hashlib

from django.utils.crypto import salted_hmac


def hash_code(code: str) -> str:
    """Return a keyed digest of a short-lived `code`. It changes when SECRET_KEY does."""
    return salted_hmac("mendway.code", code, algorithm="sha256").hexdigest()


def hash_secret(secret: str) -> str:
    """Return an unkeyed digest of a long, random `secret`. It stays valid when SECRET_KEY changes."""
    return hashlib.sha256(secret.encode()).hexdigest()
