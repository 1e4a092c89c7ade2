from tiptoe.adapters.push import AlertKind
from tiptoe.context import AppContext
from tiptoe.modules.alerts import faults, missing_hubs, service
from tiptoe.modules.alerts.publisher import send_alerts
from tiptoe.scheduler import Job


async def report_hub_faults(context: AppContext) -> None:
    """Runs in every process, since each measures its own uptime. A fault is claimed by one."""
    alerts: list[service.Alert] = []
    async with context.database.connect() as db:
        await faults.track_battery_peaks(db)
        now = context.now()
        await faults.clear_recovered_faults(db, now)
        await missing_hubs.clear_resolved_reports(db)
    kinds = [AlertKind.BATTERY_LOW, AlertKind.MICROPHONE_LOST]
    # After a restart, a database outage or an overload, Hubs look silent until they report again.
    if context.uptime.record_success(now) > faults.OFFLINE_ALERT_DELAY:
        kinds.append(AlertKind.HUB_OFFLINE)
    # One transaction, so that a failed statement leaves no fault claimed without its alert.
    async with context.database.begin() as db:
        for kind in kinds:
            nursery_ids = await faults.claim_new_faults(db, kind, now)
            alerts += await service.build_member_alerts(db, kind, nursery_ids, now)
        nursery_ids = await missing_hubs.claim_missing_hubs(db, now)
        alerts += await service.build_member_alerts(db, AlertKind.HUB_MISSING, nursery_ids, now)
    await send_alerts(context, alerts)


# Runs overlap, so that slow deliveries do not hold up the alerts of later faults.
JOBS = [Job(report_hub_faults, interval_sec=5, is_exclusive=False, max_run_count=50)]
