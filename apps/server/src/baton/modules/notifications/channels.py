from enum import StrEnum, auto

from baton.models.notification import NotificationKind


class NotificationChannel(StrEnum):
    """A group of kinds with one Android channel. Members can turn off all but `ALERTS`."""

    MESSAGES = auto()
    ASSIGNMENTS = auto()
    ALERTS = auto()


def get_notification_channel(kind: NotificationKind) -> NotificationChannel:
    if kind is NotificationKind.ASSIGNMENT:
        return NotificationChannel.ASSIGNMENTS
    if kind in (NotificationKind.MESSAGE, NotificationKind.HANDOFF):
        return NotificationChannel.MESSAGES
    return NotificationChannel.ALERTS
