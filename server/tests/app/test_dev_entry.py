import socket

import pytest

from dev.__main__ import StartupError, run_server


@pytest.fixture
def bound_socket():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket


async def test_unreachable_database_is_explained_in_one_line(bound_socket):
    port = bound_socket.getsockname()[1]

    with pytest.raises(StartupError, match=r"\ACannot use the PostgreSQL.*DATABASE_URL.*\Z"):
        await run_server(f"postgresql://postgres@127.0.0.1:{port}/tiptoe")


async def test_busy_port_is_explained_in_one_line(database_url, bound_socket, monkeypatch):
    bound_socket.listen()
    monkeypatch.setenv("HOST", "127.0.0.1")
    monkeypatch.setenv("PORT", str(bound_socket.getsockname()[1]))

    with pytest.raises(StartupError, match=r"\ACannot listen.*PORT.*\Z"):
        await run_server(database_url)
