"""Reads and writes stored kits. Callers own the transaction."""

import gzip
import hashlib
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Connection, Engine, delete, func, or_, select, text
from sqlalchemy.dialects.postgresql import insert

from sprueline_catalog.imports.identity import GRADE_SPELLINGS, KitIdentity
from sprueline_catalog.schemas import CatalogKit, ManualPage
from sprueline_catalog.search.spelling import is_correctable
from sprueline_catalog.search.words import build_search_text, build_sort_name, split_words
from sprueline_catalog.tables import kit_documents, kits, search_words

WRITE_LOCK_KEY = 1


@dataclass(frozen=True)
class NewKit:
    identity: KitIdentity
    document: CatalogKit
    source_digest: str


@dataclass(frozen=True)
class StoredKit:
    catalog_id: str
    derived_id: str
    section_count: int
    source_digest: str
    alternative_names: list[str]
    image_uris: list[str]

    @property
    def is_name_only(self) -> bool:
        return self.section_count == 0 and not self.image_uris


def lock_catalog(connection: Connection) -> None:
    """Make other writers wait until this transaction ends. Readers are not blocked."""
    connection.execute(select(func.pg_advisory_xact_lock(WRITE_LOCK_KEY)))


def find_stored_kits(connection: Connection, ids: Collection[str]) -> list[StoredKit]:
    """Return the kits whose catalog_id or derived_id is in `ids`."""
    rows = connection.execute(
        select(
            kits.c.catalog_id,
            kits.c.derived_id,
            kits.c.section_count,
            kit_documents.c.source_digest,
            kit_documents.c.alternative_names,
            kit_documents.c.image_uris,
        )
        .join_from(kits, kit_documents)
        .where(or_(kits.c.catalog_id.in_(ids), kits.c.derived_id.in_(ids)))
    )
    return [StoredKit(**row) for row in rows.mappings()]


def insert_kits(connection: Connection, new_kits: Sequence[NewKit]) -> None:
    if not new_kits:
        return
    connection.execute(insert(kits), [build_kit_row(kit) for kit in new_kits])
    connection.execute(insert(kit_documents), [build_document_row(kit) for kit in new_kits])
    names = [name for kit in new_kits for name in list_names(kit.identity)]
    words = set(filter(is_correctable, split_words(" ".join(names))))
    if words:
        statement = insert(search_words).on_conflict_do_nothing()
        connection.execute(statement, [{"word": word} for word in words])


def delete_kits(connection: Connection, catalog_ids: Collection[str]) -> None:
    connection.execute(delete(kits).where(kits.c.catalog_id.in_(catalog_ids)))


def find_unused_images(connection: Connection, image_uris: Collection[str]) -> set[str]:
    used_uris = connection.scalars(
        select(func.unnest(kit_documents.c.image_uris)).where(
            kit_documents.c.image_uris.overlap(list(image_uris))
        )
    )
    return set(image_uris).difference(used_uris)


def optimize_search(engine: Engine) -> None:
    """Refresh the indexes and statistics that search depends on, without waiting for autovacuum."""
    with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        connection.execute(text("VACUUM ANALYZE kits, search_words"))


def list_names(identity: KitIdentity) -> list[str]:
    return [identity.name, *identity.alternative_names]


def list_image_uris(pages: Sequence[ManualPage]) -> list[str]:
    return [uri for page in pages for uri in (page.image_uri, page.thumbnail_uri)]


def build_kit_row(kit: NewKit) -> dict[str, Any]:
    identity = kit.identity
    labels = [*GRADE_SPELLINGS.get(identity.grade, ()), identity.scale or ""]
    return {
        "catalog_id": kit.document.catalog_id,
        "derived_id": identity.derived_id,
        "name": kit.document.name,
        "grade": identity.grade.value,
        "scale": identity.scale,
        "section_count": len(kit.document.sections),
        "name_length": len(identity.name),
        "sort_name": build_sort_name(kit.document.name),
        "search_text": build_search_text([*labels, *list_names(identity)]),
    }


def build_document_row(kit: NewKit) -> dict[str, Any]:
    content = kit.document.model_dump_json().encode()
    return {
        "catalog_id": kit.document.catalog_id,
        "compressed_json": gzip.compress(content, mtime=0),
        "json_digest": hashlib.sha256(content).hexdigest(),
        "source_digest": kit.source_digest,
        "alternative_names": kit.identity.alternative_names,
        "image_uris": list_image_uris(kit.document.pages),
    }
