import json
import re
from uuid import uuid4

import pytest
from pydantic import SecretStr

from tests.access.rules import EVENT_RULES, ROUTE_RULES
from tests.support.sockets import HandshakeError
from tiptoe.registry import ROUTERS, SOCKET_EVENTS

ACCESS_REFUSAL_CODES = {"unauthenticated", "forbidden", "ownerRequired", "nurseryNotFound"}


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"admin_token": SecretStr(uuid4().hex)})


@pytest.fixture
async def callers(server, nursery, caregiver):
    """The owner calls last, because the owner's call may delete what the others need."""
    non_member, other_hub = await server.sign_in_user(), await server.connect_hub()
    await non_member.pair(other_hub)
    return {
        "anonymous": server.anonymous,
        "other_hub": other_hub,
        "non_member": non_member,
        "own_hub": nursery.hub,
        "extension": await nursery.owner.create_extension(),
        "caregiver": caregiver,
        "owner": nursery.owner,
    }


def parse_rule(rule, nursery):
    allowed_callers, body = rule if isinstance(rule, tuple) else (rule, None)
    return allowed_callers, json.loads(json.dumps(body).replace("{nurseryId}", nursery.id))


def fill_path(template, nursery):
    return re.sub(r"\{\w+\}", str(uuid4()), template.replace("{nurseryId}", nursery.id))


async def send_request(client, method, path, body):
    """Returns the error code, or None."""
    response = await client.request(method, path, body)
    return response.json()["code"] if response.is_error else None


async def send_event(client, name, payload):
    """Returns the error code of the handshake or of the ack, or None."""
    try:
        socket = await client.open_socket()
    except HandshakeError as error:
        return error.code
    return (await socket.call(name, payload) or {}).get("code")


def assert_admits_exactly(allowed_callers, codes_by_caller):
    admitted = {name for name, code in codes_by_caller.items() if code not in ACCESS_REFUSAL_CODES}
    assert admitted == allowed_callers, codes_by_caller
    assert "internalError" not in codes_by_caller.values(), codes_by_caller


def test_every_route_has_a_rule():
    routes = [route for router in ROUTERS for route in router.routes]

    names = {f"{method} {route.path}" for route in routes for method in route.methods}

    assert names == ROUTE_RULES.keys()


def test_every_socket_event_has_a_rule():
    assert {event.name for event in SOCKET_EVENTS} == EVENT_RULES.keys()


@pytest.mark.parametrize("route", ROUTE_RULES)
async def test_route_admits_only_its_callers(callers, nursery, route):
    allowed_callers, body = parse_rule(ROUTE_RULES[route], nursery)
    method, template = route.split()
    path = fill_path(template, nursery)

    codes = {name: await send_request(each, method, path, body) for name, each in callers.items()}

    assert_admits_exactly(allowed_callers, codes)


@pytest.mark.parametrize("event", EVENT_RULES)
async def test_socket_event_admits_only_its_callers(callers, nursery, event):
    allowed_callers, payload = parse_rule(EVENT_RULES[event], nursery)

    codes = {name: await send_event(each, event, payload) for name, each in callers.items()}

    assert_admits_exactly(allowed_callers, codes)
