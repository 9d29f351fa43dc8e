from typing import Any

from celery import Celery

from trenchline.settings import get_settings

TASK_MODULES: list[str] = [
    "trenchline.models",
]

BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}

BROKER_TIMEOUT_SECONDS = 1


def get_celery_configuration() -> dict[str, Any]:
    settings = get_settings()
    return {
        "broker_url": settings.redis_url,
        "broker_transport_options": {
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
        "broker_connection_max_retries": None,
        "beat_schedule": BEAT_SCHEDULE,
        "task_ignore_result": True,
        "task_acks_late": True,
        "task_reject_on_worker_lost": True,
        "worker_prefetch_multiplier": 1,
    }


app = Celery("trenchline", include=TASK_MODULES)
# A callable defers reading the settings until Celery first needs them.
app.add_defaults(get_celery_configuration)
