import pytest

from dayleaf.friends.codes import normalize_friend_code


@pytest.mark.parametrize(
    "text",
    [
        "K7QM4XTP",
        " k7qm 4xtp\n",
        "K7QM-4XTP",
        "K7QM–4XTP",
        "Ｋ７ＱＭ　４ＸＴＰ",
        "\N{LEFT-TO-RIGHT ISOLATE}K7QM\N{NO-BREAK SPACE}4XTP\N{POP DIRECTIONAL ISOLATE}",
        "https://dayleaf.example/invite/K7QM4XTP",
        "https://dayleaf.example/invite/k7qm4xtp/?lang=he",
        "dayleaf://invite/K7QM4XTP",
        "Learn with me! https://dayleaf.example/invite/K7QM4XTP\nMy code: K7QM 4XTP",
    ],
)
def test_code_is_read_as_people_type_or_paste_it(text):
    assert normalize_friend_code(text) == "K7QM4XTP"


@pytest.mark.parametrize("text", ["", "K7QM4XT", "K7QM4XTPP", "K7QM4XT0", "שלום", "/invite/"])
def test_text_without_a_code_gives_none(text):
    assert normalize_friend_code(text) is None
