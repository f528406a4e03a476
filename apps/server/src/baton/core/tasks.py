from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, Generic, TypeVar

from baton.core.context import AppContext
from baton.core.discovery import import_module_files
from baton.core.jobs import Job

JobT = TypeVar("JobT", bound=Job)


@dataclass(frozen=True)
class Task(Generic[JobT]):
    """Binds a job class to its handler. A module lists its tasks in `tasks.TASKS`."""

    job_class: type[JobT]
    handle_job: Callable[[AppContext, JobT], None]
    # Called when `handle_job` has raised an unexpected exception on its last attempt.
    handle_failure: Callable[[AppContext, JobT], None] | None = None
    # Makes the job periodic. Its payload must have no required field.
    interval: timedelta | None = None


class RetryJobError(Exception):
    """Raised by a handler to run again after `delay`, keeping the job's position in its order."""

    def __init__(self, delay: timedelta) -> None:
        super().__init__(f"retry requested with delay={delay}")
        self.delay = delay


def load_tasks() -> dict[str, Task[Any]]:
    modules = import_module_files("tasks")
    return {task.job_class.kind: task for module in modules for task in module.TASKS}
