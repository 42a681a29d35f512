import logging

import pytest

from app.core.log_format import RedactingFormatter


@pytest.fixture
def logged_text():
    email = "ada@example.com"
    with pytest.raises(ValueError, match=email) as failure:
        int(email)
    record = logging.makeLogRecord({"msg": "Request failed", "exc_info": (failure.type, failure.value, failure.tb)})
    return RedactingFormatter().format(record)


def test_traceback_omits_the_exception_message(logged_text):
    assert "ada@example.com" not in logged_text


def test_traceback_keeps_the_source_line_and_the_exception_type(logged_text):
    assert logged_text.splitlines()[-1] == "ValueError"
    assert "int(email)" in logged_text
