from collections import defaultdict
from uuid import uuid4

import socketio

from tests.support.waiting import TIMEOUT_SECONDS, wait_until


class RecordingSocket:
    """A Socket.IO client that records the payloads it receives, by event name."""

    def __init__(self, http_session):
        self.events = defaultdict(list)
        self.refusal_code = None
        self._client = socketio.AsyncClient(reconnection=False, handle_sigint=False, http_session=http_session)
        self._client.on("*", lambda event, payload=None: self.events[event].append(payload))
        self._client.on("connect", lambda: self.events["connect"].append(None))
        self._client.on("connect_error", self.events["connect_error"].append)
        self._client.on("disconnect", self.events["disconnect"].append)
        self.emit = self._client.emit
        self.disconnect = self._client.disconnect

    async def connect(self, server_url, auth, headers):
        await self._client.connect(server_url, auth=auth, headers=headers, transports=["websocket"], wait=False)
        await wait_until(lambda: self.events["connect"] or self.events["connect_error"])
        if self.events["connect_error"]:
            self.refusal_code = self.events["connect_error"][0]["data"]["errorCode"]

    async def flush_messages(self):
        """Return once the server has handled everything emitted so far. It acknowledges, then drops, this event."""
        await self._client.call("heartbeat", timeout=TIMEOUT_SECONDS)

    async def wait_for_payload(self, event, **expected_fields):
        """Wait until the newest payload of `event` has `expected_fields`, and return it."""
        payloads = self.events[event]
        await wait_until(lambda: payloads and all(payloads[-1][key] == value for key, value in expected_fields.items()))

        return payloads[-1]

    async def wait_for_close_code(self):
        await wait_until(lambda: self.events["disconnect"])

        return self.events["closed"][0]["errorCode"] if self.events["closed"] else None


def build_therapist_auth(therapist, online_session, **overrides):
    return {
        "sessionId": online_session["id"],
        "accessToken": therapist.access_token,
        "controllerId": str(uuid4()),
        "takeControl": True,
        **overrides,
    }
