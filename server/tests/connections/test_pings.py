from tiptoe.realtime.gateway import PING_INTERVAL_SEC


async def test_ping_interval_varies_below_its_maximum(server):
    intervals = {server.context.gateway.server.eio.ping_interval for _ in range(20)}

    assert len(intervals) > 1
    assert max(intervals) <= PING_INTERVAL_SEC


async def test_client_is_told_the_maximum_ping_interval(hub):
    assert hub.socket.client.eio.ping_interval == PING_INTERVAL_SEC
