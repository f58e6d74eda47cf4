"""The public API's records. The app generates its types and validators from them."""

from enum import StrEnum
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from sprueline_catalog import limits

CATALOG_ID_PATTERN = r"^[a-z0-9-]+$"

RecordId = Annotated[str, Field(min_length=1, max_length=limits.ID_LENGTH)]
CatalogId = Annotated[
    str, Field(min_length=1, max_length=limits.CATALOG_ID_LENGTH, pattern=CATALOG_ID_PATTERN)
]
KitName = Annotated[str, Field(min_length=1, max_length=limits.KIT_NAME_LENGTH)]
Scale = Annotated[str, Field(min_length=1, max_length=limits.SCALE_LENGTH)]
PrintedCode = Annotated[str, Field(min_length=1, max_length=limits.PRINTED_CODE_LENGTH)]
Colour = Annotated[str, Field(min_length=1, max_length=limits.COLOUR_LENGTH)]
Ordinal = Annotated[int, Field(ge=1, le=limits.ORDINAL)]
ImagePath = Annotated[str, Field(max_length=200, pattern=r"^/[^/]")]


class Grade(StrEnum):
    HG = "HG"
    RG = "RG"
    MG = "MG"
    PG = "PG"
    SD = "SD"
    OTHER = "Other"


class Record(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        str_strip_whitespace=True,
        coerce_numbers_to_str=True,
    )


class Runner(Record):
    id: RecordId
    code: str = Field(min_length=1, max_length=limits.RUNNER_CODE_LENGTH)
    printed_code: PrintedCode | None
    colour: Colour | None


class Section(Record):
    id: RecordId
    name: str = Field(min_length=1, max_length=limits.SECTION_NAME_LENGTH)
    order: int = Field(ge=0, le=limits.ORDINAL)


class Part(Record):
    id: RecordId
    runner_id: RecordId
    number: int = Field(ge=1, le=limits.PART_NUMBER)
    quantity: int = Field(ge=1, le=limits.PART_QUANTITY)


class SectionPart(Record):
    section_id: RecordId
    part_id: RecordId
    quantity: int = Field(ge=1, le=limits.SECTION_PART_QUANTITY)


class ManualPage(Record):
    """A page image. Both URIs are paths on this server."""

    id: RecordId
    page_no: Ordinal
    image_uri: ImagePath
    thumbnail_uri: ImagePath
    width: int = Field(ge=1)
    height: int = Field(ge=1)


class Crop(Record):
    """A rectangle inside a page, in fractions of its width and height."""

    x: float = Field(ge=0, le=1)
    y: float = Field(ge=0, le=1)
    w: float = Field(gt=0, le=1)
    h: float = Field(gt=0, le=1)


class ManualStep(Record):
    id: RecordId
    step_no: Ordinal
    section_id: RecordId
    page_id: RecordId
    crop: Crop
    part_ids: list[RecordId] = Field(max_length=limits.PART_COUNT)


class KitHeader(Record):
    catalog_id: CatalogId
    name: KitName
    grade: Grade
    scale: Scale | None


class KitSummary(KitHeader):
    section_count: int = Field(ge=0, le=limits.SECTION_COUNT)


class CatalogKit(KitHeader):
    runners: list[Runner] = Field(max_length=limits.RUNNER_COUNT)
    sections: list[Section] = Field(max_length=limits.SECTION_COUNT)
    parts: list[Part] = Field(max_length=limits.PART_COUNT)
    section_parts: list[SectionPart] = Field(max_length=limits.SECTION_PART_COUNT)
    pages: list[ManualPage] = Field(max_length=limits.PAGE_COUNT)
    steps: list[ManualStep] = Field(max_length=limits.STEP_COUNT)


class Health(Record):
    status: str


class ErrorMessage(Record):
    detail: str
