"""Reads a kit list: a CSV file of names, grades and scales."""

import csv
import re
from collections.abc import Iterator
from dataclasses import dataclass
from io import StringIO
from itertools import islice
from pathlib import Path

from pydantic import ValidationError

from sprueline_catalog import limits
from sprueline_catalog.imports.errors import InvalidInputError, describe_validation_error
from sprueline_catalog.imports.files import read_text_file
from sprueline_catalog.imports.identity import SCALE_RATIO, KitIdentity, parse_scale
from sprueline_catalog.imports.report import ImportReport
from sprueline_catalog.search.words import join_words

DELIMITERS = ",;\t|"
HEADER_SEARCH_LINE_COUNT = 20
FIELDS_BY_HEADING = {
    "name": "name",
    "kit": "name",
    "kitname": "name",
    "title": "name",
    "grade": "grade",
    "scale": "scale",
    "alternativename": "alternative_names",
    "alternativenames": "alternative_names",
    "japanesename": "alternative_names",
}
NAME_SEPARATOR = re.compile(r"[|;\n]")


@dataclass(frozen=True)
class Header:
    delimiter: str
    line_number: int
    fields: list[str | None]
    """The field that each column holds, or None for a column that is ignored."""

    @property
    def known_column_count(self) -> int:
        return sum(field is not None for field in self.fields)


def read_kit_list(path: Path, report: ImportReport) -> dict[str, KitIdentity]:
    """Return the valid, distinct entries by record name, and add the others to `report`."""
    text = read_text_file(path, limits.CSV_BYTE_COUNT)
    header = find_header(text)
    if "grade" not in header.fields:
        report.add_warnings(path.name, ["no grade column, so every grade is Other"])
    entries: dict[str, KitIdentity] = {}
    line_numbers_by_id: dict[str, int] = {}
    for line_number, cells in read_rows(text, header):
        record = f"{path.name} line {line_number}"
        try:
            entry, warnings = parse_row(cells, header)
        except InvalidInputError as error:
            report.add_skipped(record, str(error))
            continue
        first_line_number = line_numbers_by_id.setdefault(entry.derived_id, line_number)
        if first_line_number == line_number:
            entries[record] = entry
            report.add_warnings(record, warnings)
        else:
            report.add_skipped(record, f"same name, grade and scale as line {first_line_number}")
    if not entries and not report.skipped:
        raise InvalidInputError("no rows below the header")
    return entries


def find_header(text: str) -> Header:
    """Choose the line and delimiter that give a name column and the most known headings."""
    candidates = [
        Header(delimiter, line_number, parse_headings(line, delimiter))
        for line_number, line in enumerate(islice(StringIO(text), HEADER_SEARCH_LINE_COUNT), 1)
        for delimiter in DELIMITERS
    ]
    headers = [header for header in candidates if "name" in header.fields]
    if not headers:
        raise InvalidInputError(
            f'no header with a "name" column in the first {HEADER_SEARCH_LINE_COUNT} lines'
        )
    header = max(headers, key=lambda candidate: candidate.known_column_count)
    for field in ("name", "grade", "scale"):
        if header.fields.count(field) > 1:
            raise InvalidInputError(f"line {header.line_number}: more than one {field} column")
    return header


def parse_headings(line: str, delimiter: str) -> list[str | None]:
    headings = next(csv.reader([line[: csv.field_size_limit()]], delimiter=delimiter))
    return [FIELDS_BY_HEADING.get(join_words(heading)) for heading in headings]


def read_rows(text: str, header: Header) -> Iterator[tuple[int, list[str]]]:
    """Yield the line number and cells of each row, except empty rows and repeated headers."""
    lines = islice(StringIO(text), header.line_number - 1, None)
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    line_number = header.line_number
    headings = None
    try:
        for raw_cells in reader:
            cells = [cell.strip() for cell in raw_cells]
            headings = headings or cells
            if any(cells) and cells != headings:
                yield line_number, cells
            line_number = header.line_number + reader.line_num
    except csv.Error as error:
        raise InvalidInputError(f"line {line_number}: {error}; check its quotes") from error


def parse_row(cells: list[str], header: Header) -> tuple[KitIdentity, list[str]]:
    """Return the row's entry and warnings about the values that had to change."""
    if any(cells[len(header.fields) :]):
        raise InvalidInputError(
            f"{len(cells)} cells for {len(header.fields)} columns; "
            f"quote any value that contains {header.delimiter!r}"
        )
    columns = list(zip(header.fields, cells, strict=False))
    values = dict(columns)
    if not values.get("name"):
        raise InvalidInputError("name is empty")
    if not any(character.isalnum() for character in values["name"]):
        raise InvalidInputError(f"name {values['name']!r} has no letter or digit")
    alternative_names = [
        name
        for field, cell in columns
        if field == "alternative_names"
        for name in NAME_SEPARATOR.split(cell)
        if name.strip()
    ]
    scale, warnings = shorten_scale(values.get("scale", ""))
    try:
        entry = KitIdentity.model_validate(
            {
                "name": values["name"],
                "grade": values.get("grade"),
                "scale": scale,
                "alternativeNames": alternative_names,
            }
        )
    except ValidationError as error:
        raise InvalidInputError(describe_validation_error(error)) from error
    if entry.scale and not SCALE_RATIO.fullmatch(entry.scale):
        # Spreadsheets turn 1/60 into a date, such as Jan-60.
        warnings.append(f'scale "{entry.scale}" is not a ratio such as 1/144')
    return entry, [*entry.list_warnings(), *warnings]


def shorten_scale(scale: str) -> tuple[str, list[str]]:
    """Reduce a long scale, such as a set's "1/144 (robot), 1/1200 (ship)", to its first ratio."""
    if len(scale) <= limits.SCALE_LENGTH or parse_scale(scale) is None:
        return scale, []
    ratio = SCALE_RATIO.search(scale)
    short_scale = ratio[0] if ratio else ""
    return short_scale, [f'scale "{scale}" read as {short_scale or "no scale"}']
