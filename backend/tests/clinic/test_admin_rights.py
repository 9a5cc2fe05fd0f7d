from functools import partial

import pytest

from accounts.models import User
from tests.clients import create_client, send_concurrently
from tests.factories import TherapistFactory


def set_admin_flag(client, therapist, is_admin):
    return client.patch(f"/therapists/{therapist.id}", {"isAdmin": is_admin})


def test_promotion_applies_to_the_next_request(admin_client, therapist, therapist_client):
    set_admin_flag(admin_client, therapist, True)

    assert therapist_client.patch("/clinic", {}).status_code == 200


def test_demotion_applies_to_the_next_request(admin, admin_client):
    set_admin_flag(create_client(TherapistFactory(clinic=admin.clinic, is_admin=True)), admin, False)

    assert admin_client.patch("/clinic", {}).status_code == 403


def test_last_admin_cannot_be_demoted(admin, admin_client):
    response = set_admin_flag(admin_client, admin, False)

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")
    assert admin_client.get("/me").json()["isAdmin"]


def test_admin_without_a_password_cannot_be_the_last_one(admin, admin_client, invited_therapist):
    set_admin_flag(admin_client, invited_therapist, True)

    assert set_admin_flag(admin_client, admin, False).json()["code"] == "last_admin"


def test_deactivated_therapist_cannot_be_promoted(admin, admin_client):
    colleague = TherapistFactory(clinic=admin.clinic, is_active=False)

    assert set_admin_flag(admin_client, colleague, True).json()["code"] == "therapist_inactive"


def test_patient_cannot_be_promoted(admin_client, patient):
    assert set_admin_flag(admin_client, patient.user, True).status_code == 404


@pytest.mark.django_db(transaction=True)
def test_concurrent_demotions_and_deactivations_leave_one_admin(therapist):
    admins = TherapistFactory.create_batch(6, clinic=therapist.clinic, is_admin=True)
    demotions = [partial(set_admin_flag, create_client(admin), admin, False) for admin in admins[:3]]
    deactivations = [
        partial(
            create_client(admin).post, f"/therapists/{admin.id}/deactivate", {"successorId": therapist.id}
        )
        for admin in admins[3:]
    ]

    assert send_concurrently(demotions + deactivations) == [200] * 5 + [409]
    assert User.objects.filter(is_admin=True, is_active=True).count() == 1
