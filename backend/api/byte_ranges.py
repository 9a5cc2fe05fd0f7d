import re

BOUNDED_RANGE_PATTERN = re.compile(r"bytes=([0-9]{1,20})-([0-9]{0,20})")
SUFFIX_RANGE_PATTERN = re.compile(r"bytes=-([0-9]{1,20})")


def parse_byte_range(header: str, size_bytes: int) -> range | None:
    """Return the offsets that a Range `header` selects, which are empty if it is unsatisfiable.

    Return None for a header that RFC 9110 lets a server ignore: malformed, or with several ranges.
    """
    if match := SUFFIX_RANGE_PATTERN.fullmatch(header):
        return range(max(0, size_bytes - int(match[1])), size_bytes)
    if match := BOUNDED_RANGE_PATTERN.fullmatch(header):
        first_offset = int(match[1])
        if not match[2]:
            return range(first_offset, size_bytes)
        last_offset = int(match[2])
        if first_offset <= last_offset:
            return range(first_offset, min(last_offset + 1, size_bytes))
    return None
