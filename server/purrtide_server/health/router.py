from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from purrtide_server.database.engine import SessionDependency
from purrtide_server.schemas import ResponseSchema

router = APIRouter(tags=["health"])


class Health(ResponseSchema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: SessionDependency) -> Health:
    """Responds with 200 if the database answers a query, and with 503 otherwise."""
    await session.execute(select(1))
    return Health(status="ok")
