from collections.abc import Callable

from pydantic import Field

from sprueline_catalog.schemas import Record

ProgressCallback = Callable[[int, int], None]
"""Takes the count of processed records and their total."""


class RecordMessage(Record):
    record: str
    message: str


class ImportReport(Record):
    added_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    skipped: list[RecordMessage] = Field(default_factory=list)
    warnings: list[RecordMessage] = Field(default_factory=list)

    def add_skipped(self, record: str, cause: str) -> None:
        self.skipped.append(RecordMessage(record=record, message=cause))

    def add_warnings(self, record: str, messages: list[str]) -> None:
        self.warnings.extend(RecordMessage(record=record, message=text) for text in messages)

    def format_text(self) -> str:
        return "\n".join(
            [
                *(f"Warning: {item.record}: {item.message}" for item in self.warnings),
                *(f"Skipped: {item.record}: {item.message}" for item in self.skipped),
                f"{self.added_count} added, {self.updated_count} updated, "
                f"{self.unchanged_count} unchanged, {len(self.skipped)} skipped",
            ]
        )
