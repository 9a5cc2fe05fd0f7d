"""Settings from the environment. Every default is safe for production."""

from datetime import timedelta
from pathlib import Path

import environ
from celery.schedules import crontab

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("SECRET_KEY")
DEBUG = False
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[])

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "drf_spectacular",
    "notifications",
    "accounts",
    "patients",
    "plans",
    "headsets",
    "therapy_sessions",
    "recommendations",
    "workflows",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "api.middleware.forbid_caching",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "api.urls"
APPEND_SLASH = False
DATA_UPLOAD_MAX_MEMORY_SIZE = 256 * 1024

TIME_ZONE = "UTC"
USE_I18N = False

SECURE_SSL_REDIRECT = env.bool("REQUIRE_HTTPS", default=True)
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# X-Forwarded-* headers are trusted only behind a declared proxy, because a client can send them too.
PROXY_COUNT = env.int("PROXY_COUNT", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if PROXY_COUNT else None

DATABASES = {"default": env.db_url("DATABASE_URL")}
# The pool timeout is below the app's 15 s request timeout.
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=8),
    "timeout": 10,
}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 10},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=60),
    "USER_ID_FIELD": "auth_uid",
    "USER_ID_CLAIM": "sub",
}

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["api.authentication.DeviceTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["api.permissions.DenyAll"],
    "DEFAULT_PARSER_CLASSES": ["api.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "api.schema.ErrorAwareSchema",
    "EXCEPTION_HANDLER": "api.errors.handle_exception",
    "NON_FIELD_ERRORS_KEY": "body",
    "NUM_PROXIES": PROXY_COUNT,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Mendway API",
    "VERSION": "1.0.0",
    "SCHEMA_PATH_PREFIX": "/",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Enumerations stay inline, so that two `status` fields need no distinct component names.
    "POSTPROCESSING_HOOKS": [],
}

REDIS_URL = env.str("REDIS_URL")

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        # channels-redis blocks on reads, so they get no timeout. TCP keepalive detects a dead connection.
        "CONFIG": {
            "hosts": [
                {
                    "address": REDIS_URL,
                    "socket_timeout": None,
                    "socket_connect_timeout": 5,
                    "socket_keepalive": True,
                }
            ]
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
# A request that queues a task waits at most 2 s for an unresponsive Redis.
CELERY_BROKER_TRANSPORT_OPTIONS = {"socket_timeout": 2, "socket_connect_timeout": 2, "max_retries": 0}
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TIMEZONE = "UTC"
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "run-nightly-engine": {
        "task": "workflows.tasks.run_nightly_engine",
        "schedule": crontab(hour=env.int("NIGHTLY_RUN_HOUR_UTC", default=2), minute=0),
    },
    "delete-expired-attempt-counters": {
        "task": "workflows.tasks.delete_expired_attempt_counters",
        "schedule": timedelta(hours=1),
    },
    "delete-overdue-patients": {
        "task": "workflows.tasks.delete_overdue_patients",
        "schedule": crontab(minute=30),
    },
    "send-pending-mail": {
        "task": "notifications.tasks.send_pending_mail",
        "schedule": timedelta(minutes=1),
    },
}

# Instruction videos are on disk, or in any django-storages backend.
STORAGES = {
    "default": {
        "BACKEND": env.str("MEDIA_STORAGE_BACKEND", default="django.core.files.storage.FileSystemStorage"),
        "OPTIONS": env.json("MEDIA_STORAGE_OPTIONS", default={}),
    }
}
MEDIA_ROOT = BASE_DIR / "media"

# The only static files are the headset client's build. WhiteNoise warns about a missing STATIC_ROOT.
HEADSET_BUILD_DIRECTORY = Path(env.str("HEADSET_BUILD_DIRECTORY", default=BASE_DIR.parent / "headset/dist"))
STATIC_ROOT = HEADSET_BUILD_DIRECTORY if HEADSET_BUILD_DIRECTORY.is_dir() else None
STATIC_URL = "/headset/"
WHITENOISE_INDEX_FILE = True
# Vite puts a content hash in the name of every file in assets/.
WHITENOISE_IMMUTABLE_FILE_TEST = r"^/headset/assets/"

vars().update(env.email_url("EMAIL_URL", default="smtp://localhost:25"))
EMAIL_TIMEOUT = 20
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", default="Mendway <mendway@localhost>")

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "core.logging.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django.request": {"level": "ERROR"}},
}
