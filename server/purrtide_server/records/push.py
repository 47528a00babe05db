from collections.abc import Iterator
from dataclasses import dataclass
from typing import NamedTuple

from sqlalchemy import ARRAY, Text, any_, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from purrtide_server.errors import ApiError, ErrorCode
from purrtide_server.groups.models import Group
from purrtide_server.records.models import CAT_KEY, Record, RecordKind
from purrtide_server.records.schemas import Cat, Feeling, Letter, Pattern, RecordSet, Session

SyncedRecord = Cat | Pattern | Session | Feeling | Letter


class RecordKey(NamedTuple):
    kind: str
    key: str


@dataclass(frozen=True)
class WriteResult:
    changed: bool
    released_feeling: bool
    """Whether a pushed session released a withheld feeling, which the pushing device lacks."""


def iterate_records(records: RecordSet) -> Iterator[tuple[RecordKey, SyncedRecord]]:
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


def select_newer_records(
    records: RecordSet, stored_versions: dict[RecordKey, int]
) -> dict[RecordKey, SyncedRecord]:
    """Applies last-write-wins. On a tie, the stored record or the first duplicate stays."""
    versions = dict(stored_versions)
    newer_records = {}
    for record_key, record in iterate_records(records):
        if record.updated_at > versions.get(record_key, -1):
            versions[record_key] = record.updated_at
            newer_records[record_key] = record
    return newer_records


async def read_versions(
    session: AsyncSession, group: Group, records: RecordSet
) -> dict[RecordKey, int]:
    """Returns `updated_at` of each stored record that shares a key with one of `records`."""
    keys = list({record_key.key for record_key, _ in iterate_records(records)})
    rows = await session.execute(
        select(Record.kind, Record.key, Record.updated_at).where(
            Record.group_id == group.id, Record.key == any_(literal(keys, ARRAY(Text)))
        )
    )
    return {RecordKey(kind, key): updated_at for kind, key, updated_at in rows}


async def upsert_records(
    session: AsyncSession,
    group: Group,
    records: dict[RecordKey, SyncedRecord],
    revisions: dict[str, int],
) -> None:
    statement = insert(Record)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[Record.group_id, Record.key, Record.kind],
            set_={
                "revision": statement.excluded.revision,
                "updated_at": statement.excluded.updated_at,
                "document": statement.excluded.document,
            },
        ),
        [
            {
                "group_id": group.id,
                "key": key,
                "kind": kind,
                "revision": revisions[key],
                "updated_at": record.updated_at,
                "document": record.model_dump(by_alias=True),
            }
            for (kind, key), record in records.items()
        ],
    )


async def update_revisions(
    session: AsyncSession, group: Group, record_keys: list[RecordKey], revisions: dict[str, int]
) -> None:
    await session.execute(
        update(Record),
        [
            {"group_id": group.id, "key": key, "kind": kind, "revision": revisions[key]}
            for kind, key in record_keys
        ],
    )


async def write_records(
    session: AsyncSession, group: Group, records: RecordSet, max_record_count: int
) -> WriteResult:
    stored_versions = await read_versions(session, group, records)
    newer_records = select_newer_records(records, stored_versions)
    if not newer_records:
        return WriteResult(changed=False, released_feeling=False)

    added_keys = newer_records.keys() - stored_versions.keys()
    if added_keys and group.record_count + len(added_keys) > max_record_count:
        raise ApiError(
            ErrorCode.RECORD_LIMIT_REACHED, f"A group holds at most {max_record_count} records."
        )

    changed_keys = dict.fromkeys(key for _, key in newer_records)
    revisions = {key: revision for revision, key in enumerate(changed_keys, group.revision + 1)}
    await upsert_records(session, group, newer_records, revisions)

    # The unchanged half of a session and feeling pair moves to the revision of the changed half.
    paired_keys = [
        record_key
        for record_key in stored_versions
        if record_key.key in revisions and record_key not in newer_records
    ]
    if paired_keys:
        await update_revisions(session, group, paired_keys, revisions)

    group.revision += len(revisions)
    group.record_count += len(added_keys)
    released_feeling = any(
        RecordKey(RecordKind.SESSION, key) in added_keys for _, key in paired_keys
    )
    return WriteResult(changed=True, released_feeling=released_feeling)
