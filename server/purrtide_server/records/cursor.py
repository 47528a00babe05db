"""The sync cursor, and the detection of a database that was restored from a backup.

Each push and pull writes the group's revision to both the response's cursor and the device's row,
as a high-water mark. A restore rolls back the row but not the cursor, and requests from other
devices never change that row, so the mismatch persists until this device restarts its sync.
"""

from datetime import UTC, datetime

from purrtide_server.devices.authentication import Caller
from purrtide_server.errors import ApiError, ErrorCode


def read_cursor(caller: Caller, cursor: str | None) -> int:
    """Returns the revision up to which `caller` has all records."""
    if cursor is None:
        return 0
    revision, high_water_mark = map(int, cursor.split("."))
    if max(revision, high_water_mark) > caller.device.high_water_mark:
        raise ApiError(
            ErrorCode.CURSOR_AHEAD,
            "The cursor is ahead of the server. Discard it and push all records again.",
        )
    return revision


def issue_cursor(caller: Caller, revision: int) -> str:
    """Records a sync on the device's row and returns the cursor for `revision`."""
    caller.device.high_water_mark = caller.group.revision
    caller.device.last_synced_at = datetime.now(UTC)
    return f"{revision}.{caller.device.high_water_mark}"
