"""The fields of kit.json, as docs/kit-file.md defines them."""

from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field, ValidationError

from sprueline_catalog import limits
from sprueline_catalog.imports.errors import InvalidInputError, describe_validation_error
from sprueline_catalog.imports.identity import KitIdentity
from sprueline_catalog.imports.runner_codes import normalize_code
from sprueline_catalog.schemas import (
    CatalogId,
    Colour,
    ManualStep,
    Ordinal,
    Part,
    PrintedCode,
    Record,
    RecordId,
    Section,
    SectionPart,
)

FORMAT_VERSION = 1


def replace_blank_with_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def parse_runner_code(text: str) -> str:
    code = normalize_code(text)
    # Normalization can lengthen a code: "ß" becomes "SS".
    if not code.strip(" -") or len(code) > limits.PRINTED_CODE_LENGTH:
        raise ValueError(
            f"Code should have 1 to {limits.PRINTED_CODE_LENGTH} characters, not only hyphens"
        )
    return code


BlankAsNone = BeforeValidator(replace_blank_with_none)


class VersionedJson(Record):
    format_version: int = Field(ge=1)


class SourceRunner(Record):
    id: RecordId
    code: Annotated[PrintedCode, AfterValidator(parse_runner_code)]
    printed_code: Annotated[PrintedCode | None, BlankAsNone] = None
    colour: Annotated[Colour | None, BlankAsNone] = None


class SourcePart(Part):
    quantity: int = Field(1, ge=1, le=limits.PART_QUANTITY)


class SourcePage(Record):
    id: RecordId
    page_no: Ordinal
    image_uri: str = Field(min_length=1, max_length=1_000, pattern=r"^[^\x00]*$")


class SourceStep(ManualStep):
    part_ids: list[RecordId] = Field([], max_length=limits.PART_COUNT)


class KitJson(KitIdentity):
    catalog_id: Annotated[CatalogId | None, BlankAsNone] = None
    runners: list[SourceRunner] = Field([], max_length=limits.RUNNER_COUNT)
    sections: list[Section] = Field([], max_length=limits.SECTION_COUNT)
    parts: list[SourcePart] = Field([], max_length=limits.PART_COUNT)
    section_parts: list[SectionPart] = Field([], max_length=limits.SECTION_PART_COUNT)
    pages: list[SourcePage] = Field([], max_length=limits.PAGE_COUNT)
    steps: list[SourceStep] = Field([], max_length=limits.STEP_COUNT)

    def get_catalog_id(self) -> str:
        return self.catalog_id or self.derived_id


def parse_kit_json(text: str) -> KitJson:
    try:
        # The version comes first: a newer file's other fields may have changed meaning.
        version = VersionedJson.model_validate_json(text).format_version
        if version > FORMAT_VERSION:
            raise InvalidInputError(
                f"formatVersion {version} is newer than the supported version {FORMAT_VERSION}"
            )
        return KitJson.model_validate_json(text)
    except ValidationError as error:
        raise InvalidInputError(f"kit.json: {describe_validation_error(error)}") from error
