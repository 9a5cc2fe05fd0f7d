import json

import pytest

from tests.bodies import INVALID_VALUES
from tests.clients import post_text
from tests.headsets.builders import build_job_body


@pytest.mark.parametrize("invalid_value", INVALID_VALUES, ids=lambda value: ascii(value)[:12])
def test_invalid_value_gets_400_that_names_the_field(
    admin_client, headset, patient, plan_item, invalid_value
):
    valid_bodies = {
        "/headsets": {"label": "Gym 2"},
        "/headsets/pair": {"pairingCode": "123456"},
        f"/headsets/{headset.id}/lend": {"patientId": str(patient.pk)},
        "/headset-jobs": build_job_body(headset, plan_item, durationSec=60, level=3),
    }
    for path, body in valid_bodies.items():
        for field_name in body:
            response = post_text(admin_client, path, json.dumps(body | {field_name: invalid_value}))

            named_fields = list(response.json().get("fieldErrors", {}))
            assert (path, response.status_code, named_fields) == (path, 400, [field_name])
