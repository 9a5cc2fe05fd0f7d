from tests.factories import PatientFactory, TherapistFactory


def list_therapists(client):
    return client.get("/therapists").json()["results"]


def test_list_holds_only_the_callers_clinic(therapist, therapist_client):
    TherapistFactory()

    assert [row["id"] for row in list_therapists(therapist_client)] == [str(therapist.id)]


def test_deactivated_therapists_are_listed_last(therapist, therapist_client):
    TherapistFactory(clinic=therapist.clinic, display_name="Aaron", is_active=False)

    assert [row["isActive"] for row in list_therapists(therapist_client)] == [True, False]


def test_patient_count_omits_archived_patients(therapist, therapist_client):
    PatientFactory(therapist=therapist)
    PatientFactory(therapist=therapist, status="archived")

    assert list_therapists(therapist_client)[0]["patientCount"] == 1
