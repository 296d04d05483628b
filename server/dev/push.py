"""A push sender that records messages instead of calling APNs or FCM."""

from collections import deque

from fastapi import APIRouter

from dayleaf.dependencies import Context
from dayleaf.integrations.push import PushMessage, PushOutcome, PushResult

MAX_RECORDED_MESSAGE_COUNT = 200

router = APIRouter(prefix="/dev")


class FakePushSender:
    def __init__(self) -> None:
        self.messages: deque[PushMessage] = deque(maxlen=MAX_RECORDED_MESSAGE_COUNT)

    async def send_message(self, message: PushMessage) -> PushResult:
        self.messages.append(message)
        print(f"Push to {message.device_token}: {message.title}", flush=True)
        return PushResult(PushOutcome.ACCEPTED)


@router.get("/pushes")
async def list_pushes(context: Context) -> list[PushMessage]:
    return [
        message
        for sender in context.services.push_senders.values()
        if isinstance(sender, FakePushSender)
        for message in sender.messages
    ]
