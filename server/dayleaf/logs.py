"""Structured logging: one JSON object a line, on standard output."""

import logging
import re

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

SECRET_KEY = re.compile(r"password|secret|token$|authorization|api_key|email")


def redact_secrets(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    return {key: "[redacted]" if SECRET_KEY.search(key) else value for key, value in event.items()}


def configure_logging(level: str, renderer: Processor | None = None) -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        # Formats tracebacks without local variables, which can hold secrets.
        structlog.processors.format_exc_info,
        redact_secrets,
        renderer or structlog.processors.JSONRenderer(),
    ]
    structlog.configure(
        processors=processors,
        wrapper_class=structlog.make_filtering_bound_logger(level),
        cache_logger_on_first_use=True,
    )
    # Libraries log URLs, and so tokens, below WARNING.
    library_handler = logging.StreamHandler()
    library_handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *processors]
        )
    )
    logging.basicConfig(level=logging.WARNING, handlers=[library_handler], force=True)
