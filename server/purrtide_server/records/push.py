from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any, NamedTuple

from sqlalchemy import ARRAY, Text, any_, column, func, literal, select
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.ext.asyncio import AsyncSession

from purrtide_server.errors import ApiError, ErrorCode
from purrtide_server.groups.models import Group
from purrtide_server.records.models import CAT_KEY, Record, RecordKind
from purrtide_server.records.schemas import Cat, Feeling, Letter, Pattern, RecordSet, Session


class RecordKey(NamedTuple):
    kind: str
    key: str


class Version(NamedTuple):
    updated_at: int
    document: dict[str, Any]


Versions = dict[RecordKey, Version]


@dataclass(frozen=True)
class WriteResult:
    changed: bool
    released_feeling: bool
    """Whether a pushed session released a withheld feeling, which the pushing device may lack."""


def iterate_records(
    records: RecordSet,
) -> Iterator[tuple[RecordKey, Cat | Pattern | Session | Feeling | Letter]]:
    if records.cat is not None:
        yield RecordKey(RecordKind.CAT, CAT_KEY), records.cat
    for pattern in records.patterns:
        yield RecordKey(RecordKind.PATTERN, pattern.id), pattern
    for session in records.sessions:
        yield RecordKey(RecordKind.SESSION, session.id), session
    for feeling in records.feelings:
        yield RecordKey(RecordKind.FEELING, feeling.session_id), feeling
    for letter in records.letters:
        yield RecordKey(RecordKind.LETTER, letter.week_start), letter


def select_newer_versions(records: RecordSet, stored_versions: Versions) -> Versions:
    """Applies last-write-wins. On a tie, the stored record or the first duplicate stays."""
    newer_versions: Versions = {}
    for record_key, record in iterate_records(records):
        latest = newer_versions.get(record_key) or stored_versions.get(record_key)
        if latest is None or record.updated_at > latest.updated_at:
            document = record.model_dump(by_alias=True)
            newer_versions[record_key] = Version(record.updated_at, document)
    return newer_versions


async def read_versions(session: AsyncSession, group: Group, records: RecordSet) -> Versions:
    """Returns each stored record, of any kind, that shares a key with one of `records`."""
    keys = list({record_key.key for record_key, _ in iterate_records(records)})
    rows = await session.execute(
        select(Record.kind, Record.key, Record.updated_at, Record.document).where(
            Record.group_id == group.id, Record.key == any_(literal(keys, ARRAY(Text)))
        )
    )
    return {RecordKey(row.kind, row.key): Version(row.updated_at, row.document) for row in rows}


async def upsert_versions(
    session: AsyncSession, group: Group, versions: Versions, revisions: dict[str, int]
) -> None:
    """Sends the batch as one JSON parameter, several times faster than a statement per row."""
    rows = [
        {"kind": kind, "key": key, "revision": revisions[key], **version._asdict()}
        for (kind, key), version in versions.items()
    ]
    columns = [Record.kind, Record.key, Record.revision, Record.updated_at, Record.document]
    batch = (
        func.jsonb_to_recordset(literal(rows, JSONB))
        .table_valued(*(column(attribute.key, attribute.type) for attribute in columns))
        .render_derived(with_types=True)
    )
    statement = insert(Record).from_select(
        [Record.group_id, *columns], select(literal(group.id), batch)
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[Record.group_id, Record.key, Record.kind],
            set_={
                "revision": statement.excluded.revision,
                "updated_at": statement.excluded.updated_at,
                "document": statement.excluded.document,
            },
        )
    )


async def write_records(
    session: AsyncSession, group: Group, records: RecordSet, max_record_count: int
) -> WriteResult:
    stored_versions = await read_versions(session, group, records)
    newer_versions = select_newer_versions(records, stored_versions)
    if not newer_versions:
        return WriteResult(changed=False, released_feeling=False)

    added_keys = newer_versions.keys() - stored_versions.keys()
    if added_keys and group.record_count + len(added_keys) > max_record_count:
        raise ApiError(
            ErrorCode.RECORD_LIMIT_REACHED, f"A group holds at most {max_record_count} records."
        )

    changed_keys = dict.fromkeys(key for _, key in newer_versions)
    revisions = {key: revision for revision, key in enumerate(changed_keys, group.revision + 1)}
    # The unchanged half of a session and feeling pair moves to the revision of the changed half.
    paired_versions = {
        record_key: version
        for record_key, version in stored_versions.items()
        if record_key.key in revisions and record_key not in newer_versions
    }
    await upsert_versions(session, group, newer_versions | paired_versions, revisions)
    group.revision += len(revisions)
    group.record_count += len(added_keys)

    released_feeling = any(
        RecordKey(RecordKind.SESSION, key) in added_keys for _, key in paired_versions
    )
    return WriteResult(changed=True, released_feeling=released_feeling)
