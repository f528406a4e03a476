import shutil
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy.orm import Session

from baton.core.engine import create_database_engine
from baton.core.migrations import migrate_database
from baton.models.member import PushPlatform
from baton.modules.auth.sessions import create_session_token
from dev.server.config import create_dev_settings
from dev.server.processes import wait_until
from dev.server.seed.accounts import create_team
from dev.simulator.app import reset_simulator_state
from dev.simulator.assistant import AssistantBehavior
from system_tests.faults.cluster import Cluster
from system_tests.faults.injection import FaultyProviders, inject_faults
from system_tests.faults.invariants import RunResult
from system_tests.faults.workload import CUSTOMER_COUNT, Workload

# Covers the longest send backoff and the 60 s wait for a confirmation.
DRAIN_TIMEOUT_SECONDS = 240


@pytest.fixture
def agent_token(database_url):
    migrate_database(database_url)
    settings = create_dev_settings(database_url)
    engine = create_database_engine(database_url)
    with Session(engine) as session, session.begin():
        agent = create_team(session, settings).agent
        agent.push_token, agent.push_platform = "agent-phone", PushPlatform.IOS
        token = create_session_token(session, settings, agent)
    engine.dispose()
    return token


@pytest.fixture
def providers(simulator_app):
    reset_simulator_state(simulator_app, server_client=None)
    simulator_app.state.whatsapp.is_auto_status_enabled = False
    simulator_app.state.assistant_behavior = AssistantBehavior(mode="text")
    return FaultyProviders(simulator_app)


@pytest.fixture(params=["postgresql", "redis"])
def cluster(request, database_url, agent_token, providers, serve_in_thread, tmp_path):
    if request.param == "redis" and not shutil.which("redis-server"):
        pytest.fail("redis-server is not on PATH", pytrace=False)
    with Cluster(database_url, request.param, serve_in_thread(providers), tmp_path) as cluster:
        cluster.wait_until_ready()
        yield cluster


def run_workload_with_faults(cluster, providers, workload):
    with ThreadPoolExecutor(CUSTOMER_COUNT) as executor:
        customers = [
            executor.submit(workload.run_customer, index) for index in range(CUSTOMER_COUNT)
        ]
        fault_count = inject_faults(
            cluster, providers, lambda: all(customer.done() for customer in customers)
        )
    for customer in customers:
        customer.result()
    with ThreadPoolExecutor(4) as executor:
        list(
            executor.map(
                workload.post_reordered_statuses, providers.state.whatsapp.accepted_messages
            )
        )
    wait_until(
        lambda: not cluster.execute_sql("SELECT id FROM outbox_job WHERE schedule_key IS NULL"),
        "the outbox was empty",
        DRAIN_TIMEOUT_SECONDS,
    )
    result = RunResult(cluster, providers.state, workload.acknowledged_texts)
    print_summary(result, fault_count)
    return result


def print_summary(result, fault_count):
    failures = Counter(
        message.delivery_failure for message in result.messages if message.delivery_failure
    )
    print(f"\nfaults injected: {fault_count}")
    print(f"messages by sender: {dict(Counter(message.sender for message in result.messages))}")
    print(f"sends shown as failed: {dict(failures)}")
    for name, violations in result.list_violations().items():
        print(f"{name}: {len(violations)}")


@pytest.mark.timeout(900)
def test_message_invariants_hold_under_faults(cluster, providers, agent_token):
    result = run_workload_with_faults(cluster, providers, Workload(cluster.api_urls, agent_token))

    assert len(result.messages) >= 2000
    assert {name: items for name, items in result.list_violations().items() if items} == {}
