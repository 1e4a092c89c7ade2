import secrets

import pytest

from tiptoe.__main__ import load_settings
from tiptoe.app import create_api


@pytest.fixture(autouse=True)
def production_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://tiptoe@127.0.0.1/tiptoe")
    monkeypatch.setenv("SESSION_SECRET", secrets.token_hex(32))
    monkeypatch.setenv("MEDIA_DIRECTORY", "media")
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_SENDER", "hello@example.com")


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "MEDIA_DIRECTORY", "SESSION_SECRET", "SMTP_HOST", "SMTP_SENDER"]
)
def test_start_is_refused_without_required_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings()


@pytest.mark.parametrize(
    "secret", ["tiny", "x" * 64, "please-change-me-before-going-to-production"]
)
def test_start_is_refused_with_weak_secret_without_printing_it(monkeypatch, secret):
    monkeypatch.setenv("SESSION_SECRET", secret)

    with pytest.raises(SystemExit, match="SESSION_SECRET") as refusal:
        load_settings()

    assert secret not in str(refusal.value)


def test_no_proxy_is_trusted_by_default():
    assert load_settings().trusted_proxies == []


def test_trusted_proxies_are_comma_separated(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", "127.0.0.1, 10.0.0.0/8")

    assert list(map(str, load_settings().trusted_proxies)) == ["127.0.0.1/32", "10.0.0.0/8"]


def test_production_api_has_no_development_route():
    assert [path for path in create_api().openapi()["paths"] if path.startswith("/dev")] == []


def test_start_is_refused_with_half_of_the_turn_settings(monkeypatch):
    monkeypatch.setenv("TURN_URLS", "turn:turn.example.com")

    with pytest.raises(SystemExit, match="TURN_SECRET"):
        load_settings()
