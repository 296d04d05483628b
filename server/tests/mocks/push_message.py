from datetime import timedelta

from dayleaf.integrations.push import ApnsEnvironment, PushMessage

PUSH_MESSAGE = PushMessage(
    device_token="a1b2c3",
    apns_environment=ApnsEnvironment.PRODUCTION,
    collapse_id="delivery-1",
    title="עידוד",
    body="Keep going!",
    data={"type": "cheer"},
    time_to_live=timedelta(hours=1),
)
