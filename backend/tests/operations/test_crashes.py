from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import psycopg
import requests

from tests.bodies import build_session_body
from tests.operations.processes import ApiServer, wait_until
from tests.operations.scenario import enrol_patient, get_therapy_record

SESSION_COUNT = 60
CLIENT_COUNT = 8


def upload_during_crash(api, crash_and_restart):
    """Upload painful sessions as the app does, retrying each until it is confirmed, while a process dies."""
    patient = enrol_patient(api)
    bodies = [build_session_body(patient.plan_item, pain=8) for _ in range(SESSION_COUNT)]
    failures = []

    def try_upload(body):
        try:
            return api.send_request("POST", "/sessions", body, access_token=patient.access_token)
        except requests.RequestException as error:
            failures.append(error)
            return None

    with ThreadPoolExecutor(CLIENT_COUNT) as executor:
        uploads = executor.map(lambda body: wait_until(lambda: try_upload(body)), bodies)
        next(uploads)
        crash_and_restart()
        list(uploads)

    assert failures, "The crash interrupted no upload."
    record = get_therapy_record(api, patient)
    return len(record["sessions"]), len(record["painAlerts"])


def test_killed_api_stores_each_session_and_alert_once(environment):
    with ApiServer(environment) as api:

        def restart_api():
            api.kill_processes()
            api.start_processes()

        assert upload_during_crash(api, restart_api) == (SESSION_COUNT, SESSION_COUNT)


def test_killed_database_stores_each_session_and_alert_once(environment, postgresql):
    def restart_database():
        # Between transactions the pool would hide the crash, so one upload is held before its alert.
        with closing(psycopg.connect(environment["DATABASE_URL"])) as connection:
            connection.execute("LOCK TABLE therapy_sessions_painalert")
            wait_until(lambda: connection.execute("SELECT 1 FROM pg_locks WHERE NOT granted").fetchone())
            postgresql.kill_server()
        postgresql.start_server()

    with ApiServer(environment) as api:
        assert upload_during_crash(api, restart_database) == (SESSION_COUNT, SESSION_COUNT)
