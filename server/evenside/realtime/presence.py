from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from evenside.clock import get_remaining_ms


@dataclass(frozen=True, slots=True)
class Presence:
    """Both sides get a `presence` event whenever one of these fields changes."""

    therapist_socket_id: str | None
    client_socket_id: str | None
    client_lease_id: UUID | None
    credentials_version: int
    locked_until: datetime | None

    def build_payload(self, now: datetime) -> dict[str, object]:
        return {
            "therapistConnected": self.therapist_socket_id is not None,
            "clientConnected": self.client_socket_id is not None,
            "clientLeaseId": str(self.client_lease_id) if self.client_lease_id else None,
            "lockoutRemainingMs": get_remaining_ms(self.locked_until or now, now),
        }
