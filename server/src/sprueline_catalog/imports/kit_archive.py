"""Reads a kit file: a zip archive or a directory."""

import hashlib
import zipfile
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path, PureWindowsPath
from tempfile import TemporaryDirectory

from sprueline_catalog import limits
from sprueline_catalog.imports.errors import InvalidInputError
from sprueline_catalog.imports.files import check_byte_count, read_text_file
from sprueline_catalog.imports.kit_json import KitJson, parse_kit_json
from sprueline_catalog.imports.kit_rules import check_kit_rules

KIT_JSON_NAME = "kit.json"
# zipfile raises RuntimeError for an encrypted entry or an unsupported compression method.
ZIP_ERRORS = (zipfile.BadZipFile, zlib.error, EOFError, OSError, RuntimeError, ValueError)


@dataclass(frozen=True)
class KitArchive:
    kit: KitJson
    image_paths: list[Path]
    """The image of each of `kit.pages`, in the same order."""

    def compute_digest(self) -> str:
        digest = hashlib.sha256(self.kit.model_dump_json().encode())
        for path in self.image_paths:
            digest.update(hashlib.sha256(path.read_bytes()).digest())
        return digest.hexdigest()


@contextmanager
def open_kit_archive(path: Path) -> Iterator[KitArchive]:
    if path.is_dir():
        yield read_kit_directory(path)
        return
    with TemporaryDirectory() as temporary_directory:
        yield read_kit_directory(extract_zip(path, Path(temporary_directory)))


def extract_zip(path: Path, output_directory: Path) -> Path:
    """Extract the archive at `path` and return the directory that holds its kit.json."""
    try:
        with zipfile.ZipFile(path) as archive:
            check_zip_entries(archive.infolist())
            archive.extractall(output_directory)
    except ZIP_ERRORS as error:
        raise InvalidInputError(f"not a readable zip archive: {error}") from error
    # File managers that compress a directory put its name in front of every entry.
    nested_paths = list(output_directory.glob(f"*/{KIT_JSON_NAME}"))
    if len(nested_paths) == 1 and not (output_directory / KIT_JSON_NAME).exists():
        return nested_paths[0].parent
    return output_directory


def check_zip_entries(entries: list[zipfile.ZipInfo]) -> None:
    if len(entries) > limits.KIT_ARCHIVE_ENTRY_COUNT:
        raise InvalidInputError(f"archive has more than {limits.KIT_ARCHIVE_ENTRY_COUNT} entries")
    byte_count = sum(entry.file_size for entry in entries)
    check_byte_count("unpacked kit file", byte_count, limits.KIT_ARCHIVE_BYTE_COUNT)
    for entry in entries:
        # Windows path rules recognise both separators, and drive letters too.
        entry_path = PureWindowsPath(entry.filename)
        if entry_path.anchor or ".." in entry_path.parts:
            raise InvalidInputError(f"entry {entry.filename!r} lies outside the kit file")


def read_kit_directory(directory: Path) -> KitArchive:
    kit_json_path = resolve_entry(directory, KIT_JSON_NAME)
    kit = parse_kit_json(read_text_file(kit_json_path, limits.KIT_JSON_BYTE_COUNT))
    check_kit_rules(kit)
    image_paths = [resolve_entry(directory, page.image_uri) for page in kit.pages]
    byte_counts = {path: path.stat().st_size for path in image_paths}
    for page, path in zip(kit.pages, image_paths, strict=True):
        check_byte_count(f"image {page.image_uri!r}", byte_counts[path], limits.IMAGE_BYTE_COUNT)
    check_byte_count("unpacked kit file", sum(byte_counts.values()), limits.KIT_ARCHIVE_BYTE_COUNT)
    return KitArchive(kit, image_paths)


def resolve_entry(directory: Path, relative_path: str) -> Path:
    path = (directory / relative_path).resolve()
    if not path.is_relative_to(directory.resolve()):
        raise InvalidInputError(f"{relative_path!r} lies outside the kit file")
    if not path.is_file():
        raise InvalidInputError(f"{relative_path!r} is missing from the kit file")
    return path
