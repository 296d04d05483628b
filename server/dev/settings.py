"""Development defaults for the settings that production requires."""

import os
from pathlib import Path
from typing import Any

from sqlalchemy import make_url

from dayleaf.settings import Settings

AUDIO_ROOT = Path(__file__).parents[1] / "var" / "audio"

DEV_DEFAULTS: dict[str, Any] = {
    "database_url": "postgresql:///dayleaf_dev",
    # Benchmarks seed in long statements, and a debugger pauses inside transactions.
    "database_timeout_seconds": 3600,
    "public_url": f"http://localhost:{os.environ.get('PORT') or 8000}",
    "session_secret": "development-only-session-secret-0123456789",
    "smtp_host": "localhost",
    "mail_sender": "Dayleaf <hello@example.com>",
    "operator_name": "Dayleaf Development",
    "support_email": "support@example.com",
}


def create_dev_settings(**overrides: Any) -> Settings:
    """Take each setting from `overrides`, else the environment, else `DEV_DEFAULTS`."""
    defaults = {
        name: value for name, value in DEV_DEFAULTS.items() if not os.environ.get(name.upper())
    }
    values = defaults | overrides
    if not os.environ.get("AUDIO_DIRECTORY"):
        # One directory for each database, whose clean-up job deletes audio that it does not know.
        database_url = make_url(values.get("database_url") or os.environ["DATABASE_URL"])
        values.setdefault("audio_directory", AUDIO_ROOT / str(database_url.database))
    return Settings(**values)
