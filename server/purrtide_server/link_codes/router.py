from fastapi import APIRouter, Depends

from purrtide_server.database.engine import SessionDependency
from purrtide_server.devices.authentication import CallerDependency
from purrtide_server.devices.service import link_device
from purrtide_server.link_codes import service
from purrtide_server.link_codes.schemas import IssuedLinkCode, Redemption, RedemptionRequest
from purrtide_server.live.notifications import notify_group
from purrtide_server.rate_limits.dependencies import limit_link_attempts
from purrtide_server.records.pull import find_cat
from purrtide_server.settings import SettingsDependency

router = APIRouter(tags=["link codes"])


@router.post("/link-codes", status_code=201)
async def create_link_code(
    caller: CallerDependency, session: SessionDependency, settings: SettingsDependency
) -> IssuedLinkCode:
    """Issues a single-use code for the caller's group. It replaces the caller's previous code."""
    return await service.issue_code(session, caller.device, settings)


@router.post("/link-codes/redeem", status_code=201, dependencies=[Depends(limit_link_attempts)])
async def redeem_link_code(
    body: RedemptionRequest, session: SessionDependency, settings: SettingsDependency
) -> Redemption:
    """Registers a new device in the code's group. It takes no token."""
    group = await service.consume_code(session, body.code, settings)
    credentials = await link_device(session, group, body.kind, settings)
    await notify_group(session, group.id, "devicesChanged")
    return Redemption(
        device_id=credentials.device_id,
        token=credentials.token,
        cat=await find_cat(session, group),
    )
