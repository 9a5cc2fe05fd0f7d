"""Codes that people read and type."""

import re

from django.utils.crypto import get_random_string

CODE_LENGTH = 8
# 0, O, 1, I and L are omitted because they look alike.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code() -> str:
    return get_random_string(CODE_LENGTH, CODE_ALPHABET)


def normalize_code(typed_code: str) -> str:
    """Return `typed_code` in upper case, without whitespace, hyphens and dashes."""
    return re.sub(r"[\s\-\u2010-\u2015]", "", typed_code).upper()
