import signal
import sys
from typing import NoReturn

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def handle_stop_signal(_signal_number: int, _frame: object) -> NoReturn:
    # A terminal and a parent process can each send one. The second must not interrupt the cleanup.
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, lambda *_: None)
    sys.exit(0)


def install_stop_signal_handler() -> None:
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, handle_stop_signal)
