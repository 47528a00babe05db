from typing import Annotated

from fastapi import APIRouter, Query

from purrtide_server.database.engine import SessionDependency
from purrtide_server.devices.authentication import CallerDependency
from purrtide_server.live.notifications import notify_group
from purrtide_server.records.cursor import issue_cursor, read_cursor
from purrtide_server.records.pull import read_page
from purrtide_server.records.push import write_records
from purrtide_server.records.schemas import (
    MAX_BATCH_SIZE,
    EncodedCursor,
    PullPage,
    PushRequest,
    PushResult,
)
from purrtide_server.settings import SettingsDependency

router = APIRouter(tags=["records"])


@router.post("/records")
async def push_records(
    body: PushRequest,
    caller: CallerDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> PushResult:
    """Stores each record whose `updatedAt` exceeds that of the server's copy, atomically."""
    group = caller.group
    revision = read_cursor(caller, body.cursor)
    was_up_to_date = revision == group.revision

    result = await write_records(session, group, body.records, settings.max_records_per_group)
    if result.changed:
        await notify_group(session, group.id, "recordsChanged", except_device_id=caller.device.id)

    # A device that was up to date need not download what it just uploaded.
    if was_up_to_date and not result.released_feeling:
        revision = group.revision
    return PushResult(cursor=issue_cursor(caller, revision), has_more=revision < group.revision)


@router.get("/records")
async def pull_records(
    caller: CallerDependency,
    session: SessionDependency,
    cursor: EncodedCursor | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_BATCH_SIZE)] = MAX_BATCH_SIZE,
) -> PullPage:
    """Returns the records changed after `cursor`. A page with a feeling also has its session."""
    records, revision = await read_page(session, caller.group, read_cursor(caller, cursor), limit)
    return PullPage(
        records=records,
        cursor=issue_cursor(caller, revision),
        has_more=revision < caller.group.revision,
    )
