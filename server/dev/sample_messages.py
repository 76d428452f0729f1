"""Valid socket messages, for tests and benchmarks."""

SETTINGS = {
    "speed": 8,
    "volume": 6,
    "tone": "mid",
    "autoSetEnabled": False,
    "autoSetCount": 5,
    "passLimit": None,
    "outputMode": "lightAndSound",
}
SEGMENT = {
    "startMs": 1000.5,
    "setIndex": 0,
    "firstPassIndex": 0,
    "passCount": None,
    "setElapsedMs": 0,
    "isAutoSet": False,
    "settings": SETTINGS,
}
RUN = {"settings": SETTINGS, "segments": [SEGMENT], "pausedAtMs": None, "stoppedAtMs": None, "deadlineMs": 16000.5}


def build_therapist_message(message_type: str, **overrides: object) -> dict[str, object]:
    return {
        "type": message_type,
        "settings": SETTINGS,
        "setCount": 0,
        "sentAt": 1000,
        "viewerTimeMs": -20.5,
        "runId": "run-1",
        "runIntent": "running",
        "run": None,
        "isAutomatic": False,
        **overrides,
    }


def build_viewer_heartbeat(**overrides: object) -> dict[str, object]:
    return {
        "sentAt": 2000,
        "appliedSentAt": 1000,
        "runId": "run-1",
        "run": RUN,
        "setCount": 0,
        "sessionElapsedMs": 1000,
        "pauseReason": None,
        "audioStatus": "ok",
        "isInBackground": False,
        **overrides,
    }
