from tiptoe.context import AppContext
from tiptoe.modules.generations import service
from tiptoe.modules.generations.worker import run_pending_generations
from tiptoe.scheduler import Job

# Per server process. The scheduler never overlaps two runs of one entry.
WORKER_COUNT = 2


async def sweep_generations(context: AppContext) -> None:
    async with context.database.connect() as db:
        await service.fail_abandoned_jobs(db, context.now())
        await service.delete_finished_jobs(db, context.now())


JOBS = [
    *[Job(run_pending_generations, interval_sec=1, is_exclusive=False)] * WORKER_COUNT,
    Job(sweep_generations, interval_sec=30),
]
