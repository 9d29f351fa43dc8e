"""Relays Redis announcements to the sockets of one server process.

An announcement is only a project id. The hub reads the current members from PostgreSQL each
time, so additions and removals need no messages of their own and cannot arrive out of order.
"""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from sqlalchemy import ColumnElement, select
from sqlalchemy.exc import SQLAlchemyError

from trenchline.database import open_transaction
from trenchline.live.publisher import REDIS_TIMEOUT_SECONDS, RETRY_DELAY_SECONDS, get_channel_name
from trenchline.live.schemas import ConnectionMessage, ProjectMessage, ServerMessage
from trenchline.memberships.models import Membership, MembershipState

logger = logging.getLogger(__name__)

# Bounds the rate of membership queries, and of pulls that a burst of writes causes.
DISPATCH_INTERVAL_SECONDS = 0.1
PING_INTERVAL_SECONDS = 15


@dataclass(eq=False)
class Subscriber:
    user_id: UUID
    project_ids: set[UUID] = field(default_factory=set)
    messages: asyncio.Queue[ServerMessage] = field(default_factory=asyncio.Queue)

    def update_projects(self, changed_ids: set[UUID], removed_ids: set[UUID]) -> None:
        self.project_ids = (self.project_ids | changed_ids) - removed_ids
        for project_id in changed_ids:
            self.messages.put_nowait(ProjectMessage(type="projectChanged", project_id=project_id))
        for project_id in removed_ids:
            self.messages.put_nowait(ProjectMessage(type="projectRemoved", project_id=project_id))


class Hub:
    def __init__(self, redis_url: str) -> None:
        self._redis_url = redis_url
        self._subscribers: set[Subscriber] = set()
        self._stale_subscribers: set[Subscriber] = set()
        self._changed_project_ids: set[UUID] = set()
        self._has_work = asyncio.Event()

    async def run(self) -> None:
        await asyncio.gather(self._listen_forever(), self._dispatch_forever())

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[Subscriber]:
        subscriber = Subscriber(user_id)
        self._subscribers.add(subscriber)
        self._schedule_work(stale_subscribers={subscriber}, changed_project_ids=set())
        try:
            yield subscriber
        finally:
            self._subscribers.discard(subscriber)
            self._stale_subscribers.discard(subscriber)

    def _schedule_work(
        self, *, stale_subscribers: set[Subscriber], changed_project_ids: set[UUID]
    ) -> None:
        self._stale_subscribers |= stale_subscribers
        self._changed_project_ids |= changed_project_ids
        self._has_work.set()

    async def _listen_forever(self) -> None:
        while True:
            redis = Redis.from_url(
                self._redis_url,
                socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
                socket_timeout=REDIS_TIMEOUT_SECONDS,
            )
            try:
                async with redis, redis.pubsub() as pubsub:
                    await pubsub.subscribe(get_channel_name())
                    await self._receive_announcements(pubsub)
            except (RedisError, OSError) as error:
                logger.warning("Redis subscription lost: %s", error)
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _receive_announcements(self, pubsub: PubSub) -> None:
        is_awaiting_pong = False
        while True:
            message = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
            if message is None:
                if is_awaiting_pong:
                    raise TimeoutError(f"No reply to PING in {PING_INTERVAL_SECONDS} seconds")
                await pubsub.ping()
            elif message["type"] == "subscribe":
                # Redis keeps no backlog: announcements made before this point are gone.
                self._schedule_work(stale_subscribers=self._subscribers, changed_project_ids=set())
            elif message["type"] == "message":
                project_id = UUID(message["data"].decode())
                self._schedule_work(stale_subscribers=set(), changed_project_ids={project_id})
            is_awaiting_pong = message is None

    async def _dispatch_forever(self) -> None:
        while True:
            await self._has_work.wait()
            self._has_work.clear()
            subscribers, self._stale_subscribers = self._stale_subscribers, set()
            project_ids, self._changed_project_ids = self._changed_project_ids, set()
            try:
                await self._reload_subscribers(subscribers)
                await self._notify_subscribers(project_ids)
            except SQLAlchemyError as error:
                logger.warning("Reading memberships failed: %s", error)
                self._schedule_work(stale_subscribers=subscribers, changed_project_ids=project_ids)
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            await asyncio.sleep(DISPATCH_INTERVAL_SECONDS)

    async def _reload_subscribers(self, subscribers: set[Subscriber]) -> None:
        if not subscribers:
            return
        user_ids = {subscriber.user_id for subscriber in subscribers}
        memberships = await asyncio.to_thread(_load_memberships, Membership.user_id.in_(user_ids))
        for subscriber in subscribers:
            current_ids = memberships[subscriber.user_id]
            subscriber.update_projects(set(), subscriber.project_ids - current_ids)
            subscriber.project_ids = set(current_ids)
            subscriber.messages.put_nowait(ConnectionMessage(type="ready"))

    async def _notify_subscribers(self, project_ids: set[UUID]) -> None:
        if not project_ids or not self._subscribers:
            return
        condition = Membership.project_id.in_(project_ids)
        memberships = await asyncio.to_thread(_load_memberships, condition)
        for subscriber in self._subscribers - self._stale_subscribers:
            changed_ids = memberships[subscriber.user_id]
            removed_ids = (subscriber.project_ids & project_ids) - changed_ids
            subscriber.update_projects(changed_ids, removed_ids)


def _load_memberships(condition: ColumnElement[bool]) -> defaultdict[UUID, set[UUID]]:
    """Return the project ids of the matching active memberships, by user id."""
    project_ids_by_user: defaultdict[UUID, set[UUID]] = defaultdict(set)
    with open_transaction() as session:
        for user_id, project_id in session.execute(
            select(Membership.user_id, Membership.project_id).where(
                condition, Membership.state == MembershipState.ACTIVE
            )
        ):
            project_ids_by_user[user_id].add(project_id)
    return project_ids_by_user
