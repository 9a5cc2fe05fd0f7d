"""The real settings, with the database, the task queue and the channel layer in this process."""

from config.settings import *  # noqa: F403

# Unlike :memory:, the memdb file system lets several threads share one database.
DATABASES = {
    "default": {
        "ENGINE": "django.db.backends.sqlite3",
        "NAME": "file:/mendway?vfs=memdb",
        # A transaction takes the write lock at its start, in place of PostgreSQL's row locks.
        "OPTIONS": {"transaction_mode": "IMMEDIATE", "timeout": 10},
    }
}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
