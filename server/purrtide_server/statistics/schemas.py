from typing import Annotated

from pydantic import Field

from purrtide_server.schemas import RequestSchema

Count = Annotated[int, Field(ge=0, le=1000)]


class EventCounts(RequestSchema):
    onboarding_completed: Count = 0
    call_answered: Count = 0
    call_snoozed: Count = 0
    three_breaths_completed: Count = 0
    quick_session_completed: Count = 0
    wind_down_completed: Count = 0
    letter_opened: Count = 0
    paywall_opened: Count = 0
    purchase_completed: Count = 0


class StatisticsReport(RequestSchema):
    counts: EventCounts
