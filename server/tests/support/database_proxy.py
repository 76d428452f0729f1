import asyncio
from contextlib import suppress
from urllib.parse import urlsplit

import asyncpg

from dev.server_process import find_free_port

SOCKET_PATH_QUERY = """
    SELECT split_part(current_setting('unix_socket_directories'), ',', 1) || '/.s.PGSQL.' || current_setting('port')
"""


class DatabaseProxy:
    """A loopback TCP proxy in front of the test database. Stopping or pausing it simulates an outage."""

    def __init__(self, database_url):
        self._database_url = database_url
        self._target = urlsplit(database_url)
        self._port = find_free_port()
        self._writers = []
        self.is_forwarding = asyncio.Event()

        user_info = "".join(self._target.netloc.rpartition("@")[:2])
        self.url = self._target._replace(netloc=f"{user_info}127.0.0.1:{self._port}").geturl()

    async def start(self):
        self.is_forwarding.set()
        self._listener = await asyncio.start_server(self._handle_connection, "127.0.0.1", self._port)

    def stop(self):
        self.is_forwarding.set()
        self._listener.close()
        for writer in self._writers:
            writer.close()

    async def _open_upstream(self):
        if self._target.hostname:
            return await asyncio.open_connection(self._target.hostname, self._target.port or 5432)

        db_connection = await asyncpg.connect(self._database_url)
        socket_path = await db_connection.fetchval(SOCKET_PATH_QUERY)
        await db_connection.close()

        return await asyncio.open_unix_connection(socket_path)

    async def _handle_connection(self, reader, writer):
        self._writers.append(writer)
        upstream_reader, upstream_writer = await self._open_upstream()
        await asyncio.gather(self._forward_bytes(reader, upstream_writer), self._forward_bytes(upstream_reader, writer))

    async def _forward_bytes(self, reader, writer):
        with suppress(ConnectionError):
            while chunk := await reader.read(65_536):
                await self.is_forwarding.wait()
                writer.write(chunk)

        writer.close()
