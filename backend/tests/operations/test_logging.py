import logging

from celery import shared_task
from django.db import IntegrityError

PATIENT_NAME = "Rosa Marín"


@shared_task
def raise_integrity_error(display_name):
    raise IntegrityError(f"Failing row contains\n({display_name}, 8).")


def format_as_configured(record):
    [console_handler] = [handler for handler in logging.getLogger().handlers if handler.name == "console"]
    return console_handler.format(record)


def test_failed_request_logs_the_error_type_without_its_values(therapist_client, caplog, monkeypatch):
    monkeypatch.setattr(
        "api.views.patients.search_patient_ids", lambda search, caller: raise_integrity_error(search)
    )
    therapist_client.raise_request_exception = False

    therapist_client.get("/patients", {"search": PATIENT_NAME})

    log_text = format_as_configured(caplog.records[-1])
    assert "IntegrityError" in log_text
    assert "Rosa" not in log_text


def test_failed_task_logs_the_error_type_without_its_values(caplog):
    raise_integrity_error.apply([PATIENT_NAME], throw=False)

    log_text = format_as_configured(caplog.records[-1])
    assert "IntegrityError" in log_text
    assert "Rosa" not in log_text
