import pytest

from evenside.text import normalize_code


@pytest.mark.parametrize("typed_code", ["ac-34", "AC٣٤", "AC۳۴", "ａｃー３４。", "ас 34", "«AC34»"])
def test_normalizes_a_code_from_any_keyboard(typed_code):
    assert normalize_code(typed_code) == "AC34"
