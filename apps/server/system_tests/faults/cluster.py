"""Two API processes and two workers, and the faults that can be injected into them."""

import psycopg
import redis

from dev.server.cluster import ProcessCluster


class Cluster(ProcessCluster):
    def __init__(self, database_url, broker, simulator_port, log_directory):
        super().__init__(database_url, simulator_port, log_directory)
        if broker == "redis":
            self.start_redis()
        for _ in range(2):
            self.start_api()
            self.start_worker()

    def execute_sql(self, statement):
        with psycopg.connect(
            self.database_url, row_factory=psycopg.rows.namedtuple_row
        ) as connection:
            return connection.execute(statement).fetchall()

    def drop_database_connections(self):
        self.execute_sql(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND usename = current_user "
            "AND pid <> pg_backend_pid()"
        )

    def empty_broker(self):
        if self.broker_url:
            with redis.from_url(self.broker_url) as client:
                client.flushall()
        else:
            self.execute_sql("SELECT pgmq.purge_queue(queue_name) FROM pgmq.meta")
