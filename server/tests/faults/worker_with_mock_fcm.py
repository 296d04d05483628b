"""The production worker, with FCM's fixed address replaced by MOCK_FCM_URL."""

import asyncio
import os

from dayleaf.notifications import senders
from dayleaf.worker import run_worker

if __name__ == "__main__":
    senders.FCM_BASE_URL = os.environ["MOCK_FCM_URL"]
    asyncio.run(run_worker())
