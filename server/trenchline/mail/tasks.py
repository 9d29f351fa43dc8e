from trenchline.mail import delivery
from trenchline.mail.service import SEND_TASK_NAME
from trenchline.worker import app


@app.task(name=SEND_TASK_NAME)
def send_pending_mail() -> None:
    """Runs after each request for mail, and on a schedule for retries and lost jobs."""
    delivery.send_due_mail()
