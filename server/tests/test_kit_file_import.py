import pytest

from sprueline_catalog import limits, repository
from tests.factories import (
    KIT_URL,
    build_entries,
    build_kit_json,
    build_step,
    get_only_cause,
    list_stored_images,
    write_kit_directory,
    write_zip,
)

EXAMPLE = build_kit_json()


def test_zip_and_directory_hold_the_same_kit(run_import, tmp_path):
    run_import(write_kit_directory(tmp_path / "kit"))
    report = run_import(write_zip(tmp_path / "kit.zip", build_entries()))
    assert report.unchanged_count == 1


def test_zip_of_a_directory_is_imported(run_import, tmp_path):
    entries = {f"my kit/{name}": content for name, content in build_entries().items()}
    assert run_import(write_zip(tmp_path / "kit.zip", entries)).added_count == 1


def test_unchanged_kit_rewrites_no_image(run_import, settings, tmp_path):
    path = write_kit_directory(tmp_path / "kit")
    run_import(path)
    inodes = {image: image.stat().st_ino for image in list_stored_images(settings)}
    run_import(path)
    assert {image: image.stat().st_ino for image in list_stored_images(settings)} == inodes


def test_import_restores_a_missing_image(run_import, settings, tmp_path):
    path = write_kit_directory(tmp_path / "kit")
    run_import(path)
    image_path = list_stored_images(settings)[0]
    image_path.unlink()
    run_import(path)
    assert image_path.exists()


def test_changed_kit_replaces_the_stored_one(run_import, search_names, tmp_path):
    run_import(write_kit_directory(tmp_path / "kit"))
    report = run_import(write_kit_directory(tmp_path / "kit", name="Renamed"))
    assert (report.updated_count, search_names()) == (1, ["Renamed"])


def test_failed_write_keeps_the_stored_kit(run_import, client, tmp_path, monkeypatch):
    run_import(write_kit_directory(tmp_path / "kit"))
    monkeypatch.setattr(repository, "build_document_row", lambda _kit: 1 / 0)
    with pytest.raises(ZeroDivisionError):
        run_import(write_kit_directory(tmp_path / "kit", name="Renamed"))
    assert client.get(KIT_URL).json()["name"] == "Example Robot"


def test_invalid_kit_does_not_stop_a_directory_import(run_import, search_names, tmp_path):
    write_kit_directory(tmp_path / "kits/a", catalogId="a", name="")
    write_kit_directory(tmp_path / "kits/b", catalogId="b", name="Valid")
    report = run_import(tmp_path / "kits")
    assert ([item.record for item in report.skipped], search_names()) == (["a"], ["Valid"])


def test_second_kit_with_the_same_catalog_id_is_skipped(run_import, tmp_path):
    write_kit_directory(tmp_path / "kits/first")
    write_kit_directory(tmp_path / "kits/second", name="Other Robot")
    assert "already used by first" in get_only_cause(run_import(tmp_path / "kits"))


def test_empty_directory_is_reported(run_import, tmp_path):
    assert "no kit files" in get_only_cause(run_import(tmp_path))


def test_section_without_parts_is_left_out_and_reported(run_import, client, tmp_path):
    sections = [*EXAMPLE["sections"], {"id": "s2", "name": "Stand", "order": 2}]
    steps = [build_step(sectionId="s2", partIds=[])]
    report = run_import(write_kit_directory(tmp_path / "kit", sections=sections, steps=steps))
    kit = client.get(KIT_URL).json()
    assert (kit["sections"], kit["steps"]) == (EXAMPLE["sections"], [])
    assert report.warnings[0].message == 'section 2 "Stand" has no parts and was left out'


def test_steps_are_served_in_step_number_order(run_import, client, tmp_path):
    steps = [build_step(id="late", stepNo=2), build_step(id="early")]
    run_import(write_kit_directory(tmp_path / "kit", steps=steps))
    assert [step["id"] for step in client.get(KIT_URL).json()["steps"]] == ["early", "late"]


