"""The production worker, with the fixed addresses of APNs and FCM replaced by MOCK_PUSH_URL."""

import asyncio
import os

from dayleaf.integrations.push import ApnsEnvironment
from dayleaf.notifications import senders
from dayleaf.worker import run_worker

if __name__ == "__main__":
    mock_url = os.environ["MOCK_PUSH_URL"]
    senders.APNS_BASE_URLS = dict.fromkeys(ApnsEnvironment, mock_url)
    senders.FCM_BASE_URL = mock_url
    asyncio.run(run_worker())
