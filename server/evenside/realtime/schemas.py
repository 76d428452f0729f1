"""What devices send over Socket.IO. Messages are validated, then relayed unchanged."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field, StrictBool, TypeAdapter
from pydantic.alias_generators import to_camel

from evenside.online_sessions.participants import Role
from evenside.schemas import Schema

Count = Annotated[int, Field(ge=0)]
RunId = Annotated[str, Field(max_length=64)]


class TherapistHandshake(Schema):
    session_id: UUID
    access_token: str
    controller_id: UUID
    take_control: StrictBool


class ClientHandshake(Schema):
    session_id: UUID
    join_token: str


class MessageSchema(BaseModel):
    # Unknown keys are refused, so that nothing else, such as a preset's label, can be relayed.
    model_config = ConfigDict(alias_generator=to_camel, strict=True, extra="forbid", allow_inf_nan=False)


class StimulationSettings(MessageSchema):
    speed: int = Field(ge=1, le=15)
    volume: int = Field(ge=1, le=20)
    tone: Literal["high", "mid", "low"]
    auto_set_enabled: bool
    auto_set_count: int = Field(ge=2, le=60)
    pass_limit: int | None = Field(ge=4, le=120)
    output_mode: Literal["lightAndSound", "lightOnly", "soundOnly"]


class Segment(MessageSchema):
    start_ms: float
    set_index: Count
    first_pass_index: Count
    pass_count: int | None = Field(ge=1)
    set_elapsed_ms: float = Field(ge=0)
    is_auto_set: bool
    settings: StimulationSettings


class Run(MessageSchema):
    settings: StimulationSettings
    segments: list[Segment] = Field(min_length=1, max_length=24)
    paused_at_ms: float | None
    stopped_at_ms: float | None
    deadline_ms: float | None


class TherapistMessage(MessageSchema):
    type: Literal["start", "stop", "pause", "resume", "settings", "end", "heartbeat"]
    settings: StimulationSettings
    set_count: Count
    sent_at: float
    viewer_time_ms: float | None
    run_id: RunId | None
    run_intent: Literal["running", "paused", "stopped"]
    run: Run | None
    is_automatic: bool


class ViewerHeartbeat(MessageSchema):
    sent_at: float
    applied_sent_at: float | None
    run_id: RunId | None
    run: Run | None
    set_count: Count
    session_elapsed_ms: float | None
    pause_reason: Literal["connection", "therapist", "client", "background", "headphones", "interruption"] | None
    audio_status: Literal["ok", "noHeadphones", "mono", "blocked"]
    is_in_background: bool


HANDSHAKE_ADAPTER = TypeAdapter[TherapistHandshake | ClientHandshake](TherapistHandshake | ClientHandshake)

MESSAGE_SCHEMAS: dict[tuple[Role, str], type[MessageSchema]] = {
    ("therapist", "control"): TherapistMessage,
    ("therapist", "heartbeat"): TherapistMessage,
    ("client", "heartbeat"): ViewerHeartbeat,
}