@pytest.mark.parametrize(
    ("overrides", "expected_cause"),
    [
        ({"formatVersion": 2, "name": None}, "formatVersion 2 is newer"),
        ({"formatVersion": None}, "formatVersion: "),
        ({"catalogId": "Not An Id"}, "catalogId: "),
        ({"name": " "}, "name: "),
        ({"name": "a\0b"}, "name: Text should not contain control characters"),
        ({"runners": [{"id": "r1", "code": "A"}, {"id": "r2", "code": "a "}]}, "runners[1]: code"),
        ({"runners": [{"id": f"r{n}", "code": f"A{n}"} for n in range(61)]}, "at most 60"),
        ({"parts": [{"id": "p1", "runnerId": "r1", "number": 100}]}, "parts[0].number: "),
        ({"runners": [{"id": "r1", "code": "–"}]}, "runners[0].code: "),
        ({"pages": [{"id": "g1", "pageNo": 0, "imageUri": "1.png"}]}, "pages[0].pageNo: "),
        ({"parts": [{"id": "p1", "runnerId": "r9", "number": 1}]}, "runnerId 'r9' does not exist"),
        (
            {"parts": [{"id": f"p{n}", "runnerId": "r1", "number": 1} for n in (1, 2)]},
            "parts[1]: runnerId and number",
        ),
        ({"sections": EXAMPLE["sections"] * 2}, "sections[1]: id 's1' already used"),
        ({"sectionParts": EXAMPLE["sectionParts"] * 2}, "sectionParts[2]: sectionId and partId"),
        ({"sectionParts": EXAMPLE["sectionParts"][:1]}, "part 'p2' is not in section 's1'"),
        ({"steps": [build_step(pageId="g9")]}, "steps[0]: pageId 'g9' does not exist"),
        ({"steps": [build_step(crop={"x": 0.6, "y": 0, "w": 0.5, "h": 1})]}, "beyond the page"),
        ({"pages": [{"id": "g1", "pageNo": 1, "imageUri": "no.png"}]}, "'no.png' is missing"),
        ({"pages": [{"id": "g1", "pageNo": 1, "imageUri": "../a.png"}]}, "outside the kit file"),
    ],
)
def test_invalid_kit_is_refused_with_its_cause(run_import, tmp_path, overrides, expected_cause):
    report = run_import(write_kit_directory(tmp_path / "kit", **overrides))
    assert expected_cause in get_only_cause(report)


@pytest.mark.parametrize(
    ("entries", "expected_cause"),
    [
        ({"readme.txt": b""}, "'kit.json' is missing"),
        ({"kit.json": b"{"}, "Invalid JSON"),
        ({**build_entries(), "../escaped.txt": b""}, "lies outside the kit file"),
        ({**build_entries(), "/absolute.txt": b""}, "lies outside the kit file"),
        ({**build_entries(), "kit.json/nested.txt": b""}, "not a readable zip archive"),
    ],
)
def test_invalid_zip_is_refused_with_its_cause(run_import, tmp_path, entries, expected_cause):
    assert expected_cause in get_only_cause(run_import(write_zip(tmp_path / "kit.zip", entries)))


def test_truncated_zip_is_refused(run_import, tmp_path):
    path = write_zip(tmp_path / "kit.zip", build_entries())
    path.write_bytes(path.read_bytes()[:100])
    assert "not a readable zip archive" in get_only_cause(run_import(path))


def test_zip_above_the_unpacked_limit_is_refused(run_import, tmp_path, monkeypatch):
    monkeypatch.setattr(limits, "KIT_ARCHIVE_BYTE_COUNT", limits.MEGABYTE)
    path = write_zip(tmp_path / "kit.zip", {**build_entries(), "zeros": bytes(limits.MEGABYTE)})
    assert get_only_cause(run_import(path)) == "unpacked kit file exceeds the 1 MB limit"


def test_symbolic_link_out_of_a_kit_directory_is_refused(run_import, tmp_path):
    directory = write_kit_directory(tmp_path / "kit")
    (directory / "pages").rename(tmp_path / "outside")
    (directory / "pages").symlink_to(tmp_path / "outside")
    assert "lies outside the kit file" in get_only_cause(run_import(directory))
