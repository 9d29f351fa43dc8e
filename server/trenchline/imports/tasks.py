from uuid import UUID

from trenchline.imports import limits, runner
from trenchline.worker import app

# The soft limit cannot interrupt GDAL or GEOS; the hard limit ends the process.
HARD_TIME_LIMIT_SECONDS = limits.TIME_LIMIT_SECONDS + 20


@app.task(
    name=runner.RUN_TASK_NAME,
    soft_time_limit=limits.TIME_LIMIT_SECONDS,
    time_limit=HARD_TIME_LIMIT_SECONDS,
)
def run_import(import_id: str) -> None:
    runner.run_import(UUID(import_id))


@app.task(name="imports.requeue_running_imports")
def requeue_running_imports() -> None:
    runner.requeue_running_imports()


@app.task(name="imports.remove_expired_imports")
def remove_expired_imports() -> None:
    runner.remove_expired_imports()
