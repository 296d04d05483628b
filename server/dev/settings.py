"""Development defaults for the settings that production requires."""

import os
from typing import Any

from dayleaf.settings import Settings

DEV_DEFAULTS: dict[str, Any] = {
    "database_url": "postgresql:///dayleaf_dev",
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
    return Settings(**(defaults | overrides))
