from fastapi import APIRouter

from purrtide_server.database.engine import SessionDependency
from purrtide_server.devices.authentication import CallerDependency
from purrtide_server.groups import service
from purrtide_server.live.notifications import notify_group

router = APIRouter(tags=["groups"])


@router.delete("/cloud-copy", status_code=204)
async def delete_cloud_copy(caller: CallerDependency, session: SessionDependency) -> None:
    """Deletes the group's records, devices and link codes, and revokes all of its tokens."""
    await service.delete_group(session, caller.group)
    await notify_group(session, caller.group.id, "devicesChanged")
