"""The format of the production log."""

import logging
import traceback
from types import TracebackType

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"

ExceptionInfo = tuple[type[BaseException] | None, BaseException | None, TracebackType | None]


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack frames. Its message can quote an e-mail address or a coordinate."""

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        _, error, stack = exception_info
        return "".join(["Traceback (most recent call last):\n", *traceback.format_tb(stack), type(error).__name__])


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(handlers=[handler])
