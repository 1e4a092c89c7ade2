import pytest


@pytest.fixture
def disable_scheduled_jobs(monkeypatch):
    """A scheduled run could claim a fault and send its alert after the test has looked."""
    monkeypatch.setattr("tiptoe.app.JOBS", [])
