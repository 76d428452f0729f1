"""Runs a server as a child process on loopback, for tests and benchmarks."""

import asyncio
import os
import socket
import sys
from collections.abc import Mapping, Sequence
from typing import IO, Self

START_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


class ServerProcess:
    def __init__(
        self, command: Sequence[str], port: int, environment: Mapping[str, str], log_file: IO[bytes] | None = None
    ) -> None:
        self.port = port
        self.url = f"http://127.0.0.1:{port}"
        self._command = command
        self._environment = {**os.environ, "HOST": "127.0.0.1", "PORT": str(port), **environment}
        self._log_file = log_file

    async def __aenter__(self) -> Self:
        try:
            await self.start()
        except BaseException:
            await self.kill()
            raise

        return self

    async def __aexit__(self, *_exception_info: object) -> None:
        await self.kill()

    async def start(self) -> None:
        """Start the process, and return once its port accepts connections."""
        self.process = await asyncio.create_subprocess_exec(
            *self._command, env=self._environment, stdout=self._log_file, stderr=self._log_file
        )
        async with asyncio.timeout(START_TIMEOUT_SECONDS):
            while self.process.returncode is None:
                try:
                    _, writer = await asyncio.open_connection("127.0.0.1", self.port)
                except ConnectionError:
                    await asyncio.sleep(POLL_INTERVAL_SECONDS)
                else:
                    writer.close()
                    return

        raise RuntimeError(f"{self._command} exited with code {self.process.returncode}")

    async def kill(self) -> None:
        if self.process.returncode is None:
            self.process.kill()

        await self.process.wait()


def create_python_server(
    module: str, environment: Mapping[str, str], log_file: IO[bytes] | None = None
) -> ServerProcess:
    return ServerProcess([sys.executable, "-m", module], find_free_port(), environment, log_file)


def build_production_environment(database_url: str, smtp_port: int) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": "",
        "SECRET_KEY": "loopback-secret-key-of-36-characters",
        "SITE_URL": "https://site.example.com",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "Evenside <sign-in@example.com>",
    }
