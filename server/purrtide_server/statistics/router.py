from datetime import UTC, datetime

from fastapi import APIRouter, Depends
from sqlalchemy.dialects.postgresql import insert

from purrtide_server.database.engine import SessionDependency
from purrtide_server.rate_limits.dependencies import limit_statistics_reports
from purrtide_server.statistics.models import DailyTotal
from purrtide_server.statistics.schemas import StatisticsReport

router = APIRouter(tags=["statistics"])


@router.post("/statistics", status_code=204, dependencies=[Depends(limit_statistics_reports)])
async def report_statistics(body: StatisticsReport, session: SessionDependency) -> None:
    """Adds event counts to the totals of the current UTC day. It takes no token."""
    day = datetime.now(UTC).date()
    # The rows are in field order in every request, so concurrent reports cannot deadlock.
    rows = [
        {"day": day, "event": event, "total": count}
        for event, count in body.counts.model_dump(by_alias=True).items()
        if count > 0
    ]
    if not rows:
        return
    statement = insert(DailyTotal).values(rows)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[DailyTotal.day, DailyTotal.event],
            set_={"total": DailyTotal.total + statement.excluded.total},
        )
    )
