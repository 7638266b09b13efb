import pytest

from dev import __main__ as entry
from dev.environment import LOOPBACK_HOST
from dev.serving import find_free_port


@pytest.mark.parametrize(
    ("variable", "scheme", "service"),
    [("DATABASE_URL", "postgresql", "PostgreSQL"), ("REDIS_URL", "redis", "Redis")],
)
def test_missing_service_is_named_in_one_line(monkeypatch, variable, scheme, service):
    monkeypatch.setattr(entry, variable, f"{scheme}://{LOOPBACK_HOST}:{find_free_port()}")

    with pytest.raises(SystemExit, match=rf"\ACannot connect to {service}\..*{variable}.*\Z"):
        entry.check_services()
