"""The production settings, with a separate Redis database and tasks that run in the test's process."""

import os
from urllib.parse import urlsplit

_redis_database = os.environ.get("TEST_REDIS_DATABASE", "1")
os.environ["REDIS_URL"] = urlsplit(os.environ["REDIS_URL"])._replace(path=f"/{_redis_database}").geturl()

from config.settings import *  # noqa: E402, F403

SECURE_SSL_REDIRECT = False
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
# Argon2 is slow by design, and no test depends on the algorithm.
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
