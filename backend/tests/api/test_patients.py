import re
from uuid import uuid4

import pytest

from tests.bodies import build_patient_body
from tests.factories import PatientFactory, TherapistFactory


def list_patient_ids(client, **query):
    return [row["id"] for row in client.get("/patients", query).json()["results"]]


def test_new_patient_is_invited(therapist_client):
    response = therapist_client.post("/patients", build_patient_body())

    assert (response.status_code, response.json()["status"]) == (201, "invited")


def test_invite_code_omits_ambiguous_characters(therapist_client):
    response = therapist_client.post("/patients", build_patient_body())

    assert re.fullmatch("[2-9A-HJKMNP-Z]{8}", response.json()["inviteCode"])


def test_repeated_id_returns_the_stored_patient(therapist_client):
    body = build_patient_body(id=str(uuid4()))
    stored_patient = therapist_client.post("/patients", body).json()

    response = therapist_client.post("/patients", body)

    assert (response.status_code, response.json()) == (200, stored_patient)


def test_id_from_another_clinic_conflicts(therapist_client):
    body = build_patient_body(id=str(PatientFactory().pk))

    assert therapist_client.post("/patients", body).status_code == 409


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("displayName", "   "),
        ("birthYear", 2999),
        ("strokeDate", "2999-01-01"),
        ("strokeDate", "1950-01-01"),
        ("disciplines", []),
        ("goal", "x" * 501),
    ],
)
def test_invalid_value_names_its_field(therapist_client, field_name, value):
    response = therapist_client.post("/patients", build_patient_body(**{field_name: value}))

    assert list(response.json()["fieldErrors"]) == [field_name]


def test_update_changes_only_the_given_fields(therapist_client, patient):
    stored_patient = therapist_client.get(f"/patients/{patient.pk}").json()

    response = therapist_client.patch(f"/patients/{patient.pk}", {"goal": "Walk to the shop"})

    assert response.json() == stored_patient | {"goal": "Walk to the shop"}


def test_therapist_from_another_clinic_cannot_be_assigned(therapist_client, patient):
    response = therapist_client.patch(f"/patients/{patient.pk}", {"therapistId": TherapistFactory().id})

    assert list(response.json()["fieldErrors"]) == ["therapistId"]


@pytest.mark.parametrize("search", ["marin", "  MARÍN ", "marin soren", "Søren"])
def test_search_ignores_case_accents_and_word_order(therapist_client, patient, search):
    expected_id = therapist_client.post("/patients", build_patient_body(displayName="Søren Marín")).json()[
        "id"
    ]

    assert list_patient_ids(therapist_client, search=search) == [expected_id]


def test_search_treats_wildcards_as_text(therapist_client, patient):
    assert list_patient_ids(therapist_client, search="%") == []


def test_list_continues_after_50_rows(therapist, therapist_client):
    PatientFactory.create_batch(51, therapist=therapist)

    second_page = therapist_client.get(therapist_client.get("/patients").json()["next"]).json()

    assert (len(second_page["results"]), second_page["next"]) == (1, None)


def test_list_takes_four_queries(therapist, therapist_client, django_assert_num_queries):
    PatientFactory.create_batch(10, therapist=therapist)

    with django_assert_num_queries(4):
        therapist_client.get("/patients")


def test_id_from_another_clinic_gives_an_empty_list(therapist_client):
    assert list_patient_ids(therapist_client, id=PatientFactory().pk) == []


def test_archiving_ends_access_on_the_next_request(therapist_client, patient, patient_client):
    therapist_client.post(f"/patients/{patient.pk}/archive")

    assert patient_client.get("/me").json()["code"] == "account_inactive"


def test_archived_patient_is_listed_only_on_request(therapist_client, patient):
    therapist_client.post(f"/patients/{patient.pk}/archive")

    assert list_patient_ids(therapist_client) == []
    assert list_patient_ids(therapist_client, status="archived") == [str(patient.pk)]


def test_restoring_returns_access(therapist_client, patient, patient_client):
    therapist_client.post(f"/patients/{patient.pk}/archive")

    therapist_client.post(f"/patients/{patient.pk}/restore")

    assert patient_client.get("/me").status_code == 200


def test_patient_ids_cover_the_clinic_including_archived_patients(therapist, patient, therapist_client):
    archived_patient = PatientFactory(therapist=therapist, status="archived")
    PatientFactory()

    ids = therapist_client.get("/patients/ids").json()["ids"]

    assert set(ids) == {str(patient.pk), str(archived_patient.pk)}
