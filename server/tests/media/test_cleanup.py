from unittest.mock import patch

import pytest
from botocore.exceptions import ReadTimeoutError

from coldre.media.tasks import delete_unreferenced_media
from dev.sample_records import SAMPLE_PDF, build_attachment
from tests.support import advance_time, build_tombstone, get_error


@pytest.fixture
def run_cleanup(app):
    def run(days_later=2):
        with advance_time(days=days_later), app.app_context():
            delete_unreferenced_media()

    return run


def test_file_of_a_deleted_attachment_is_removed(phone, run_cleanup, list_object_keys):
    attachment = build_attachment()
    phone.upload()
    phone.sync(attachments=[attachment, build_tombstone(attachment)])

    run_cleanup()

    assert list_object_keys(phone) == []


def test_file_stays_while_another_attachment_shares_it(phone, run_cleanup):
    deleted_attachment = build_attachment()
    phone.upload()
    phone.sync(attachments=[deleted_attachment, build_attachment()])
    phone.sync(attachments=[build_tombstone(deleted_attachment)])

    run_cleanup()

    assert phone.download().data == SAMPLE_PDF


def test_recent_file_waits_for_its_attachment(phone, run_cleanup):
    phone.upload()

    run_cleanup(days_later=0)

    assert phone.download().data == SAMPLE_PDF


def test_restored_attachment_of_a_removed_file_has_no_remote_key(phone, run_cleanup):
    attachment = build_attachment(remoteKey=phone.upload().json["remoteKey"])
    run_cleanup()

    result = phone.sync(attachments=[attachment], restored=True)

    assert result["attachments"][0]["remoteKey"] is None


def test_only_the_latest_copy_of_a_file_stays(phone, run_cleanup, list_object_keys):
    phone.sync(attachments=[build_attachment()])
    phone.upload()
    phone.upload()

    run_cleanup()

    assert len(list_object_keys(phone)) == 1
    assert phone.download().data == SAMPLE_PDF


def test_object_of_a_failed_upload_is_removed(app, phone, run_cleanup, list_object_keys):
    storage = app.extensions["object_storage"]
    write_object = storage.write_object

    def write_and_time_out(*arguments):
        write_object(*arguments)
        raise ReadTimeoutError(endpoint_url="")

    with patch.object(storage, "write_object", write_and_time_out):
        assert get_error(phone.upload()) == (503, "unavailable")

    run_cleanup()

    assert list_object_keys(phone) == []
