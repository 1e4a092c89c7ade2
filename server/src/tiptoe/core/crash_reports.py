import sentry_sdk
from sentry_sdk.integrations.fastapi import FastApiIntegration
from sentry_sdk.integrations.starlette import StarletteIntegration
from sentry_sdk.types import Event, Hint

from tiptoe.core.logs import redact_database_values


def _redact_event(event: Event, _: Hint) -> Event:
    for exception in event.get("exception", {}).get("values", []):
        exception["value"] = redact_database_values(exception["value"])
    return event


def start_crash_reports(dsn: str | None) -> None:
    """Reports errors to Sentry with a stack trace and a route, and none of the request's data."""
    if dsn is None:
        return
    sentry_sdk.init(
        dsn=dsn,
        auto_enabling_integrations=False,
        # An unreachable Hub is answered with 504, which is no fault of the server.
        integrations=[
            StarletteIntegration(failed_request_status_codes=set()),
            FastApiIntegration(failed_request_status_codes=set()),
        ],
        max_breadcrumbs=0,
        before_send=_redact_event,
        data_collection={
            "user_info": False,
            "cookies": {"mode": "off"},
            "http_headers": {"request": {"mode": "off"}},
            "http_bodies": [],
            "url_query_params": {"mode": "off"},
            "database_query_data": False,
            "stack_frame_variables": False,
        },
    )
