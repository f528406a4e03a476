import time
from functools import partial
from itertools import cycle

from starlette.responses import PlainTextResponse

from dev.simulator.assistant import AssistantBehavior

OUTAGE_SECONDS = 1
RECOVERY_SECONDS = 2
BAD_GATEWAY_RESPONSE = PlainTextResponse("Bad Gateway", 502)


class FaultyProviders:
    """Wraps the simulator to fail requests as a gateway in front of a provider would."""

    def __init__(self, simulator_app):
        self.state = simulator_app.state
        self._app = simulator_app
        self.lost_response_count = 0
        self.is_push_gateway_down = False

    async def __call__(self, scope, receive, send):
        path = scope.get("path", "")
        will_be_accepted = path.endswith("/messages") and not self.state.whatsapp.send_error_codes
        if will_be_accepted and self.lost_response_count > 0:
            self.lost_response_count -= 1
            await self._app(scope, receive, discard_message)
            await BAD_GATEWAY_RESPONSE(scope, receive, send)
        elif path.endswith("/api/push") and self.is_push_gateway_down:
            await BAD_GATEWAY_RESPONSE(scope, receive, send)
        else:
            await self._app(scope, receive, send)


async def discard_message(message):
    """An ASGI `send` that delivers nothing."""


def kill_and_restart(process):
    process.kill_process()
    time.sleep(OUTAGE_SECONDS)
    process.start_process()


def empty_broker_with_backlog(cluster):
    for worker in cluster.workers:
        worker.kill_process()
    time.sleep(OUTAGE_SECONDS)
    cluster.empty_broker()
    for worker in cluster.workers:
        worker.start_process()


def fail_providers(providers):
    # Two retryable codes, then a permanent one.
    providers.state.whatsapp.send_error_codes += [130429, 131000, 131026]
    providers.lost_response_count += 3
    providers.is_push_gateway_down = True
    providers.state.assistant_behavior = AssistantBehavior(mode="error")
    time.sleep(OUTAGE_SECONDS)
    providers.is_push_gateway_down = False
    providers.state.assistant_behavior = AssistantBehavior(mode="text")


def inject_faults(cluster, providers, is_workload_finished):
    """Repeat the faults in turn, each at least once. Returns how many were injected."""
    faults = [
        partial(fail_providers, providers),
        partial(kill_and_restart, cluster.workers[0]),
        partial(kill_and_restart, cluster.apis[0]),
        cluster.drop_database_connections,
        partial(kill_and_restart, cluster.workers[1]),
        partial(kill_and_restart, cluster.apis[1]),
        partial(empty_broker_with_backlog, cluster),
    ]
    for fault_count, inject_fault in enumerate(cycle(faults)):
        if fault_count >= len(faults) and is_workload_finished():
            break
        time.sleep(RECOVERY_SECONDS)
        inject_fault()
        cluster.wait_until_ready()
    return fault_count
