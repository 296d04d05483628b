"""A loopback mock of FCM's HTTP v1 API, with Google's token endpoint."""

from collections import deque
from contextlib import asynccontextmanager

import httpx2
from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse

from dayleaf.integrations.fcm import FcmSender
from tests.mocks.google_oauth import MockGoogleOAuth, create_service_account
from tests.mocks.http_server import serve_on_loopback


def build_fcm_error(status_code, status, error_code=None, headers=None):
    detail = {"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError"}
    error = {"code": status_code, "status": status}
    if error_code:
        error["details"] = [detail | {"errorCode": error_code}]
    return JSONResponse({"error": error}, status_code, headers)


class MockFcm:
    def __init__(self):
        self.oauth = MockGoogleOAuth()
        self.messages = []
        # One response per request; 200 once they are used up.
        self.scripted_errors = deque()
        self.sender = None
        self.app = FastAPI()
        self.app.include_router(self.oauth.router)
        self.app.post("/v1/projects/dayleaf-test/messages:send")(self.receive_message)

    async def receive_message(self, request: Request):
        scope = self.oauth.get_granted_scope(request)
        if scope != "https://www.googleapis.com/auth/firebase.messaging":
            return build_fcm_error(401, "UNAUTHENTICATED")
        message = (await request.json())["message"]
        if not all(isinstance(value, str) for value in message["data"].values()):
            return build_fcm_error(400, "INVALID_ARGUMENT", "INVALID_ARGUMENT")
        if self.scripted_errors:
            return self.scripted_errors.popleft()
        self.messages.append(message)
        return {"name": f"projects/dayleaf-test/messages/{len(self.messages)}"}


@asynccontextmanager
async def serve_mock_fcm():
    """Yield a MockFcm whose `sender` is the production sender, connected to it."""
    fcm = MockFcm()
    async with serve_on_loopback(fcm.app) as base_url, httpx2.AsyncClient() as http_client:
        fcm.sender = FcmSender(create_service_account(base_url), http_client, base_url)
        yield fcm
