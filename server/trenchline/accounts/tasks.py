from sqlalchemy import delete

from trenchline.accounts.models import AuthSession, MagicLink, RateLimitWindow
from trenchline.clock import get_current_time
from trenchline.database import open_transaction
from trenchline.worker import app


@app.task(name="accounts.delete_expired_rows")
def delete_expired_rows() -> None:
    now = get_current_time()
    with open_transaction() as session:
        for model in (AuthSession, MagicLink, RateLimitWindow):
            session.execute(delete(model).where(model.expires_at <= now))
