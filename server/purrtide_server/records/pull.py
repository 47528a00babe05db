from collections import defaultdict
from typing import Any

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from purrtide_server.groups.models import Group
from purrtide_server.records.models import CAT_KEY, Record, RecordKind
from purrtide_server.records.schemas import Cat, RecordSet


async def find_cat(session: AsyncSession, group: Group) -> Cat | None:
    record = await session.get(Record, (group.id, CAT_KEY, RecordKind.CAT))
    return Cat.model_validate(record.document) if record else None


async def read_page(
    session: AsyncSession, group: Group, after_revision: int, limit: int
) -> tuple[RecordSet, int]:
    """Returns the records changed after `after_revision`, and the revision that they reach."""
    query = (
        select(Record.kind, Record.revision, Record.document)
        .where(Record.group_id == group.id, Record.revision > after_revision)
        .order_by(Record.revision)
        .fetch(limit, with_ties=True)  # Never splits a session from its feeling.
    )
    rows = (await session.execute(query)).all()

    documents: dict[str, list[dict[str, Any]]] = defaultdict(list)
    for kind, _revision, document in rows:
        documents[kind].append(document)
    session_ids = {document["id"] for document in documents[RecordKind.SESSION]}
    records = {
        "cat": next(iter(documents[RecordKind.CAT]), None),
        "patterns": documents[RecordKind.PATTERN],
        "sessions": documents[RecordKind.SESSION],
        # A feeling pushed before its session is withheld. It gets a new revision with the session.
        "feelings": [
            document
            for document in documents[RecordKind.FEELING]
            if document["sessionId"] in session_ids
        ],
        "letters": documents[RecordKind.LETTER],
    }
    last_revision = rows[-1].revision if len(rows) >= limit else group.revision
    return RecordSet.model_validate(records), last_revision
