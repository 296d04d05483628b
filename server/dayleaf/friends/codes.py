"""Reads friend codes as people type or paste them."""

import re
import unicodedata

from dayleaf.users.friend_codes import FRIEND_CODE_ALPHABET, FRIEND_CODE_LENGTH

INVITATION_PATH = "/invite"

CODE_PATTERN = re.compile(f"[{FRIEND_CODE_ALPHABET}]{{{FRIEND_CODE_LENGTH}}}")
LINK_PATTERN = re.compile(f"{INVITATION_PATH}/([a-z0-9-]+)", re.IGNORECASE)
SEPARATOR_PATTERN = re.compile(r"[\W_]")


def normalize_friend_code(text: str) -> str | None:
    """Return the code in `text`, or None. `text` is a code, or contains an invitation link."""
    text = unicodedata.normalize("NFKC", text)
    if link := LINK_PATTERN.search(text):
        text = link[1]
    code = SEPARATOR_PATTERN.sub("", text).upper()
    return code if CODE_PATTERN.fullmatch(code) else None


def build_invitation_url(public_url: str, friend_code: str) -> str:
    return f"{public_url}{INVITATION_PATH}/{friend_code}"
