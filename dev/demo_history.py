"""Creates a demo patient's history through the real workflows, so the engine makes the recommendations."""

from datetime import timedelta
from random import Random
from uuid import uuid4

import time_machine
from django.utils import timezone

from dev.demo_patients import DemoPatient
from exercises.catalogue import CATALOGUE
from patients.invites import InviteAttempt, redeem_invite
from patients.models import Patient
from plans.models import PlanItem
from plans.selectors import list_active_plan_items
from recommendations.selectors import list_pending_recommendations
from therapy_sessions.services import SessionInput
from workflows.decide_recommendations import accept_recommendations
from workflows.record_session import record_session
from workflows.run_engine import run_engine
from workflows.submit_assessment import submit_assessment

REVIEW_INTERVAL_DAYS = 10
REASSESSMENT_DAY_INDEX = 20
# The value of each metric at a score of 0 and of 100. A percentage follows the score.
METRIC_RANGES = {
    "repetitionCount": (20, 180),
    "movementTimeMs": (3200, 1100),
    "throughputBitsPerSec": (0.5, 2.4),
    "smoothnessSparc": (-3.6, -1.6),
    "completedSetCount": (1, 8),
    "leftOmissionCount": (22, 0),
    "rightOmissionCount": (6, 0),
    "centerOfCancellation": (0.6, 0.0),
    "pairCount": (10, 60),
    "avoidableErrorCount": (30, 0),
    "listenedPromptCount": (30, 0),
}


def create_history(patient: Patient, demo: DemoPatient) -> None:
    random = Random(patient.user.display_name)
    attempt = InviteAttempt(code=patient.invite_code or "", device_secret="", device_id="", client_address="")
    redeem_invite(attempt, pin="1234")

    last_time = timezone.now() - timedelta(minutes=15)
    day_offsets = range(demo.first_day_offset, demo.last_day_offset - 1, -1)
    for day_index, day_offset in enumerate(day_offsets):
        with time_machine.travel(last_time - timedelta(days=day_offset)):
            if day_index in (0, REASSESSMENT_DAY_INDEX):
                _assess_patient(patient, demo, improvement=1 if day_index else 0)
            if day_index % REVIEW_INTERVAL_DAYS == 0 and day_offset > 3:
                _accept_all_recommendations(patient)
            plan_items = list(list_active_plan_items(patient).order_by("exercise_id"))
            # Today stays unfinished, so that there is something to play.
            for item in plan_items[:1] if day_offset == 0 else plan_items:
                is_painful = demo.ends_with_pain and day_offset == 1 and item.exercise_id == "reach-and-drag"
                if is_painful or random.random() < demo.attendance_rate * item.sessions_per_week / 7:
                    score = min(96, round(62 + day_index * 0.8 + random.uniform(-4, 4)))
                    _record_demo_session(
                        patient, item, score=score, pain=8 if is_painful else random.choice([0, 0, 2])
                    )
    run_engine(patient=patient)


def _assess_patient(patient: Patient, demo: DemoPatient, improvement: int) -> None:
    scores = {domain: score + improvement for domain, score in demo.scores.items()}
    submit_assessment(
        patient=patient, therapist=patient.therapist, assessment_id=uuid4(), scores=scores, notes={}
    )


def _accept_all_recommendations(patient: Patient) -> None:
    run_engine(patient=patient)
    if pending := list(list_pending_recommendations(caller=patient.therapist, patient=patient)):
        accept_recommendations(recommendations=pending, decided_by=patient.therapist)


def _compute_metric(name: str, score: int) -> float:
    worst, best = METRIC_RANGES.get(name, (0, 100))
    return round(worst + (best - worst) * score / 100, 0 if isinstance(best, int) else 2)


def _record_demo_session(patient: Patient, item: PlanItem, *, score: int, pain: int) -> None:
    session_input = SessionInput(
        id=uuid4(),
        plan_item_id=item.id,
        device="tablet",
        started_at=timezone.now(),
        duration_sec=item.minutes * 60,
        metrics={name: _compute_metric(name, score) for name in CATALOGUE[item.exercise_id].metrics},
        effort=2 if score >= 80 else 3,
        pain=pain,
        mood=4,
    )
    record_session(caller=patient.user, session_input=session_input)
