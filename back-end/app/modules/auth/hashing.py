import asyncio
import hmac

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from app.shared.settings import Settings

# OWASP's minimum for Argon2id. The library's default costs several times more per sign-in.
code_hasher = PasswordHasher(memory_cost=19 * 1024, time_cost=2, parallelism=1)


def hash_identifier(settings: Settings, identifier: str) -> str:
    """A keyed hash, so that a copy of the database cannot confirm a guessed email or IP address."""
    key = settings.email_hash_key.get_secret_value()
    return hmac.digest(key.encode(), identifier.encode(), "sha256").hex()


async def hash_code(code: str) -> str:
    return await asyncio.to_thread(code_hasher.hash, code)


async def is_matching_code(code_hash: str, code: str) -> bool:
    try:
        return await asyncio.to_thread(code_hasher.verify, code_hash, code)
    except VerifyMismatchError:
        return False
