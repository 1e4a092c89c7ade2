import json
import logging
import re
from datetime import UTC, datetime

# PostgreSQL and asyncpg quote the offending row or argument, which can be a code or an address.
_DATABASE_VALUES = re.compile(r"(DETAIL:|query argument \$\d+:).*")

_LIBRARY_LEVELS = {
    # It logs every run of every job, and every run skipped because the last is still going.
    "apscheduler": logging.ERROR,
    # It logs every request's URL, which can hold a purchase token.
    "httpx": logging.WARNING,
    # They log every packet, and add a plain-text handler to a logger that has no level.
    "engineio.server": logging.ERROR,
    "socketio.server": logging.ERROR,
}


def redact_database_values(text: str) -> str:
    return _DATABASE_VALUES.sub(r"\1 [redacted]", text)


class JsonFormatter(logging.Formatter):
    """Writes each record as one JSON object on one line."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": redact_database_values(record.getMessage()),
        }
        if record.exc_info:
            entry["exception"] = redact_database_values(self.formatException(record.exc_info))
        return json.dumps(entry)


def configure_logging(formatter: logging.Formatter, level: int = logging.INFO) -> None:
    """Sends all records and Python warnings to standard error."""
    handler = logging.StreamHandler()
    handler.setFormatter(formatter)
    logging.basicConfig(level=level, handlers=[handler])
    logging.captureWarnings(True)
    for name, library_level in _LIBRARY_LEVELS.items():
        logging.getLogger(name).setLevel(library_level)
