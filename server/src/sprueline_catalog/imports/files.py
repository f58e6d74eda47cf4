from pathlib import Path

from sprueline_catalog.imports.errors import InvalidInputError
from sprueline_catalog.limits import MEGABYTE


def check_byte_count(subject: str, byte_count: int, maximum_byte_count: int) -> None:
    if byte_count > maximum_byte_count:
        raise InvalidInputError(f"{subject} exceeds the {maximum_byte_count // MEGABYTE} MB limit")


def read_text_file(path: Path, maximum_byte_count: int) -> str:
    check_byte_count(path.name, path.stat().st_size, maximum_byte_count)
    try:
        return path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise InvalidInputError(
            f"invalid UTF-8 at byte {error.start}; save the file with UTF-8 encoding"
        ) from error
