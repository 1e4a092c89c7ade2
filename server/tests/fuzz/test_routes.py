import asyncio
import json
from dataclasses import replace
from urllib.parse import quote

import pytest
import schemathesis
from sqlalchemy import delete

from dev.identity import FakeIdentityVerifier
from dev.stores import FakeStoreClient
from tests.fuzz.generation import (
    OPENAPI_DOCUMENT,
    generate_cases,
    generate_edge_variants,
    replace_ids,
)
from tiptoe.adapters.identity import IdentityProvider
from tiptoe.adapters.stores.interface import Store
from tiptoe.core.errors import ErrorCode
from tiptoe.modules.rate_limits.models import RateLimitCounter

SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
BODY_OPERATIONS = [each for each in OPERATIONS if "requestBody" in each.definition.raw]
# They share one set of objects, so deletions go last, those of the innermost objects first.
PARAMETER_OPERATIONS = sorted(
    (each for each in OPERATIONS if each not in BODY_OPERATIONS and "{" in each.path),
    key=lambda each: (each.method == "delete", -each.path.count("/")),
)
HUB_PATHS = {"/pair/code", "/pair/claims/{claimId}/decision"}
REFUSAL_CODES = set(ErrorCode) - {ErrorCode.INTERNAL_ERROR, ErrorCode.SERVICE_UNAVAILABLE}


@pytest.fixture
def settings(settings):
    """The test's Hub answers commands only, and the server waits this long for other acks."""
    return settings.model_copy(update={"command_timeout_sec": 0.1})


@pytest.fixture
def adapters(adapters, clock):
    return replace(
        adapters,
        identity_verifiers=dict.fromkeys(IdentityProvider, FakeIdentityVerifier()),
        stores={store: FakeStoreClient(store, clock) for store in Store},
    )


@pytest.fixture(autouse=True)
def skip_alert_delay(monkeypatch):
    """Shutdown would wait for the delayed test alerts."""
    monkeypatch.setattr("tiptoe.modules.alerts.router.BackgroundTasks.add_task", lambda *_: None)


def build_requests(case, real_ids):
    """Yields the case as generated, and again with the ids of objects that exist."""
    for ids in ({}, real_ids):
        parameters = {name: quote(str(value)) for name, value in case.path_parameters.items()}
        path = case.path.format(**parameters | ids)
        is_json = case.media_type == "application/json" and not isinstance(case.body, bytes)
        yield path, case.query, replace_ids(case.body, ids) if is_json else None


async def send_request(client, method, path, query, body):
    async with client.server.context.database.connect() as db:
        await db.execute(delete(RateLimitCounter))
    headers = {"Content-Type": "application/json"}
    return await client.request(
        method, path, params=query, content=json.dumps(body), headers=headers
    )


def is_success_or_refusal(response):
    return response.is_success or response.json()["code"] in REFUSAL_CODES


def rank_result(result):
    (_, _, body), response = result
    return response.is_success, response.status_code != 422, len(str(body))


async def find_failing_requests(client, operation, real_ids):
    """Sends the generated cases, then the edge variants of the largest body that was accepted."""
    method = operation.method.upper()
    cases = await asyncio.to_thread(generate_cases, operation)
    all_requests = (request for case in cases for request in build_requests(case, real_ids))
    requests = {repr(request): request for request in all_requests}.values()
    results = [(request, await send_request(client, method, *request)) for request in requests]

    (path, query, body), _ = max(results, key=rank_result)
    for request in [(path, query, variant) for variant in generate_edge_variants(body)]:
        results.append((request, await send_request(client, method, *request)))
    return [request for request, response in results if not is_success_or_refusal(response)]


@pytest.mark.parametrize("operation", BODY_OPERATIONS, ids=lambda operation: operation.label)
async def test_any_body_gets_a_success_or_a_refusal(operation, user, hub, real_ids):
    client = hub if operation.path in HUB_PATHS else user

    assert await find_failing_requests(client, operation, real_ids) == []


async def test_any_path_or_query_gets_a_success_or_a_refusal(user, real_ids):
    failing_requests = [
        request
        for operation in PARAMETER_OPERATIONS
        for request in await find_failing_requests(user, operation, real_ids)
    ]

    assert failing_requests == []
