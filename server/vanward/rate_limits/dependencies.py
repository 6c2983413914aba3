from ipaddress import IPv6Address, IPv6Network, ip_address
from typing import Annotated

from fastapi import Depends, Request

# A subscriber controls a whole /64, and could otherwise use a new address for each request.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def get_caller(request: Request) -> str:
    """Return the client's address, as resolved by uvicorn from trusted proxies' headers."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return host


Caller = Annotated[str, Depends(get_caller)]
