"""The limits of the public widget routes. `docs/widget.md` states them."""

from datetime import timedelta

from baton.core.rate_limits import RateLimit

MAX_UPLOAD_SIZE_BYTES = 16 * 1024 * 1024
MAX_SOCKET_COUNT = 20

# Counted per visitor.
MESSAGE_RATE_LIMIT = RateLimit("widget_message", 20, timedelta(minutes=1))
UPLOAD_RATE_LIMIT = RateLimit("widget_upload", 20, timedelta(hours=1))
# Counted per workspace and network address, because one address can hold many tokens.
VISITOR_RATE_LIMIT = RateLimit("widget_visitor", 20, timedelta(hours=1))
ADDRESS_MESSAGE_RATE_LIMIT = RateLimit("widget_address_message", 120, timedelta(minutes=1))
ADDRESS_UPLOAD_RATE_LIMIT = RateLimit("widget_address_upload", 60, timedelta(hours=1))
