import shutil

import pytest
from django.conf import settings

from tests.operations.processes import PostgreSQLInstance, run_python


@pytest.fixture(scope="package")
def postgresql():
    instance = PostgreSQLInstance()
    yield instance
    instance.kill_server()
    shutil.rmtree(instance.directory)


@pytest.fixture(scope="package")
def environment(postgresql):
    """The variables of a deployment on a migrated database of its own."""
    variables = {
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "DATABASE_URL": postgresql.get_url(),
        "REDIS_URL": settings.REDIS_URL,
        "ALLOWED_HOSTS": "127.0.0.1",
        "REQUIRE_HTTPS": "false",
    }
    run_python(variables, "manage.py", "migrate")
    yield variables
    run_python(variables, "-m", "celery", "--app=config", "purge", "--force")
