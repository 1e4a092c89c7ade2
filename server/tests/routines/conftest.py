import pytest

FIELDS = {
    "name": "Bedtime",
    "soundId": "night-rain",
    "volume": 0.3,
    "timerMin": 60,
    "allNight": False,
    "fadeSec": 120,
    "isQuick": False,
}


class RoutineApi:
    """The routine routes of one Nursery, called by its owner."""

    def __init__(self, nursery):
        self.client = nursery.owner
        self.nursery = nursery
        self.path = f"{nursery.path}/routines"

    async def post(self, **changes):
        return await self.client.post(self.path, FIELDS | changes)

    async def create(self, **changes):
        return (await self.post(**changes)).raise_for_status().json()

    async def put(self, routine, **changes):
        return await self.client.put(f"{self.path}/{routine['id']}", routine | changes)

    async def delete(self, routine):
        return await self.client.request("DELETE", f"{self.path}/{routine['id']}")

    async def list(self):
        return (await self.client.get(self.path)).raise_for_status().json()

    async def set_go_to_sound(self, sound_id):
        return await self.client.put(f"{self.nursery.path}/go-to-sound", {"soundId": sound_id})

    async def get_go_to_sound_id(self):
        return (await self.client.get("/nurseries")).json()[0]["goToSoundId"]


@pytest.fixture
def routines(nursery):
    return RoutineApi(nursery)


@pytest.fixture
async def other_routines(server):
    """The routines of another user's Nursery."""
    non_member = await server.sign_in_user()
    return RoutineApi(await non_member.pair(await server.connect_hub()))
