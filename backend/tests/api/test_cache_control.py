from tests.factories import PASSWORD


def test_patient_data_must_not_be_stored(therapist_client):
    assert therapist_client.get("/patients")["Cache-Control"] == "no-store"


def test_credentials_must_not_be_stored(therapist, anonymous_client):
    response = anonymous_client.post("/auth/login", {"email": therapist.email, "password": PASSWORD})

    assert (response.status_code, response["Cache-Control"]) == (200, "no-store")
