import pytest


@pytest.mark.parametrize(("path", "title"), [("/terms", "Terms"), ("/privacy", "Privacy")])
async def test_legal_page_is_served(server, path, title):
    assert f"<h1>{title}</h1>" in (await server.anonymous.get(path)).text
