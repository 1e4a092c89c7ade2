from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network

from starlette.requests import Request

_PRIVATE_NETWORKS = [ip_network(cidr) for cidr in ("10.0.0.0/8", "172.16.0.0/12", "192.168.0.0/16")]


def _parse_address(host: str) -> IPv4Address | IPv6Address | None:
    try:
        address = ip_address(host)
    except ValueError:
        return None
    return (address.ipv4_mapped or address) if isinstance(address, IPv6Address) else address


def _get_subnet(address: IPv4Address | IPv6Address, prefix_length: int) -> str:
    return str(ip_network((address.packed, prefix_length), strict=False))


def get_address_key(request: Request) -> str:
    """Identifies the client for rate limits: its IPv4 address or its IPv6 /64."""
    address = _parse_address(request.client.host) if request.client else None
    if address is None:
        return "unknown"
    return _get_subnet(address, 64 if address.version == 6 else 32)


def get_network_id(request: Request) -> str | None:
    """Returns a value that clients on one network share, or None when the network is unknown."""
    host = request.client.host if request.client else ""
    forwarded_for = ",".join(request.headers.getlist("x-forwarded-for"))
    address = _parse_address(host)
    # Behind a proxy missing from TRUSTED_PROXIES, every client has that proxy's address.
    if address is None or (forwarded_for and host not in forwarded_for):
        return None
    if address.is_loopback:
        return "loopback"
    if any(address in network for network in _PRIVATE_NETWORKS):
        return _get_subnet(address, 24)
    return get_address_key(request)
