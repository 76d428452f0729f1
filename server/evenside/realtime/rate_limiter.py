from dataclasses import dataclass
from datetime import datetime

MESSAGES_PER_SECOND = 30
# A stalled TCP connection can deliver 15 s of slider changes at once.
BURST_SIZE = 300


@dataclass(slots=True)
class MessageRateLimiter:
    """A token bucket for one socket."""

    updated_at: datetime
    token_count: float = BURST_SIZE
    exempted_types: tuple[str, ...] = ()

    def allow_message(self, now: datetime, stop_type: str | None) -> bool:
        """Return whether to relay a message. `stop_type` is its type if it stops playback.

        Over the limit each `stop_type` still passes once. Its repeats are redundant, since no Start passes meanwhile.
        """
        elapsed_seconds = max(0, (now - self.updated_at).total_seconds())
        self.token_count = min(BURST_SIZE, self.token_count + elapsed_seconds * MESSAGES_PER_SECOND)
        self.updated_at = now

        if self.token_count >= 1:
            self.token_count -= 1
            self.exempted_types = ()
            return True

        if stop_type is None or stop_type in self.exempted_types:
            return False

        self.exempted_types += (stop_type,)

        return True
