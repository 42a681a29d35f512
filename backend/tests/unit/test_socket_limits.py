import pytest

from app.services.rankings import socket_limits


@pytest.fixture
def counter(monkeypatch):
    monkeypatch.setattr(socket_limits, "MAX_SOCKET_COUNT_PER_ADDRESS", 1)
    return socket_limits.SocketCounter()


def test_address_at_its_limit_does_not_block_another(counter):
    with counter.count_socket("192.0.2.1"):
        assert (counter.has_capacity("192.0.2.1"), counter.has_capacity("192.0.2.2")) == (False, True)


def test_socket_that_fails_is_no_longer_counted(counter):
    with pytest.raises(ConnectionError), counter.count_socket("192.0.2.1"):
        raise ConnectionError

    assert counter.has_capacity("192.0.2.1")
