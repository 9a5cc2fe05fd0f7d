import json

from django.conf import settings

from tests.bodies import build_session_body
from tests.operations.processes import ApiServer, find_free_port, run_python
from tests.operations.scenario import enrol_patient, get_therapy_record


def test_deployment_check_reports_no_issue(environment):
    output = run_python(environment | {"REQUIRE_HTTPS": "true"}, "manage.py", "check", "--deploy")

    assert output == "System check identified no issues (0 silenced).\n"


def test_backup_restored_into_an_empty_database_serves_the_same_patient(environment, postgresql):
    with ApiServer(environment) as api:
        patient = enrol_patient(api)
        api.send_request(
            "POST", "/sessions", build_session_body(patient.plan_item), access_token=patient.access_token
        )
        expected_record = get_therapy_record(api, patient)

    postgresql.run_tool("pg_dump", "--format=custom", "--file=mendway.dump", postgresql.get_url())
    postgresql.run_tool("createdb", f"--maintenance-db={postgresql.get_url()}", "restored")
    postgresql.run_tool(
        "pg_restore", "--no-owner", f"--dbname={postgresql.get_url('restored')}", "mendway.dump"
    )

    with ApiServer(environment | {"DATABASE_URL": postgresql.get_url("restored")}) as api:
        assert get_therapy_record(api, patient) == expected_record


def test_in_memory_server_serves_the_demo_clinic_without_postgresql_or_redis():
    root_directory = settings.BASE_DIR.parent
    account = json.loads((root_directory / "dev/accounts.json").read_bytes())["therapists"][0]
    environment = {
        "PYTHONPATH": str(root_directory),
        "DATABASE_URL": f"postgres://127.0.0.1:{find_free_port()}/absent",
        "REDIS_URL": f"redis://127.0.0.1:{find_free_port()}",
        "ALLOWED_HOSTS": "127.0.0.1",
        "REQUIRE_HTTPS": "false",
        "EMAIL_URL": "consolemail://",
    }

    with ApiServer(environment, command="dev.in_memory_server {port}") as api:
        access_token = api.send_request("POST", "/auth/login", account)["accessToken"]
        first_row = api.send_request("GET", "/patients", access_token=access_token)["results"][0]

    assert (first_row["displayName"], first_row["maxOpenPain"]) == ("Rosa Marín", 8)
