"""Argon2id hashing outside the event loop."""

import asyncio
import secrets
import unicodedata
from concurrent.futures import ThreadPoolExecutor
from functools import cache

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# OWASP's recommended parameters: 19 MiB, two passes, one lane.
HASHER = PasswordHasher(memory_cost=19 * 1024, time_cost=2, parallelism=1)
# Each thread occupies a core while it hashes, and keeps its 19 MiB afterwards.
EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="argon2")


def normalize_password(password: str) -> str:
    """Make the same password compare equal whichever keyboard composed its accents."""
    return unicodedata.normalize("NFKC", password)


@cache
def get_dummy_hash() -> str:
    return HASHER.hash(secrets.token_hex())


def check_password(password: str, password_hash: str | None) -> bool:
    try:
        return HASHER.verify(password_hash or get_dummy_hash(), normalize_password(password))
    except VerifyMismatchError:
        return False


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(EXECUTOR.submit(HASHER.hash, normalize_password(password)))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """A missing `password_hash` costs one verification too, so timing reveals no account."""
    return await asyncio.wrap_future(EXECUTOR.submit(check_password, password, password_hash))
