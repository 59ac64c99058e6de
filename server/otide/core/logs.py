"""One JSON object per log line, for the server's own loggers and its libraries'."""

import logging
import re
import sys

import structlog
from structlog.typing import EventDict, WrappedLogger

# PostgreSQL quotes row values in some error messages.
PHONE_PREFIX_PATTERN = re.compile(r"\+234[0-9]{6}(?=[0-9]{4})")
VERBOSE_LIBRARIES = ["alembic", "apscheduler", "httpx"]

_render_json = structlog.processors.JSONRenderer()


def render_masked_json(logger: WrappedLogger, method_name: str, event: EventDict) -> str:
    return PHONE_PREFIX_PATTERN.sub("+234******", str(_render_json(logger, method_name, event)))


def configure_logging() -> None:
    processors: list[structlog.typing.Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*processors, render_masked_json],
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                render_masked_json,
            ],
        )
    )
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    for name in VERBOSE_LIBRARIES:
        logging.getLogger(name).setLevel(logging.WARNING)
