from uuid import UUID, uuid4

from fastapi import APIRouter, Depends

from purrtide_server.database.engine import SessionDependency
from purrtide_server.devices import service
from purrtide_server.devices.authentication import CallerDependency
from purrtide_server.devices.schemas import (
    Credentials,
    DeviceList,
    LinkedDevice,
    RegistrationRequest,
)
from purrtide_server.groups.service import lock_group
from purrtide_server.live.notifications import notify_group
from purrtide_server.rate_limits.dependencies import limit_registrations
from purrtide_server.schemas import to_timestamp
from purrtide_server.settings import SettingsDependency

router = APIRouter(tags=["devices"])


@router.post("/devices", status_code=201, dependencies=[Depends(limit_registrations)])
async def register_device(
    body: RegistrationRequest, session: SessionDependency, settings: SettingsDependency
) -> Credentials:
    """Registers an anonymous install as the first device of a new group."""
    group = await lock_group(session, uuid4())
    return await service.link_device(session, group, body.kind, settings)


@router.get("/devices")
async def list_devices(caller: CallerDependency, session: SessionDependency) -> DeviceList:
    """Lists the group's linked devices, oldest first."""
    devices = [
        LinkedDevice(
            id=device.id,
            kind=device.kind,
            linked_at=to_timestamp(device.linked_at),
            last_synced_at=to_timestamp(device.last_synced_at) if device.last_synced_at else None,
            current=device.id == caller.device.id,
        )
        for device in await service.list_linked_devices(session, caller.group)
    ]
    return DeviceList(devices=devices)


@router.delete("/devices/{device_id}", status_code=204)
async def unlink_device(
    device_id: UUID, caller: CallerDependency, session: SessionDependency
) -> None:
    """Revokes a device of the group. Unlinking the last device deletes the group's records."""
    await service.unlink_device(session, caller.group, device_id)
    await notify_group(session, caller.group.id, "devicesChanged")
