"""A loopback TCP proxy that resets connections or leaves them silent."""

import asyncio
import socket
import struct
from contextlib import asynccontextmanager, suppress
from functools import partial
from urllib.parse import urlsplit

# SO_LINGER with a zero timeout makes close() send RST.
RESET_ON_CLOSE = struct.pack("ii", 1, 0)


class TcpProxy:
    def __init__(self, connect_upstream):
        self.port = None
        self.dropped_byte_count = 0
        self._connect_upstream = connect_upstream
        self._is_resetting = False
        self._is_silent = False
        self._writers = set()
        self._silent_writers = set()

    def reset_connections(self):
        """Reset every connection, and each new one until `restore_forwarding`."""
        self._is_resetting = True
        for writer in self._writers:
            reset_connection(writer)

    def silence_connections(self):
        """Drop all traffic, like a lost network path: neither side even sees the other close."""
        self._is_silent = True
        self._silent_writers |= self._writers

    def restore_forwarding(self):
        """Forward new connections. Those that went silent stay so."""
        self._is_resetting = self._is_silent = False

    async def handle_connection(self, client_reader, client_writer):
        upstream_reader, upstream_writer = await self._connect_upstream()
        writers = {client_writer, upstream_writer}
        self._writers |= writers
        if self._is_silent:
            self._silent_writers |= writers
        if self._is_resetting:
            self.reset_connections()
        await asyncio.gather(
            self._forward_bytes(client_reader, upstream_writer),
            self._forward_bytes(upstream_reader, client_writer),
        )

    async def _forward_bytes(self, reader, writer):
        with suppress(ConnectionError):
            while chunk := await reader.read(65536):
                if writer in self._silent_writers:
                    self.dropped_byte_count += len(chunk)
                else:
                    writer.write(chunk)
                    await writer.drain()
        if writer not in self._silent_writers:
            writer.close()


def reset_connection(writer):
    if not writer.is_closing():
        connection = writer.get_extra_info("socket")
        connection.setsockopt(socket.SOL_SOCKET, socket.SO_LINGER, RESET_ON_CLOSE)
        writer.transport.abort()


@asynccontextmanager
async def serve_tcp_proxy(connect_upstream):
    proxy = TcpProxy(connect_upstream)
    async with await asyncio.start_server(proxy.handle_connection, "127.0.0.1", 0) as server:
        proxy.port = server.sockets[0].getsockname()[1]
        try:
            yield proxy
        finally:
            proxy.reset_connections()


def serve_url_proxy(url):
    address = urlsplit(url)
    return serve_tcp_proxy(partial(asyncio.open_connection, address.hostname, address.port))
