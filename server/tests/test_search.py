import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from sprueline_catalog.search.words import build_search_text, split_words

KITS = [
    ("HG QX-41-2 Vanguard", "HG", "1/144", "ヴァンガード"),
    ("HG QX-41-3 Vanguard", "HG", "1/144", ""),
    ("RG QX-93 ν Vanguard", "RG", "1/144", "νヴァンガード"),
    ("MG Korvashi (Ver. Ro)", "MG", "1/100", "コルヴァシ"),
    ("HGSC Korvashi", "HG", "1/144", ""),
    ("HG Doru I", "HG", "1/144", "旧ドル"),
    ("HG Doru II", "HG", "1/144", "量産型ドルⅡ"),
    ("HG Doru Ⅲ", "HG", "1/144", ""),
    ("Mara’s Jäger Mk-II", "SD", "", "マーラ・イェーガー"),
    ("Iron Tide 100% Clear", "PG", "1/60", ""),
]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("qx412", "HG QX-41-2 Vanguard"),
        ("qx 41 3", "HG QX-41-3 Vanguard"),
        ("ＱＸ－４１－３", "HG QX-41-3 Vanguard"),
        ("ver ro", "MG Korvashi (Ver. Ro)"),
        ("verro", "MG Korvashi (Ver. Ro)"),
        ("nu vanguard", "RG QX-93 ν Vanguard"),
        ("νヴァンガード", "RG QX-93 ν Vanguard"),
        ("doru 1", "HG Doru I"),
        ("doru 2", "HG Doru II"),
        ("doru Ⅱ", "HG Doru II"),
        ("doruii", "HG Doru II"),
        ("doru iii", "HG Doru Ⅲ"),
        ("mg korvashi", "MG Korvashi (Ver. Ro)"),
        ("KORVASHI MG", "MG Korvashi (Ver. Ro)"),
        ("master grade korvashi", "MG Korvashi (Ver. Ro)"),
        ("1:100 korvashi", "MG Korvashi (Ver. Ro)"),
        ("korv", "HGSC Korvashi"),
        ("mara's", "Mara’s Jäger Mk-II"),
        ("jager mk2", "Mara’s Jäger Mk-II"),
        ("100%", "Iron Tide 100% Clear"),
        ("コルヴァシ", "MG Korvashi (Ver. Ro)"),
        ("ｺﾙｳﾞｧｼ", "MG Korvashi (Ver. Ro)"),
        ("まーら", "Mara’s Jäger Mk-II"),
        ("マーライェーガー", "Mara’s Jäger Mk-II"),
        ("ドル2", "HG Doru II"),
        ("産型", "HG Doru II"),
        ("korvasshi", "HGSC Korvashi"),
        ("korvsahi mg", "MG Korvashi (Ver. Ro)"),
        ("irno tide", "Iron Tide 100% Clear"),
        ("ヴァンガド", "HG QX-41-2 Vanguard"),
        ("マーラガー", "Mara’s Jäger Mk-II"),
        ("vanguard korvashi", "HGSC Korvashi"),
        ("vanguard korv", "HGSC Korvashi"),
        ("boxed qx412", "HG QX-41-2 Vanguard"),
        ("boxed korvasshi", "HGSC Korvashi"),
        ("doru 2 model kit", "HG Doru II"),
    ],
)
def test_query_finds_its_kit_first(import_rows, search_names, query, expected_name):
    import_rows(*KITS)
    assert search_names(query)[0] == expected_name


@pytest.mark.parametrize(
    "query", ["%%", "__", "v_n%d", "\\", "'; --", "qx415", "unrelated", "xqzv wplk", "xqzv 2"]
)
def test_query_without_a_match_finds_nothing(import_rows, search_names, query):
    import_rows(*KITS)
    assert search_names(query) == []


