import os
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path

from sqlalchemy import Connection

from sprueline_catalog import repository
from sprueline_catalog.image_store import ImageStore
from sprueline_catalog.imports.errors import InvalidInputError
from sprueline_catalog.imports.kit_archive import KIT_JSON_NAME, open_kit_archive
from sprueline_catalog.imports.kit_document import build_catalog_kit, list_section_warnings
from sprueline_catalog.imports.page_images import store_page
from sprueline_catalog.imports.report import ImportReport


def import_path(connection: Connection, store: ImageStore, path: Path) -> ImportReport:
    report = ImportReport()
    is_collection = path.is_dir() and not (path / KIT_JSON_NAME).exists()
    for source in sorted(path.iterdir()) if is_collection else [path]:
        if is_collection and not (source.is_dir() or source.suffix == ".zip"):
            continue
        try:
            with connection.begin():
                import_kit_archive(connection, store, source, report)
        except InvalidInputError as error:
            report.add_skipped(source.name, str(error))
    return report


def import_kit_archive(
    connection: Connection, store: ImageStore, path: Path, report: ImportReport
) -> None:
    with open_kit_archive(path) as archive:
        kit = archive.kit
        digest = archive.compute_digest()
        stored_kits = repository.find_stored_kits(connection, [kit.catalog_id or kit.derived_id])
        if any(
            stored.source_digest == digest
            and all(store.get_path(uri).exists() for uri in stored.image_uris)
            for stored in stored_kits
        ):
            report.unchanged_count += 1
            return
        with ThreadPoolExecutor(os.cpu_count()) as executor:
            pages = list(executor.map(partial(store_page, store), kit.pages, archive.image_paths))
    document = build_catalog_kit(kit, pages)
    repository.delete_kits(connection, [document.catalog_id])
    repository.insert_kits(connection, [repository.NewKit(kit, document, digest)])
    report.added_count += 1
    report.add_warnings(path.name, [*kit.list_warnings(), *list_section_warnings(kit)])
