from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection


def get_client_network(host: str) -> str:
    """An IPv6 client controls a whole /64 network, so that network counts as one address."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


def get_client_address(connection: HTTPConnection) -> str:
    """Uvicorn takes the address from `X-Forwarded-For` for proxies in `FORWARDED_ALLOW_IPS`."""
    return get_client_network(connection.client.host if connection.client else "")


ClientAddress = Annotated[str, Depends(get_client_address)]