def test_whole_words_rank_above_prefixes_and_prefixes_above_substrings(import_rows, search_names):
    import_rows(("Tram",), ("Rampart",), ("Heavy Battering Ram",))
    assert search_names("ram") == ["Heavy Battering Ram", "Rampart", "Tram"]


def test_shorter_name_ranks_first_within_a_tier(import_rows, search_names):
    import_rows(("Aegis Heavy Type",), ("Zero Aegis",))
    assert search_names("aegis") == ["Zero Aegis", "Aegis Heavy Type"]


def test_spelling_is_not_corrected_when_a_kit_matches(import_rows, search_names):
    import_rows(("Lancer",), ("Dancer",))
    assert search_names("lancer") == ["Lancer"]


def test_no_word_is_omitted_when_a_kit_has_them_all(import_rows, search_names):
    import_rows(("Aegis Lancer",), ("Aegis",), ("Lancer",))
    assert search_names("aegis lancer") == ["Aegis Lancer"]


def test_rarer_word_ranks_first_when_no_kit_has_both(import_rows, search_names):
    import_rows(("Aegis 1",), ("Aegis 2",), ("Heavy Lancer",))
    assert search_names("aegis lancer") == ["Heavy Lancer", "Aegis 1", "Aegis 2"]


def test_generic_word_is_omitted_before_any_other(import_rows, search_names):
    import_rows(("Aegis 1",), ("Aegis 2",), ("Conversion Kit",))
    assert search_names("aegis kit") == ["Aegis 1", "Aegis 2"]


def test_generic_word_counts_when_a_kit_has_it(import_rows, search_names):
    import_rows(("Aegis",), ("Aegis Conversion Kit",))
    assert search_names("aegis kit") == ["Aegis Conversion Kit"]


def test_length_of_a_repeated_letter_does_not_matter(import_rows, search_names):
    import_rows(("Zoooooom",))
    assert search_names("zooom") == ["Zoooooom"]


def test_blank_query_lists_kits_by_name(import_rows, search_names):
    import_rows(("beta",), ("Gamma",), ("Älpha",))
    assert search_names(" ") == ["Älpha", "beta", "Gamma"]


@pytest.mark.parametrize("query", ["", "korvashi", "korvasshi", "boxed korvashi"])
def test_grade_filters_results(import_rows, search_names, query):
    import_rows(*KITS)
    assert search_names(query, grade="MG") == ["MG Korvashi (Ver. Ro)"]


@pytest.mark.parametrize("query", ["", "ram", "ラム", "rampert", "tram heavy", "ram kit"])
@pytest.mark.parametrize("limit", [1, 2, 5])
def test_pages_join_to_the_whole_result(import_rows, search_names, query, limit):
    names = ["Tram トラム", "Rampart ラムパート", "Heavy Battering Ram ラム"]
    import_rows(*[(f"{name} {'x' * length}",) for name in names for length in (1, 9, 30)])
    pages = [search_names(query, limit=limit, offset=offset) for offset in range(0, 10, limit)]
    assert [name for page in pages for name in page] == search_names(query) != []


def test_longest_allowed_names_can_be_stored_and_found(import_rows, search_names):
    names = [
        "".join(chr(0x4E00 + index * 500 + code) for code in range(500)) for index in range(21)
    ]
    import_rows((names[0], "", "", "|".join(names[1:])))
    assert len(search_names(names[0][:5])) == 1


@hypothesis_settings(
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow]
)
@given(query=st.text(st.characters(codec="utf-8", exclude_characters="\0"), max_size=100))
def test_any_text_is_a_valid_query(client, query):
    assert client.get("/catalog", params={"q": query}).status_code == 200


@given(st.text())
def test_words_contain_no_like_syntax(text):
    assert not set("".join(split_words(text))) & set("%_\\ ")


@given(st.text(max_size=20))
def test_every_word_of_a_name_is_a_whole_word_of_its_search_text(name):
    assert all(f" {word} " in build_search_text([name]) for word in split_words(name))
