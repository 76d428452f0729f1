import asyncio
import secrets

from pwdlib.hashers.bcrypt import BcryptHasher

BCRYPT_MAX_INPUT_BYTES = 72


class SecretHasher:
    """Runs bcrypt in worker threads: on the event loop it would delay relayed messages."""

    def __init__(self, rounds: int) -> None:
        self._hasher = BcryptHasher(rounds=rounds)
        self._dummy_hash = self._hasher.hash(secrets.token_hex())

    async def hash_secret(self, secret: str) -> str:
        return await asyncio.to_thread(self._hasher.hash, secret)

    async def verify_secret(self, secret: str, secret_hash: str | None) -> bool:
        """Take equally long when `secret_hash` is None, so that timing does not reveal a missing row."""
        if len(secret.encode()) > BCRYPT_MAX_INPUT_BYTES:
            return False

        return await asyncio.to_thread(self._hasher.verify, secret, secret_hash or self._dummy_hash)
