import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import get_args
from uuid import UUID

import psycopg
from pydantic import ValidationError

from purrtide_server.database.engine import get_connection_options
from purrtide_server.live.notifications import CHANNEL, Notification
from purrtide_server.live.schemas import Topic
from purrtide_server.settings import Settings

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


class Subscription:
    """The topics pending for one socket. Repeats coalesce, so a slow client uses no more memory."""

    def __init__(self, device_id: UUID) -> None:
        self.device_id = device_id
        self._topics: set[Topic] = set()
        self._wakeup = asyncio.Event()

    def add_topic(self, topic: Topic) -> None:
        self._topics.add(topic)
        self._wakeup.set()

    def wake(self) -> None:
        """Makes `take_topics` return immediately."""
        self._wakeup.set()

    async def take_topics(self, timeout_seconds: float) -> list[Topic]:
        """Waits for pending topics, and returns an empty list after `timeout_seconds`."""
        with suppress(TimeoutError):
            await asyncio.wait_for(self._wakeup.wait(), timeout_seconds)
        topics = sorted(self._topics)
        self._topics.clear()
        self._wakeup.clear()
        return topics


class NotificationListener:
    """Relays notifications from one LISTEN connection to the sockets of this worker."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._subscriptions: dict[UUID, set[Subscription]] = {}
        self.first_attempt_finished = asyncio.Event()

    @contextmanager
    def subscribe(self, group_id: UUID, device_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(device_id)
        group_subscriptions = self._subscriptions.setdefault(group_id, set())
        group_subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            group_subscriptions.remove(subscription)
            if not group_subscriptions:
                del self._subscriptions[group_id]

    async def run(self) -> None:
        """Listens until cancelled, and reconnects after an outage."""
        while True:
            try:
                await self._listen()
            except (psycopg.Error, ValidationError) as error:
                logger.warning("LISTEN connection failed: %s", error)
            self.first_attempt_finished.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        url = self._settings.sqlalchemy_url
        options = {
            **url.translate_connect_args(username="user", database="dbname"),
            **url.query,
            **get_connection_options(self._settings),
        }
        async with await psycopg.AsyncConnection.connect(autocommit=True, **options) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self.first_attempt_finished.set()
            self._notify_all()  # Notifications sent while disconnected are lost.
            async for message in connection.notifies():
                self._dispatch(Notification.model_validate_json(message.payload))

    def _dispatch(self, notification: Notification) -> None:
        for subscription in self._subscriptions.get(notification.group_id, ()):
            if subscription.device_id != notification.except_device_id:
                subscription.add_topic(notification.topic)

    def _notify_all(self) -> None:
        for group_id in self._subscriptions:
            for topic in get_args(Topic):
                self._dispatch(Notification(group_id=group_id, topic=topic, except_device_id=None))
