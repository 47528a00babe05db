from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

from purrtide_server.database.engine import EngineDependency
from purrtide_server.hashing import compute_keyed_hash
from purrtide_server.rate_limits.service import count_attempt
from purrtide_server.settings import SettingsDependency

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def get_client_network(request: Request) -> str:
    """Returns the client's IPv4 address, or its IPv6 /64, all of which one subscriber controls."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


ClientNetwork = Annotated[str, Depends(get_client_network)]


async def limit_registrations(
    network: ClientNetwork, engine: EngineDependency, settings: SettingsDependency
) -> None:
    key_hash = compute_keyed_hash("registration", network, settings)
    await count_attempt(engine, key_hash, settings.registrations_per_hour)


async def limit_link_attempts(
    network: ClientNetwork, engine: EngineDependency, settings: SettingsDependency
) -> None:
    key_hash = compute_keyed_hash("link_attempt", network, settings)
    await count_attempt(engine, key_hash, settings.link_attempts_per_hour)


async def limit_statistics_reports(
    network: ClientNetwork, engine: EngineDependency, settings: SettingsDependency
) -> None:
    key_hash = compute_keyed_hash("statistics_report", network, settings)
    await count_attempt(engine, key_hash, settings.statistics_reports_per_hour)
