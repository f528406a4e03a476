from pathlib import Path
from tempfile import TemporaryFile

from fastapi.concurrency import run_in_threadpool

from baton.core.context import AppContext
from baton.core.migrations import is_schema_current
from baton.modules.realtime.registry import SocketRegistry


def is_directory_writable(directory: Path) -> bool:
    try:
        directory.mkdir(parents=True, exist_ok=True)
        TemporaryFile(dir=directory).close()
    except OSError:
        return False
    return True


async def list_failed_checks(context: AppContext, registry: SocketRegistry) -> list[str]:
    """An unreachable database raises `OperationalError`, which also gives a 503 response."""
    results = {
        "migrations": await run_in_threadpool(is_schema_current, context.database.engine),
        "media_directory": await run_in_threadpool(
            is_directory_writable, context.settings.media_directory
        ),
        "event_listener": await registry.wait_until_listening(),
    }
    return [name for name, is_passing in results.items() if not is_passing]
