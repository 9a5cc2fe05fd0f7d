from anyascii import anyascii


def normalize_search_text(text: str) -> str:
    """Return `text` in lower-case ASCII with single spaces, so that a search ignores case and accents."""
    return " ".join(anyascii(text).lower().split())


def normalize_email(email: str) -> str:
    return email.strip().lower()
