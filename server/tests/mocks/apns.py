"""A loopback mock of APNs that speaks only HTTP/2 and verifies provider tokens."""

import asyncio
import json
from collections import defaultdict, deque
from contextlib import asynccontextmanager
from dataclasses import dataclass

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded

from dayleaf.integrations.apns import ApnsCredentials, ApnsSender, create_apns_http_client
from dayleaf.integrations.push import ApnsEnvironment
from tests.mocks.google_oauth import encode_private_key

PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
CREDENTIALS = ApnsCredentials(
    team_id="TEAM123456",
    key_id="KEY1234567",
    private_key=encode_private_key(PRIVATE_KEY),
    bundle_id="app.dayleaf",
)


def write_apns_settings(directory):
    """Write the key file, and return the settings that name it."""
    path = directory / "apns.p8"
    path.write_text(CREDENTIALS.private_key)
    return {
        "apns_key_file": path,
        "apns_key_id": CREDENTIALS.key_id,
        "apple_team_id": CREDENTIALS.team_id,
        "apple_bundle_id": CREDENTIALS.bundle_id,
    }


@dataclass
class ApnsRequest:
    headers: dict
    payload: dict


class MockApns:
    def __init__(self):
        self.requests = []
        # (status, reason) pairs, one per request; 200 once they are used up.
        self.scripted_errors = deque()
        # A connection that receives data while this is set never responds again.
        self.is_hanging = False
        self.has_hung = asyncio.Event()
        self.base_url = None
        self.sender = None
        self.writers = []

    async def handle_connection(self, reader, writer):
        self.writers.append(writer)
        connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        connection.initiate_connection()
        headers_by_stream, body_by_stream = {}, defaultdict(bytes)
        while data := await reader.read(65536):
            if self.is_hanging:
                self.has_hung.set()
                await reader.read()
                break
            for event in connection.receive_data(data):
                if isinstance(event, RequestReceived):
                    headers_by_stream[event.stream_id] = dict(event.headers)
                elif isinstance(event, DataReceived):
                    body_by_stream[event.stream_id] += event.data
                    connection.acknowledge_received_data(len(event.data), event.stream_id)
                elif isinstance(event, StreamEnded):
                    payload = json.loads(body_by_stream.pop(event.stream_id))
                    request = ApnsRequest(headers_by_stream.pop(event.stream_id), payload)
                    self.send_response(connection, event.stream_id, request)
            writer.write(connection.data_to_send())
        writer.close()

    def send_response(self, connection, stream_id, request):
        self.requests.append(request)
        status, reason = self.choose_response(request)
        connection.send_headers(stream_id, [(":status", str(status))])
        body = json.dumps({"reason": reason}).encode() if reason else b""
        connection.send_data(stream_id, body, end_stream=True)

    def choose_response(self, request):
        provider_token = request.headers["authorization"].removeprefix("bearer ")
        try:
            decoded = jwt.decode_complete(
                provider_token,
                PRIVATE_KEY.public_key(),
                algorithms=["ES256"],
                issuer=CREDENTIALS.team_id,
                options={"require": ["iat"]},
            )
        except jwt.InvalidTokenError:
            return 403, "InvalidProviderToken"
        if decoded["header"]["kid"] != CREDENTIALS.key_id:
            return 403, "InvalidProviderToken"
        return self.scripted_errors.popleft() if self.scripted_errors else (200, None)


@asynccontextmanager
async def serve_mock_apns(timeout_seconds=5.0):
    """Yield a MockApns whose `sender` is the production sender, connected to it."""
    apns = MockApns()
    server = await asyncio.start_server(apns.handle_connection, "127.0.0.1", 0)
    apns.base_url = f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}"
    base_urls = {environment: f"{apns.base_url}/{environment}" for environment in ApnsEnvironment}
    async with server, create_apns_http_client(timeout_seconds) as http_client:
        apns.sender = ApnsSender(CREDENTIALS, http_client, base_urls)
        yield apns
