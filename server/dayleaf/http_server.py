import gc

import uvicorn
from fastapi import FastAPI

from dayleaf.middleware import MAX_BODY_BYTES
from dayleaf.settings import ServerSettings

SHUTDOWN_TIMEOUT_SECONDS = 10


def create_http_server(app: FastAPI, settings: ServerSettings) -> uvicorn.Server:
    # Modules and routes live as long as the process. Scanning them makes each full garbage
    # collection pause all requests for about 0.1 s.
    gc.freeze()
    return uvicorn.Server(
        uvicorn.Config(
            app,
            host=settings.host,
            port=settings.port,
            forwarded_allow_ips=settings.forwarded_allow_ips,
            # RequestLogMiddleware replaces uvicorn's access log, which prints query strings.
            access_log=False,
            log_config=None,
            server_header=False,
            ws_max_size=MAX_BODY_BYTES,
            # Events are a few bytes long, and each socket would hold a compression buffer.
            ws_per_message_deflate=False,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )
    )
