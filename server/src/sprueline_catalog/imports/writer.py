"""Decides what a new kit replaces, and keeps the image store consistent with the database."""

from collections import defaultdict
from collections.abc import Collection, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass, replace

from sqlalchemy import Connection

from sprueline_catalog import repository
from sprueline_catalog.database import create_write_engine
from sprueline_catalog.image_store import ImageStore
from sprueline_catalog.imports.report import ImportReport
from sprueline_catalog.repository import NewKit, StoredKit
from sprueline_catalog.settings import CatalogSettings

KEPT_KIT_WARNING = "kept the stored kit, whose part list or manual this record lacks"


@dataclass(frozen=True)
class CatalogWriter:
    """Each method is one transaction, so a kit is stored whole or not at all."""

    connection: Connection
    store: ImageStore

    def contains_source(self, catalog_id: str, source_digest: str) -> bool:
        with self.connection.begin():
            stored_kits = repository.find_stored_kits(self.connection, [catalog_id])
        return any(self.is_current(stored, source_digest) for stored in stored_kits)

    def is_current(self, stored: StoredKit, source_digest: str) -> bool:
        return stored.source_digest == source_digest and all(
            self.store.get_path(uri).exists() for uri in stored.image_uris
        )

    def save_kits(self, kits_by_record: Mapping[str, NewKit], report: ImportReport) -> None:
        new_kits: list[NewKit] = []
        replaced_kits: list[StoredKit] = []
        with self.connection.begin():
            repository.lock_catalog(self.connection)
            stored_kits_by_id = self.index_stored_kits(kits_by_record.values())
            for record, kit in kits_by_record.items():
                matches = [stored for key in list_ids(kit) for stored in stored_kits_by_id[key]]
                if any(self.is_current(stored, kit.source_digest) for stored in matches):
                    report.unchanged_count += 1
                elif any(would_lose_content(stored, kit) for stored in matches):
                    report.unchanged_count += 1
                    report.add_warnings(record, [KEPT_KIT_WARNING])
                else:
                    replaced = [stored for stored in matches if is_replaced_by(stored, kit)]
                    replaced_kits.extend(replaced)
                    new_kits.append(inherit_alternative_names(kit, replaced))
                    if replaced:
                        report.updated_count += 1
                    else:
                        report.added_count += 1
            repository.delete_kits(self.connection, [kit.catalog_id for kit in replaced_kits])
            repository.insert_kits(self.connection, new_kits)
        # A new kit's images are unused too when the stored kit was kept.
        new_pages = [page for kit in kits_by_record.values() for page in kit.document.pages]
        old_uris = [uri for kit in replaced_kits for uri in kit.image_uris]
        self.delete_unused_images([*old_uris, *repository.list_image_uris(new_pages)])

    def index_stored_kits(self, new_kits: Collection[NewKit]) -> dict[str, list[StoredKit]]:
        ids = [key for kit in new_kits for key in list_ids(kit)]
        stored_kits_by_id = defaultdict(list)
        for stored in repository.find_stored_kits(self.connection, ids):
            for key in {stored.catalog_id, stored.derived_id}:
                stored_kits_by_id[key].append(stored)
        return stored_kits_by_id

    def remove_kit(self, catalog_id: str) -> bool:
        """Return whether the kit existed."""
        with self.connection.begin():
            repository.lock_catalog(self.connection)
            stored_kits = repository.find_stored_kits(self.connection, [catalog_id])
            removed_kits = [stored for stored in stored_kits if stored.catalog_id == catalog_id]
            repository.delete_kits(self.connection, [catalog_id])
        self.delete_unused_images([uri for kit in removed_kits for uri in kit.image_uris])
        return bool(removed_kits)

    def delete_unused_images(self, image_uris: Collection[str]) -> None:
        if not image_uris:
            return
        with self.connection.begin():
            unused_uris = repository.find_unused_images(self.connection, image_uris)
        for uri in unused_uris:
            self.store.get_path(uri).unlink(missing_ok=True)


@contextmanager
def open_writer(settings: CatalogSettings) -> Iterator[CatalogWriter]:
    with create_write_engine(settings).connect() as connection:
        yield CatalogWriter(connection, ImageStore(settings.image_directory))


def list_ids(kit: NewKit) -> set[str]:
    return {kit.document.catalog_id, kit.identity.derived_id}


def would_lose_content(stored: StoredKit, kit: NewKit) -> bool:
    if kit.document.sections:
        return False
    return stored.section_count > 0 or (bool(stored.image_uris) and not kit.document.pages)


def is_replaced_by(stored: StoredKit, kit: NewKit) -> bool:
    """A kit replaces the one with its catalogId, and a name-only entry for the same kit."""
    return stored.catalog_id == kit.document.catalog_id or (
        stored.is_name_only and stored.catalog_id == kit.identity.derived_id
    )


def inherit_alternative_names(kit: NewKit, replaced_kits: list[StoredKit]) -> NewKit:
    """The app exports no alternative names, and adding its part list must not lose them."""
    if kit.identity.alternative_names or not replaced_kits:
        return kit
    names = list(dict.fromkeys(name for old in replaced_kits for name in old.alternative_names))
    return replace(kit, identity=kit.identity.model_copy(update={"alternative_names": names}))
