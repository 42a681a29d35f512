import pytest

from app.services.join_codes import generate_join_code, parse_join_code


def test_generated_code_parses_to_itself():
    code = generate_join_code()

    assert parse_join_code(code) == code


@pytest.mark.parametrize("text", ["", "HXNC7", "HXNC7KK", "HARBOR", "HÄNC7K"])
def test_text_with_another_length_or_alphabet_is_not_a_code(text):
    assert parse_join_code(text) is None
