import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sprueline_catalog.imports.identity import KitIdentity, parse_grade, parse_scale
from sprueline_catalog.imports.runner_codes import assign_short_codes, normalize_code


@pytest.mark.parametrize(
    ("spelling", "expected_grade"),
    [
        ("High Grade", "HG"),
        ("hg", "HG"),
        ("HGUC", "HG"),
        ("1/144 HG", "HG"),
        ("ＲＧ", "RG"),
        ("master-grade", "MG"),
        ("Perfect Grade Unleashed", "PG"),
        ("Super Deformed", "SD"),
        ("Entry Grade", "Other"),
        ("", "Other"),
        (None, "Other"),
    ],
)
def test_grade_spellings(spelling, expected_grade):
    assert parse_grade(spelling) == expected_grade


@pytest.mark.parametrize(
    ("spelling", "expected_scale"),
    [
        ("1:144", "1/144"),
        (" 1 / 60 ", "1/60"),
        ("Non", None),
        ("NONE", None),
        ("N/A", None),
        ("-", None),
        ("Non-scale (SD)", None),
        ("", None),
    ],
)
def test_scale_spellings(spelling, expected_scale):
    assert parse_scale(spelling) == expected_scale


def test_grade_is_not_guessed_from_scale():
    assert KitIdentity(name="Robot", scale="1/144").grade == "Other"


@pytest.mark.parametrize(
    ("codes", "expected_codes"),
    [
        (["A", "SB-9A", "PC-002"], ["A", "SB9A", "PC"]),
        (["PC-001", "PC-002"], ["PC1", "PC2"]),
        (["PC1", "PC-001", "PC-002"], ["PC1", "PC2", "PC3"]),
        (["PC", "PC-002"], ["PC", "PC1"]),
        (["FRAME-1", "FRAME-2"], ["FRA1", "FRA2"]),
    ],
)
def test_runner_codes_are_shortened(codes, expected_codes):
    assert assign_short_codes(codes) == expected_codes


@pytest.mark.parametrize("spelling", ["pc-002", "ＰＣ－００２", "PC–002"])
def test_runner_code_spellings(spelling):
    assert normalize_code(spelling) == "PC-002"


@given(st.lists(st.from_regex(r"[AB1][AB1 -]{0,6}", fullmatch=True), unique=True, max_size=60))
def test_short_codes_are_unique_and_fit(codes):
    short_codes = assign_short_codes(codes)
    assert len(set(short_codes)) == len(codes)
    assert all(1 <= len(code) <= 4 for code in short_codes)


@given(st.text(st.characters(categories=["L", "N", "P", "S"]), min_size=1, max_size=200))
def test_derived_id_is_a_valid_catalog_id(name):
    assert re.fullmatch(r"[a-z0-9-]{1,100}", KitIdentity(name=name).derived_id)
