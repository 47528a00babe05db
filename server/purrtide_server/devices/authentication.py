from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from purrtide_server.database.engine import SessionDependency
from purrtide_server.devices.models import Device
from purrtide_server.devices.service import add_device
from purrtide_server.devices.tokens import TokenClaims, decode_token
from purrtide_server.errors import ApiError, ErrorCode
from purrtide_server.groups.models import Group
from purrtide_server.groups.service import lock_group
from purrtide_server.settings import SettingsDependency


@dataclass(frozen=True)
class Caller:
    """The authenticated device and its group. Every query is scoped to `group`, which is locked."""

    device: Device
    group: Group


async def load_caller(session: AsyncSession, claims: TokenClaims) -> Caller:
    """Raises a 410 error if `claims` are revoked.

    Revocations keep their rows, so a missing group or device means that the database was restored
    from an older backup. The missing rows are then recreated from `claims`.
    """
    group = await lock_group(session, claims.group_id)
    if group.deleted_at is not None:
        raise ApiError(ErrorCode.CLOUD_COPY_DELETED, "The cloud copy was deleted.")
    device = await session.get(Device, claims.device_id) or await add_device(session, claims)
    if device.unlinked_at is not None:
        raise ApiError(ErrorCode.DEVICE_UNLINKED, "The device was unlinked.")
    return Caller(device, group)


async def authenticate_request(
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
    session: SessionDependency,
    settings: SettingsDependency,
) -> Caller:
    token = bearer.credentials if bearer else ""
    return await load_caller(session, decode_token(token, settings))


CallerDependency = Annotated[Caller, Depends(authenticate_request)]
