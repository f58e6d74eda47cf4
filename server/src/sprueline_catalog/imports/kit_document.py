"""Builds the documents that the API serves."""

from sprueline_catalog.imports.identity import KitIdentity
from sprueline_catalog.imports.kit_json import KitJson, SourceRunner
from sprueline_catalog.imports.runner_codes import assign_short_codes
from sprueline_catalog.schemas import CatalogKit, ManualPage, ManualStep, Runner


def build_catalog_kit(kit: KitJson, pages: list[ManualPage]) -> CatalogKit:
    used_section_ids = {link.section_id for link in kit.section_parts}
    sections = [section for section in kit.sections if section.id in used_section_ids]
    steps: list[ManualStep] = [
        step.model_copy(update={"part_ids": list(dict.fromkeys(step.part_ids))})
        for step in kit.steps
        if step.section_id in used_section_ids
    ]
    return CatalogKit(
        catalog_id=kit.get_catalog_id(),
        name=kit.display_name,
        grade=kit.grade,
        scale=kit.scale,
        runners=build_runners(kit.runners),
        sections=sorted(sections, key=lambda section: section.order),
        parts=list(kit.parts),
        section_parts=kit.section_parts,
        pages=sorted(pages, key=lambda page: page.page_no),
        steps=sorted(steps, key=lambda step: step.step_no),
    )


def build_name_only_kit(entry: KitIdentity) -> CatalogKit:
    return CatalogKit(
        catalog_id=entry.derived_id,
        name=entry.display_name,
        grade=entry.grade,
        scale=entry.scale,
        runners=[],
        sections=[],
        parts=[],
        section_parts=[],
        pages=[],
        steps=[],
    )


def build_runners(runners: list[SourceRunner]) -> list[Runner]:
    short_codes = assign_short_codes([runner.code for runner in runners])
    return [
        Runner(
            id=runner.id,
            code=code,
            printed_code=runner.printed_code or (runner.code if runner.code != code else None),
            colour=runner.colour,
        )
        for runner, code in zip(runners, short_codes, strict=True)
    ]


def list_section_warnings(kit: KitJson) -> list[str]:
    used_section_ids = {link.section_id for link in kit.section_parts}
    return [
        f'section {section.order} "{section.name}" has no parts and was left out'
        for section in kit.sections
        if section.id not in used_section_ids
    ]
