from datetime import timedelta
from typing import Any

from celery import Celery
from celery.schedules import crontab

from trenchline.settings import get_settings

TASK_MODULES: list[str] = [
    "trenchline.models",
    "trenchline.accounts.tasks",
    "trenchline.exports.tasks",
    "trenchline.files.tasks",
    "trenchline.imports.tasks",
    "trenchline.mail.tasks",
]

SCHEDULES: dict[str, timedelta | crontab] = {
    "mail.send_pending_mail": timedelta(seconds=15),
    "files.requeue_thumbnails": timedelta(minutes=1),
    "files.remove_unneeded_files": crontab(minute="20"),
    "imports.requeue_running_imports": timedelta(seconds=30),
    "imports.remove_expired_imports": crontab(minute="30"),
    "exports.requeue_unfinished_exports": timedelta(seconds=30),
    "accounts.delete_expired_rows": crontab(minute="40"),
}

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
        "beat_schedule": {
            task_name: {"task": task_name, "schedule": schedule}
            for task_name, schedule in SCHEDULES.items()
        },
        "task_ignore_result": True,
        "task_acks_late": True,
        "task_reject_on_worker_lost": True,
        "worker_prefetch_multiplier": 1,
    }


app = Celery("trenchline", include=TASK_MODULES)
# A callable defers reading the settings until Celery first needs them.
app.add_defaults(get_celery_configuration)
