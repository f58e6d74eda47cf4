"""Imports what a path holds: a kit file, a directory of kit files or a kit list."""

import hashlib
import os
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from sprueline_catalog.imports.errors import InvalidInputError
from sprueline_catalog.imports.identity import KitIdentity
from sprueline_catalog.imports.kit_archive import KIT_JSON_NAME, KitArchive, open_kit_archive
from sprueline_catalog.imports.kit_document import (
    build_catalog_kit,
    build_name_only_kit,
    list_section_warnings,
)
from sprueline_catalog.imports.kit_list import read_kit_list
from sprueline_catalog.imports.page_images import store_page
from sprueline_catalog.imports.report import ImportReport, ProgressCallback
from sprueline_catalog.imports.writer import CatalogWriter
from sprueline_catalog.repository import NewKit, list_image_uris, optimize_search
from sprueline_catalog.schemas import ManualPage

KIT_LIST_SUFFIXES = {".csv", ".tsv", ".txt"}
KIT_LIST_BATCH_SIZE = 1_000
# A decoded page can take several hundred megabytes, which limits how many are open at once.
IMAGE_THREAD_COUNT = min(os.cpu_count() or 1, 8)


def import_path(writer: CatalogWriter, path: Path, on_progress: ProgressCallback) -> ImportReport:
    report = ImportReport()
    if path.suffix.lower() in KIT_LIST_SUFFIXES and not path.is_dir():
        import_kit_list(writer, path, report, on_progress)
    else:
        import_kit_archives(writer, list_kit_archives(path, report), report, on_progress)
    if report.added_count or report.updated_count:
        optimize_search(writer.connection.engine)
    return report


def import_kit_list(
    writer: CatalogWriter, path: Path, report: ImportReport, on_progress: ProgressCallback
) -> None:
    try:
        entries = list(read_kit_list(path, report).items())
    except InvalidInputError as error:
        report.add_skipped(path.name, str(error))
        return
    for start in range(0, len(entries), KIT_LIST_BATCH_SIZE):
        batch = entries[start : start + KIT_LIST_BATCH_SIZE]
        writer.save_kits({record: build_list_entry(entry) for record, entry in batch}, report)
        on_progress(start + len(batch), len(entries))


def build_list_entry(entry: KitIdentity) -> NewKit:
    digest = hashlib.sha256(entry.model_dump_json().encode()).hexdigest()
    return NewKit(entry, build_name_only_kit(entry), digest)


def list_kit_archives(path: Path, report: ImportReport) -> list[Path]:
    if path.name == KIT_JSON_NAME:
        return [path.parent]
    if not path.is_dir() or (path / KIT_JSON_NAME).exists():
        return [path]
    entries = sorted(entry for entry in path.iterdir() if not entry.name.startswith("."))
    archive_paths = [entry for entry in entries if entry.is_dir() or entry.suffix.lower() == ".zip"]
    if not archive_paths:
        report.add_skipped(str(path), f"directory has no {KIT_JSON_NAME} and no kit files")
    for entry in sorted(set(entries).difference(archive_paths)):
        report.add_warnings(entry.name, ["ignored: neither a zip archive nor a directory"])
    return archive_paths


def import_kit_archives(
    writer: CatalogWriter, paths: list[Path], report: ImportReport, on_progress: ProgressCallback
) -> None:
    records_by_id: dict[str, str] = {}
    for index, path in enumerate(paths):
        record = path.resolve().name
        try:
            with open_kit_archive(path) as archive:
                catalog_id = archive.kit.get_catalog_id()
                if catalog_id in records_by_id:
                    raise InvalidInputError(
                        f"catalogId {catalog_id!r} already used by {records_by_id[catalog_id]}"
                    )
                import_kit_archive(writer, archive, record, report)
                records_by_id[catalog_id] = record
        except (InvalidInputError, OSError) as error:
            report.add_skipped(record, str(error))
        on_progress(index + 1, len(paths))


def import_kit_archive(
    writer: CatalogWriter, archive: KitArchive, record: str, report: ImportReport
) -> None:
    kit = archive.kit
    digest = archive.compute_digest()
    if writer.contains_source(kit.get_catalog_id(), digest):
        report.unchanged_count += 1
        return
    # Images are stored before the kit commits, so no served kit refers to a missing file.
    document = build_catalog_kit(kit, store_pages(writer, archive))
    writer.save_kits({record: NewKit(kit, document, digest)}, report)
    report.add_warnings(record, [*kit.list_warnings(), *list_section_warnings(kit)])


def store_pages(writer: CatalogWriter, archive: KitArchive) -> list[ManualPage]:
    """Store all of the archive's page images, or none if one is invalid."""
    # Pillow releases the interpreter lock while it decodes and encodes, so threads use all cores.
    with ThreadPoolExecutor(IMAGE_THREAD_COUNT) as executor:
        futures = [
            executor.submit(store_page, writer.store, page, path)
            for page, path in zip(archive.kit.pages, archive.image_paths, strict=True)
        ]
    try:
        return [future.result() for future in futures]
    except InvalidInputError:
        stored_pages = [future.result() for future in futures if future.exception() is None]
        writer.delete_unused_images(list_image_uris(stored_pages))
        raise
