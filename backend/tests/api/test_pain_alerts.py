import pytest

from notifications.models import PendingMail
from tests.bodies import build_pain_alert_body, build_session_body
from tests.factories import publish_item


@pytest.fixture
def alert_id(patient_client, patient):
    return patient_client.post("/pain-alerts", build_pain_alert_body(publish_item(patient))).json()["id"]


@pytest.mark.parametrize(("pain", "expected_count"), [(6, 0), (7, 1)])
def test_session_raises_an_alert_from_pain_7(patient_client, patient, pain, expected_count):
    patient_client.post("/sessions", build_session_body(publish_item(patient), pain=pain))

    assert patient.pain_alerts.count() == expected_count


def test_repeated_id_stores_one_alert(patient_client, patient):
    body = build_pain_alert_body(publish_item(patient))

    status_codes = [patient_client.post("/pain-alerts", body).status_code for _ in range(2)]

    assert (status_codes, patient.pain_alerts.count()) == ([201, 200], 1)


def test_pain_without_a_session_runs_the_engine(patient, alert_id):
    assert patient.recommendations.get().rule_id == "high_pain"


def test_mail_to_the_responsible_therapist_omits_the_name(patient, alert_id):
    mail = PendingMail.objects.get(recipient=patient.therapist.email)

    assert patient.user.display_name not in mail.subject + mail.body


def test_acknowledging_closes_the_alert(therapist_client, patient, alert_id):
    therapist_client.post(f"/pain-alerts/{alert_id}/acknowledge")

    assert therapist_client.get(f"/patients/{patient.pk}").json()["openPainAlertCount"] == 0


def test_second_note_conflicts_instead_of_being_dropped(therapist_client, alert_id):
    therapist_client.post(f"/pain-alerts/{alert_id}/acknowledge", {"note": "First"})

    assert (
        therapist_client.post(f"/pain-alerts/{alert_id}/acknowledge", {"note": "Second"}).status_code == 409
    )


@pytest.mark.parametrize("path", ["/pain-alerts", "/me/therapy"])
def test_patient_never_receives_the_alert_note(therapist_client, patient_client, alert_id, path):
    therapist_client.post(f"/pain-alerts/{alert_id}/acknowledge", {"note": "Suspected subluxation"})

    response_text = patient_client.get(path).text

    assert alert_id in response_text
    assert "subluxation" not in response_text
