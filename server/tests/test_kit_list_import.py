import pytest

from sprueline_catalog import limits
from sprueline_catalog.imports.kit_list import read_kit_list
from sprueline_catalog.imports.report import ImportReport
from tests.factories import CATALOG_ID, KIT_URL, get_only_cause, write_kit_directory

EXAMPLE_ROW = ("Example Robot", "High Grade", "1:144", "サンプルロボ")


@pytest.fixture
def import_bytes(run_import, tmp_path):
    def write_and_import(content):
        (tmp_path / "kits.csv").write_bytes(content)
        return run_import(tmp_path / "kits.csv")

    return write_and_import


@pytest.mark.parametrize(
    "text",
    [
        "name,grade,scale\nAegis,HG,1/144\n",
        "name;grade;scale\r\nAegis;HG;1/144\r\n",
        "name\tgrade\tscale\nAegis\tHG\t1/144",
        '\ufeff"Scale","Kit Name","GRADE","Price"\n"1:144","Aegis","hg","9"\n',
        "My kits\nName\n\nname,grade,scale\n\n,,\n Aegis , HG , 1/144 ,\n",
        "name,grade,scale\nname,grade,scale\nAegis,HG,1/144\n",
    ],
)
def test_saved_forms_of_a_list_read_alike(tmp_path, text):
    (tmp_path / "kits.csv").write_bytes(text.encode())
    (entry,) = read_kit_list(tmp_path / "kits.csv", ImportReport()).values()
    assert (entry.name, entry.grade, entry.scale) == ("Aegis", "HG", "1/144")


def test_entry_is_served_without_sections(import_rows, client):
    import_rows(EXAMPLE_ROW)
    (summary,) = client.get("/catalog").json()
    assert client.get(f"/catalog/{summary['catalogId']}").json()["sections"] == []


def test_second_import_changes_nothing(import_rows):
    import_rows(EXAMPLE_ROW)
    assert import_rows(EXAMPLE_ROW) == ImportReport(unchanged_count=1)


def test_new_alternative_name_updates_the_entry(import_rows, search_names):
    import_rows(EXAMPLE_ROW)
    import_rows((*EXAMPLE_ROW[:3], "サンプルロボ|Prototype"))
    assert search_names("prototype") == ["Example Robot"]


def test_list_longer_than_one_batch_is_imported_whole(import_rows):
    assert import_rows(*[(f"Robot {index}",) for index in range(1_001)]).added_count == 1_001


def test_long_name_is_shortened_and_reported(import_rows, search_names):
    report = import_rows(("x" * 90 + " finale",))
    assert search_names("finale") == ["x" * 79 + "…"]
    assert "shortened to 80" in report.warnings[0].message


def test_names_that_differ_after_80_characters_stay_separate(import_rows):
    assert import_rows(("x" * 90 + " red",), ("x" * 90 + " blue",)).added_count == 2


def test_name_with_curly_quotes_is_the_same_kit(import_rows):
    import_rows(("Mara's Robot",))
    assert import_rows(("Mara’s Robot",)).updated_count == 1


def test_scale_that_became_a_date_is_reported(import_rows):
    assert "not a ratio" in import_rows(("Robot", "PG", "Jan-60")).warnings[0].message


def test_long_scale_is_reduced_to_its_first_ratio(import_rows, client):
    import_rows(("Set", "HG", "1/144 (robot), 1/1200 (ship)"))
    assert client.get("/catalog").json()[0]["scale"] == "1/144"


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        (("", "HG"), "name is empty"),
        (("---",), "no letter or digit"),
        (("a\0b",), "control characters"),
        (("x" * 501,), "at most 500"),
        (("EXAMPLE robot", "HG", "1/144"), "same name, grade and scale as line 2"),
        (("Robot", " Red", "HG", "1/144", "ロボ"), "5 cells for 4 columns"),
    ],
)
def test_invalid_row_is_skipped_with_its_line_and_cause(import_rows, row, expected_cause):
    report = import_rows(EXAMPLE_ROW, row)
    assert (report.added_count, report.skipped[0].record) == (1, "kits.csv line 3")
    assert expected_cause in get_only_cause(report)


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"", 'no header with a "name" column'),
        (b"runner,number\nA,1\n", 'no header with a "name" column'),
        (b"name,grade\n", "no rows below the header"),
        (b"name,title\nA,B\n", "more than one name column"),
        (b'name\nValid\n"Unclosed\nNext\n', "line 3: unexpected end of data"),
        ("name\nJäger\n".encode("cp1252"), "save the file with UTF-8 encoding"),
    ],
)
def test_unreadable_list_imports_nothing(import_bytes, search_names, content, expected_cause):
    assert expected_cause in get_only_cause(import_bytes(content))
    assert search_names() == []


def test_list_above_the_size_limit_is_refused(import_bytes):
    assert "50 MB limit" in get_only_cause(import_bytes(bytes(limits.CSV_BYTE_COUNT + 1)))


@pytest.mark.parametrize("catalog_id", [None, CATALOG_ID])
def test_entry_never_overwrites_a_part_list(run_import, import_rows, client, tmp_path, catalog_id):
    run_import(write_kit_directory(tmp_path / "kit", catalogId=catalog_id))
    import_rows(EXAMPLE_ROW)
    assert [kit["sectionCount"] for kit in client.get("/catalog").json()] == [1]


def test_name_only_kit_file_never_overwrites_a_part_list(run_import, client, tmp_path):
    run_import(write_kit_directory(tmp_path / "kit"))
    run_import(write_kit_directory(tmp_path / "kit", sections=[], sectionParts=[], steps=[]))
    assert len(client.get(KIT_URL).json()["sections"]) == 1


@pytest.mark.parametrize("catalog_id", [None, CATALOG_ID])
def test_kit_file_replaces_its_entry_and_keeps_the_alternative_names(
    run_import, import_rows, client, tmp_path, catalog_id
):
    import_rows(EXAMPLE_ROW)
    run_import(write_kit_directory(tmp_path / "kit", catalogId=catalog_id))
    assert [kit["sectionCount"] for kit in client.get("/catalog?q=サンプル").json()] == [1]
