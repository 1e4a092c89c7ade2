import asyncio
from uuid import uuid4

from tests.support.sockets import WAIT_TIMEOUT_SEC
from tiptoe.modules.generations.worker import run_pending_generations


async def request_generation(user, mood="Soft rain", generation_id=None):
    return await user.post("/generations", {"id": generation_id or str(uuid4()), "mood": mood})


async def wait_for_generation(user, generation_id, condition):
    async with asyncio.timeout(WAIT_TIMEOUT_SEC):
        while True:
            generation = (await user.get(f"/generations/{generation_id}")).json()
            if condition(generation):
                return generation
            await asyncio.sleep(0.02)


async def finish_generation(user, generation_id):
    """Runs a worker now. The scheduler's own worker may have claimed the job first."""
    await run_pending_generations(user.server.context)
    return await wait_for_generation(user, generation_id, lambda job: job["status"] != "pending")


async def create_lullaby(user):
    await user.set_entitlement("free", credits=1)
    generation = await finish_generation(user, (await request_generation(user)).json()["id"])
    return (await user.get(f"/sounds/{generation['soundId']}")).raise_for_status().json()


async def list_sound_ids(client):
    return [sound["id"] for sound in (await client.get("/sounds")).raise_for_status().json()]
