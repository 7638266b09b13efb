from concurrent.futures import ThreadPoolExecutor
from threading import Event

from sqlalchemy import text

from coldre.extensions import db
from coldre.sync import service
from dev.sample_records import build_firearm
from tests.support import wait_until


def is_waiting_for_lock(app):
    query = """
        SELECT 1 FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'
    """
    with app.app_context():
        return db.session.scalar(text(query))


def test_reader_misses_no_row_when_the_first_writer_is_slow_to_commit(
    app, sign_in_premium, monkeypatch
):
    slow_writer, fast_writer, reader = (sign_in_premium() for _ in range(3))
    cursor = reader.sync()["cursor"]
    has_written, may_commit = Event(), Event()
    apply_changes = service.apply_changes

    def apply_and_pause_once(*arguments):
        bodies = apply_changes(*arguments)
        if not has_written.is_set():
            has_written.set()
            may_commit.wait(10)
        return bodies

    monkeypatch.setattr(service, "apply_changes", apply_and_pause_once)
    with ThreadPoolExecutor() as executor:
        executor.submit(slow_writer.sync, firearms=[build_firearm(serial="SLOW")])
        has_written.wait(10)
        fast_push = executor.submit(fast_writer.sync, firearms=[build_firearm(serial="FAST")])
        wait_until(lambda: fast_push.done() or is_waiting_for_lock(app))
        first_page = reader.sync(cursor)
        may_commit.set()

    pulled = first_page["firearms"] + reader.sync(first_page["cursor"])["firearms"]
    assert sorted(firearm["serial"] for firearm in pulled) == ["FAST", "SLOW"]


def test_concurrent_devices_each_receive_every_record(sign_in_premium):
    devices = [sign_in_premium() for _ in range(4)]

    def push_repeatedly(device):
        cursor, record_ids = None, set()
        for _ in range(10):
            page = device.sync(cursor, firearms=[build_firearm()])
            cursor = page["cursor"]
            record_ids |= {firearm["id"] for firearm in page["firearms"]}
        return cursor, record_ids

    with ThreadPoolExecutor(4) as executor:
        results = list(executor.map(push_repeatedly, devices))

    for device, (cursor, record_ids) in zip(devices, results, strict=True):
        assert len(record_ids | {item["id"] for item in device.sync(cursor)["firearms"]}) == 40
