"""The dev entry point of the worker."""

from baton.worker import run_worker
from dev.server.context import create_dev_context

if __name__ == "__main__":
    run_worker(create_dev_context)
