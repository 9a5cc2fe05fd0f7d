"""Limits on guessing passwords, PINs and codes, and on requesting codes."""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from accounts.models import AttemptCounter
from core.errors import InvalidCredentialsError, LockedOutError
from core.hashing import hash_code

LOCKOUT_DURATION = timedelta(minutes=15)
MAX_INDIVIDUAL_FAILURE_COUNT = 5
MAX_SHARED_FAILURE_COUNT = 100


@dataclass(frozen=True)
class AttemptLimit:
    """A limit on failures for `key`. A shared key, such as an address, is not reset by a success."""

    key: str
    is_shared: bool = False
    duration: timedelta = LOCKOUT_DURATION

    @property
    def max_failure_count(self) -> int:
        return MAX_SHARED_FAILURE_COUNT if self.is_shared else MAX_INDIVIDUAL_FAILURE_COUNT


@contextmanager
def limit_attempts(*limits: AttemptLimit) -> Iterator[None]:
    """Run the block in a transaction, and count an InvalidCredentialsError from it against `limits`.

    Raise LockedOutError, without running the block, if a limit is reached. The counters stay locked
    meanwhile, so concurrent guesses cannot exceed a limit. Do not call this inside a transaction:
    its rollback would discard the count.
    """
    with transaction.atomic():
        counters = {limit: _lock_counter(limit) for limit in limits}
        try:
            with transaction.atomic():
                yield
        except InvalidCredentialsError as error:
            failure = error
            for limit, counter in counters.items():
                _count_failure(limit, counter)
        else:
            for limit, counter in counters.items():
                if not limit.is_shared:
                    counter.failure_count = 0
                    counter.save()
            return
    raise failure


@transaction.atomic
def count_attempt(*limits: AttemptLimit) -> None:
    """Count an attempt against `limits` whatever its outcome. Raise LockedOutError if one is reached."""
    for limit in limits:
        _count_failure(limit, _lock_counter(limit))


def delete_expired_counters() -> None:
    AttemptCounter.objects.filter(expires_at__lt=timezone.now()).delete()


def _lock_counter(limit: AttemptLimit) -> AttemptCounter:
    counter, _ = AttemptCounter.objects.select_for_update().get_or_create(key_hash=hash_code(limit.key))
    remaining_sec = (counter.expires_at - timezone.now()).total_seconds()
    if remaining_sec <= 0:
        counter.failure_count = 0
    if counter.failure_count >= limit.max_failure_count:
        raise LockedOutError(retry_after_sec=math.ceil(remaining_sec))
    return counter


def _count_failure(limit: AttemptLimit, counter: AttemptCounter) -> None:
    counter.failure_count += 1
    # The first failure starts the counting window, and the last one starts the lockout.
    if counter.failure_count in (1, limit.max_failure_count):
        counter.expires_at = timezone.now() + limit.duration
    counter.save()
