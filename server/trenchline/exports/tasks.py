from uuid import UUID

from trenchline.exports import runner
from trenchline.exports.service import RUN_TASK_NAME
from trenchline.worker import app

# Below the hour after which Redis delivers an unacknowledged message again.
TIME_LIMIT_SECONDS = 50 * 60


@app.task(
    name=RUN_TASK_NAME, soft_time_limit=TIME_LIMIT_SECONDS, time_limit=TIME_LIMIT_SECONDS + 60
)
def run_export(export_id: str) -> None:
    runner.run_export(UUID(export_id))


@app.task(name="exports.requeue_unfinished_exports")
def requeue_unfinished_exports() -> None:
    runner.requeue_unfinished_exports()
