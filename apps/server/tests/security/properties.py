import os

from hypothesis import HealthCheck, settings

UNSTORABLE_TEXT = "\x00\ud800"


def build_property_settings(max_examples, **options):
    """Examples are the same on every run. `EXAMPLE_MULTIPLIER=20` runs 20 times as many."""
    return settings(
        max_examples=max_examples * int(os.environ.get("EXAMPLE_MULTIPLIER", "1")),
        derandomize=True,
        deadline=None,
        suppress_health_check=list(HealthCheck),
        **options,
    )
