from functools import cache

from baton.core.discovery import import_module_files
from baton.core.events import EventDefinition


@cache
def load_event_definitions() -> dict[str, EventDefinition]:
    modules = import_module_files("events")
    return {definition.event_type: definition for module in modules for definition in module.EVENTS}
