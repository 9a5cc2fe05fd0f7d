import logging
import traceback
from copy import copy


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack, but not its message, which can quote a row or an address."""

    def format(self, record: logging.LogRecord) -> str:
        error = record.exc_info[1] if record.exc_info else None
        if error is None:
            return super().format(record)

        error_name = type(error).__name__
        redacted_record = copy(record)
        # Celery and Django also put the exception into the log message.
        redacted_record.msg = record.getMessage().replace(repr(error), error_name)
        if str(error):
            redacted_record.msg = redacted_record.msg.replace(str(error), error_name)
        redacted_record.args = redacted_record.exc_info = redacted_record.exc_text = None
        stack = "".join(traceback.format_tb(error.__traceback__))
        return f"{super().format(redacted_record)}\n{stack}{error_name}"
