"""Creates or drops the database that DATABASE_URL names. Usage: python -m dev.database create|drop"""

import os
import sys

import psycopg
import redis
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def check_redis() -> None:
    try:
        redis.Redis.from_url(os.environ["REDIS_URL"], socket_connect_timeout=3).ping()
    except redis.RedisError as error:
        sys.exit(f"Redis is not reachable at REDIS_URL: {error}")


def connect_to_postgresql() -> psycopg.Connection:
    try:
        return psycopg.connect(
            os.environ["DATABASE_URL"], dbname="postgres", autocommit=True, connect_timeout=3
        )
    except psycopg.OperationalError as error:
        sys.exit(f"PostgreSQL is not reachable at DATABASE_URL: {str(error).splitlines()[0]}")


def create_database(name: str) -> None:
    check_redis()
    with connect_to_postgresql() as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(name: str) -> None:
    with connect_to_postgresql() as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))


if __name__ == "__main__":
    run_command = {"create": create_database, "drop": drop_database}[sys.argv[1]]
    run_command(str(conninfo_to_dict(os.environ["DATABASE_URL"])["dbname"]))
