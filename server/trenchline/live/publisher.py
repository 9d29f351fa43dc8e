"""Announces changed projects on Redis from a background thread, so that no write waits for it."""

import logging
import time
from functools import cache
from threading import Condition, Thread
from uuid import UUID

from redis import Redis, RedisError

from trenchline.settings import get_settings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 5
RETRY_DELAY_SECONDS = 1


def get_channel_name() -> str:
    return f"{get_settings().redis_key_prefix}:live"


class Publisher:
    def __init__(self, redis_url: str) -> None:
        self._redis = Redis.from_url(
            redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        )
        # A set, so that an outage holds one entry per project rather than one per write.
        self._pending_project_ids: set[UUID] = set()
        self._condition = Condition()
        Thread(target=self._publish_forever, name="live-publisher", daemon=True).start()

    def publish_change(self, project_id: UUID) -> None:
        with self._condition:
            self._pending_project_ids.add(project_id)
            self._condition.notify()

    def _publish_forever(self) -> None:
        while True:
            with self._condition:
                self._condition.wait_for(lambda: self._pending_project_ids)
                project_id = self._pending_project_ids.pop()
            try:
                self._redis.publish(get_channel_name(), str(project_id))
            except RedisError as error:
                logger.warning("Publishing a change of project %s failed: %s", project_id, error)
                self.publish_change(project_id)
                time.sleep(RETRY_DELAY_SECONDS)


@cache
def get_publisher() -> Publisher:
    return Publisher(get_settings().redis_url)


def publish_project_change(project_id: UUID) -> None:
    """Notify the project's members, including those just added or removed. Call after commit."""
    get_publisher().publish_change(project_id)
