import pytest


@pytest.mark.parametrize("number", ["+49 (0)30 / 123-456", "(212) 555.0100", ""])
def test_patient_gets_the_new_phone_number(admin_client, patient_client, number):
    assert admin_client.patch("/clinic", {"phoneNumber": number}).status_code == 200

    assert patient_client.get("/me").json()["clinic"]["phoneNumber"] == number


def test_omitted_number_is_unchanged(admin_client):
    assert admin_client.patch("/clinic", {"phoneNumber": "030 123"}).json()["emergencyNumber"] == "112"


@pytest.mark.parametrize("number", ["", "1", "call us", "112;999", "--", "1" * 31, None])
def test_emergency_number_must_be_diallable(admin_client, number):
    response = admin_client.patch("/clinic", {"emergencyNumber": number})

    assert list(response.json()["fieldErrors"]) == ["emergencyNumber"]
