"""Real server processes, which a test can stop and start."""

import os
import shutil
import signal
import socket
import subprocess
import sys
import tempfile
import time

import requests
from django.conf import settings

STARTUP_TIMEOUT_SEC = 90
# PostgreSQL refuses to run as root.
POSTGRESQL_OS_USER = "postgres" if os.geteuid() == 0 else None


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(is_ready):
    deadline = time.monotonic() + STARTUP_TIMEOUT_SEC
    while not is_ready():
        assert time.monotonic() < deadline, f"{is_ready.__name__} stayed false for {STARTUP_TIMEOUT_SEC} s."
        time.sleep(0.02)


class PostgreSQLInstance:
    def __init__(self):
        self.port = find_free_port()
        self.binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        self.directory = tempfile.mkdtemp()
        if POSTGRESQL_OS_USER:
            shutil.chown(self.directory, POSTGRESQL_OS_USER)
        self.run_tool(
            "initdb",
            "--username=mendway",
            "--auth=trust",
            "--encoding=UTF8",
            "--no-locale",
            "--no-sync",
            "data",
        )
        self.start_server()

    def get_url(self, database_name="postgres"):
        return f"postgres://mendway@127.0.0.1:{self.port}/{database_name}"

    def run_tool(self, tool_name, *arguments):
        command = [f"{self.binary_directory}/{tool_name}", *arguments]
        subprocess.run(
            command, cwd=self.directory, user=POSTGRESQL_OS_USER, stdout=subprocess.DEVNULL, check=True
        )

    def start_server(self):
        options = f"--options=-p {self.port} -k {self.directory}"
        self.run_tool("pg_ctl", "start", "--pgdata=data", "--log=server.log", options)

    def kill_server(self):
        self.run_tool("pg_ctl", "stop", "--pgdata=data", "--mode=immediate")


def run_python(environment, *arguments):
    command = [sys.executable, *arguments]
    return subprocess.check_output(command, cwd=settings.BASE_DIR, env=os.environ | environment, text=True)


class ApiServer:
    """By default, the production command with two worker processes."""

    def __init__(self, environment, command="gunicorn config.wsgi --workers 2 --bind 127.0.0.1:{port}"):
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        self.environment = environment
        self.command = [sys.executable, "-m", *command.format(port=port).split()]

    def __enter__(self):
        self.start_processes()
        return self

    def __exit__(self, *exception_info):
        self.kill_processes()

    def start_processes(self):
        self.process = subprocess.Popen(
            self.command, cwd=settings.BASE_DIR, env=os.environ | self.environment, start_new_session=True
        )
        wait_until(self.is_healthy)

    def kill_processes(self):
        os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    def is_healthy(self):
        try:
            return requests.get(f"{self.url}/health", timeout=15).ok
        except requests.RequestException:
            return False

    def send_request(self, method, path, body=None, *, access_token=""):
        headers = {"Authorization": f"Bearer {access_token}"}
        response = requests.request(method, self.url + path, json=body, headers=headers, timeout=15)
        response.raise_for_status()
        return response.json()
