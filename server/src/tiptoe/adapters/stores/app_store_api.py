"""The App Store Server API, over each environment that the server accepts purchases from."""

from collections.abc import AsyncGenerator, Awaitable, Callable, Sequence
from contextlib import aclosing
from datetime import datetime
from functools import partial
from typing import TypeVar

import httpx
from appstoreserverlibrary.api_client import APIException, AsyncAppStoreServerAPIClient
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.NotificationHistoryRequest import NotificationHistoryRequest
from appstoreserverlibrary.models.NotificationTypeV2 import NotificationTypeV2

from tiptoe.adapters.stores.interface import convert_to_epoch_ms
from tiptoe.core.errors import ApiError, ErrorCode

ItemT = TypeVar("ItemT")


class AppStoreApi:
    def __init__(self, clients: Sequence[AsyncAppStoreServerAPIClient]) -> None:
        self._clients = clients

    async def find_subscription_status(self, purchase_id: str) -> LastTransactionsItem | None:
        async with aclosing(
            self._query_environments(partial(_fetch_statuses, purchase_id))
        ) as statuses:
            return await anext(statuses, None)

    def list_refund_notifications(self, start: datetime, end: datetime) -> AsyncGenerator[str]:
        """Yields each `signedPayload` that Apple sent or tried to send."""
        return self._query_environments(partial(_fetch_refund_notifications, start, end))

    async def _query_environments(
        self, fetch_items: Callable[[AsyncAppStoreServerAPIClient], Awaitable[list[ItemT]]]
    ) -> AsyncGenerator[ItemT]:
        """Raises only after the last environment, because production answers every request
        with 401 until the app's first release."""
        failures = []
        for client in self._clients:
            try:
                items = await fetch_items(client)
            except APIException as error:
                failures.append(f"HTTP {error.http_status_code}, errorCode={error.raw_api_error}")
            except httpx.HTTPError as error:
                failures.append(type(error).__name__)
            else:
                for item in items:
                    yield item
        if failures:
            message = f"The App Store Server API failed: {'; '.join(failures)}."
            raise ApiError(ErrorCode.STORE_UNAVAILABLE, message)


async def _fetch_statuses(
    purchase_id: str, client: AsyncAppStoreServerAPIClient
) -> list[LastTransactionsItem]:
    """Returns none for a `purchase_id` of another environment."""
    try:
        response = await client.get_all_subscription_statuses(purchase_id)
    except APIException as error:
        if error.http_status_code == httpx.codes.NOT_FOUND:
            return []
        raise
    items = (item for group in response.data or [] for item in group.lastTransactions or [])
    return [item for item in items if item.originalTransactionId == purchase_id]


async def _fetch_refund_notifications(
    start: datetime, end: datetime, client: AsyncAppStoreServerAPIClient
) -> list[str]:
    payloads: list[str] = []
    for notification_type in (NotificationTypeV2.REFUND, NotificationTypeV2.REFUND_REVERSED):
        request = NotificationHistoryRequest(
            startDate=convert_to_epoch_ms(start),
            endDate=convert_to_epoch_ms(end),
            notificationType=notification_type,
        )
        page_token = None
        while True:
            page = await client.get_notification_history(page_token, request)
            items = page.notificationHistory or []
            payloads += [item.signedPayload for item in items if item.signedPayload]
            if not page.hasMore:
                break
            page_token = page.paginationToken
    return payloads
