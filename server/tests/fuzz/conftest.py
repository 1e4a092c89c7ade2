import pytest

from tests.routines.conftest import FIELDS as ROUTINE_FIELDS
from tests.support.alerts import update_nursery
from tests.support.invites import create_invite
from tests.support.lullabies import finish_generation, request_generation


@pytest.fixture(autouse=True)
def disable_scheduled_jobs(monkeypatch):
    monkeypatch.setattr("tiptoe.app.JOBS", [])


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"session_requests_per_minute": 1_000_000})


@pytest.fixture
async def paid_nursery(user, nursery):
    """A Nursery with every feature on, so that input gets past the plan and settings checks."""
    await user.set_entitlement("lifetime", credits=1000)
    await update_nursery(nursery, cryAlertsEnabled=True, insightsEnabled=True)
    return nursery


@pytest.fixture
async def real_ids(user, paid_nursery, caregiver):
    """The ids of the owner's objects, by parameter name."""
    routine = await user.post(f"{paid_nursery.path}/routines", ROUTINE_FIELDS)
    generation = await finish_generation(user, (await request_generation(user)).json()["id"])
    return {
        "nurseryId": paid_nursery.id,
        "userId": caregiver.id,
        "routineId": routine.json()["id"],
        "inviteId": (await create_invite(paid_nursery))["id"],
        "generationId": generation["id"],
        "soundId": generation["soundId"],
    }
