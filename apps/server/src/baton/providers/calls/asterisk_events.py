import re

from pydantic import AliasPath, BaseModel, Field

from baton.providers.calls.interface import CallLeg, CallProviderError, LegEvent, LegStatus

# A full match excludes `<channel id>;2`, the second half of a Local channel.
CHANNEL_ID_PATTERN = re.compile(r"(?P<provider_call_id>.+)-(?P<leg>agent|customer)")
# `ChannelDestroyed` has cause=0 for both outcomes, so only the `Dial` event distinguishes them.
STATUSES_BY_DIAL_STATUS = {"BUSY": LegStatus.BUSY, "CONGESTION": LegStatus.UNREACHABLE}
STATUSES_BY_EVENT_TYPE = {"StasisStart": LegStatus.ANSWERED, "ChannelDestroyed": LegStatus.ENDED}


class AriEvent(BaseModel):
    type: str
    dialstatus: str = ""
    channel_id: str = Field(default="", validation_alias=AliasPath("channel", "id"))
    peer_id: str = Field(default="", validation_alias=AliasPath("peer", "id"))


def build_channel_id(provider_call_id: str, leg: CallLeg) -> str:
    return f"{provider_call_id}-{leg}"


def parse_leg_event(frame: str | bytes) -> LegEvent | None:
    """Return None for a frame that does not change the status of a leg."""
    event = AriEvent.model_validate_json(frame)
    if event.type == "ApplicationReplaced":
        # Asterisk keeps the replaced socket open, but sends it no further events.
        raise CallProviderError("another WebSocket registered the same ARI application")
    if event.type == "Dial":
        channel_id, status = event.peer_id, STATUSES_BY_DIAL_STATUS.get(event.dialstatus)
    else:
        channel_id, status = event.channel_id, STATUSES_BY_EVENT_TYPE.get(event.type)
    match = CHANNEL_ID_PATTERN.fullmatch(channel_id)
    if match is None or status is None:
        return None
    return LegEvent(match["provider_call_id"], CallLeg(match["leg"]), status)
