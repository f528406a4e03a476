from baton.models.call import Call, CallFailure

FAILURE_TEXTS = {
    CallFailure.AGENT_NO_ANSWER: "Call not placed: {name} did not answer",
    CallFailure.AGENT_BUSY: "Call not placed: {name}’s line was busy",
    CallFailure.AGENT_UNREACHABLE: "Call not placed: {name}’s phone could not be reached",
    CallFailure.CUSTOMER_NO_ANSWER: "{name} called: no answer",
    CallFailure.CUSTOMER_BUSY: "{name} called: the line was busy",
    CallFailure.CUSTOMER_UNREACHABLE: "{name} called: the number could not be reached",
    CallFailure.CANCELLED: "{name} cancelled a call",
    CallFailure.PROVIDER_ERROR: "{name}’s call could not be placed",
}


def describe_outcome(call: Call, member_name: str) -> str:
    """Return the text of the system event for an ended call."""
    if call.failure:
        return FAILURE_TEXTS[call.failure].format(name=member_name)
    minutes, seconds = divmod(call.duration_s or 0, 60)
    duration = f"{minutes} min {seconds} s" if minutes else f"{seconds} s"
    return f"{member_name} called and talked for {duration}"
