from unittest.mock import Mock

import pytest

from benchmarks.households import LARGE_SIZE, USUAL_SIZE, create_households
from benchmarks.statements import observe_statements
from tests.support.clients import Client
from tiptoe import app

LIST_PATHS = [
    "/nurseries",
    "/nurseries/{}/routines",
    "/nurseries/{}/members",
    "/nurseries/{}/invites",
    "/nurseries/{}/insights",
    "/sounds",
    "/generations",
]


@pytest.fixture(autouse=True)
def disable_jobs(monkeypatch):
    """Their statements would be counted too."""
    monkeypatch.setattr(app, "JOBS", [])


async def fetch_list(server, path, size):
    """Returns the length of the response and the number of statements that it took."""
    context = server.context
    [household] = await create_households(
        context.database, context.settings.session_secret, size, now=context.now()
    )
    owner = Client(server, household.owner_token)
    with observe_statements(on_statement := Mock()):
        response = await owner.get(path.format(household.nursery_id))
    return len(response.raise_for_status().content), on_statement.call_count


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_statement_count_of_list_is_independent_of_its_length(server, path):
    usual_length, usual_count = await fetch_list(server, path, USUAL_SIZE)

    large_length, large_count = await fetch_list(server, path, LARGE_SIZE)

    assert large_length > 2 * usual_length
    assert large_count == usual_count > 0


async def test_command_takes_three_statements(user, nursery):
    with observe_statements(on_statement := Mock()):
        response = await user.send_command(nursery, {"type": "play"})

    assert response.status_code == 200
    assert on_statement.call_count == 3
