from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from accounts.models import Clinic
from notifications.models import PendingMail

pytestmark = pytest.mark.django_db


def create_clinic(country="gb", admin_email="Admin@Example.org"):
    """Run the command and return the printed set-up code."""
    stdout = StringIO()
    call_command(
        "create_clinic",
        name="Riverside",
        country=country,
        admin_email=admin_email,
        admin_name="Ada",
        stdout=stdout,
    )
    return stdout.getvalue().split()[-1]


def set_password(client, code, password="a long password"):
    return client.post("/auth/password", {"email": "admin@example.org", "code": code, "password": password})


def test_printed_code_signs_in_the_admin(anonymous_client):
    user = set_password(anonymous_client, create_clinic()).json()["user"]

    assert (user["isAdmin"], user["clinic"]["name"]) == (True, "Riverside")


def test_code_is_mailed_to_the_admin():
    code = create_clinic()

    assert code in PendingMail.objects.get(recipient="admin@example.org").body


def test_code_is_single_use(anonymous_client):
    code = create_clinic()
    set_password(anonymous_client, code)

    assert set_password(anonymous_client, code).json()["code"] == "invalid_code"


def test_common_password_is_refused(anonymous_client):
    response = set_password(anonymous_client, create_clinic(), password="password123")

    assert list(response.json()["fieldErrors"]) == ["password"]


def test_emergency_number_follows_the_country():
    create_clinic(country="us")

    assert Clinic.objects.get().emergency_number == "911"


def test_duplicate_email_creates_no_clinic():
    create_clinic()

    with pytest.raises(CommandError, match="already exists"):
        create_clinic(admin_email="admin@example.org")
    assert Clinic.objects.count() == 1


def test_invalid_country_names_the_option():
    with pytest.raises(CommandError, match="--country 'Germany'"):
        create_clinic(country="Germany")
