from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def get_remote_address(request: Request) -> str:
    """Return the address that rate limits count. Uvicorn has already applied a trusted proxy's X-Forwarded-For."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host

    # One subscriber controls a whole IPv6 prefix.
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


RemoteAddress = Annotated[str, Depends(get_remote_address)]
