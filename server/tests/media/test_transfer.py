import pytest

from coldre.media.files import MAX_MEDIA_BYTES
from dev.sample_records import SAMPLE_PDF, build_attachment, hash_file
from tests.support import LATER, build_tombstone, get_error

OTHER_PDF = b"%PDF-1.7\nsecond\n"


@pytest.fixture
def one_file_quota(app, monkeypatch):
    monkeypatch.setitem(app.config, "MEDIA_QUOTA_BYTES", len(SAMPLE_PDF))


@pytest.mark.parametrize(
    ("content", "content_type"),
    [
        (SAMPLE_PDF, "application/pdf"),
        (b"\xef\xbb\xbf\r\n%PDF-1.4", "application/pdf"),
        (b"\xff\xd8\xff\xe0 photo", "image/jpeg"),
        (b"\x89PNG\r\n\x1a\n picture", "image/png"),
    ],
)
def test_second_phone_downloads_the_uploaded_file(phone, second_phone, content, content_type):
    remote_key = phone.upload(content).json["remoteKey"]

    response = second_phone.get(f"/media/{remote_key}")

    assert (response.data, response.content_type) == (content, content_type)


def test_download_forbids_caching(phone):
    phone.upload()

    assert phone.download().headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    "server_environ", [{}, {"wsgi.input_terminated": True}], ids=["werkzeug", "gunicorn"]
)
@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413), (2, 413)])
def test_size_limit_is_exact(phone, server_environ, excess_bytes, expected_status):
    phone.environ_base |= server_environ

    response = phone.upload(SAMPLE_PDF.ljust(MAX_MEDIA_BYTES + excess_bytes))

    assert response.status_code == expected_status


def test_body_with_another_hash_is_not_stored(phone, list_object_keys):
    response = phone.put(f"/media/{hash_file(SAMPLE_PDF)}", data=OTHER_PDF)

    assert get_error(response) == (400, "hash_mismatch")
    assert list_object_keys(phone) == []


@pytest.mark.parametrize("content", [b"", b"<html></html>"])
def test_other_file_type_is_refused(phone, content):
    assert get_error(phone.upload(content)) == (415, "unsupported_media_type")


def test_upload_past_the_quota_is_refused(phone, one_file_quota):
    phone.upload()

    assert get_error(phone.upload(OTHER_PDF)) == (409, "quota_exceeded")


def test_repeated_upload_counts_once_towards_the_quota(phone, one_file_quota):
    phone.upload()

    assert phone.upload().status_code == 200


@pytest.mark.parametrize("action", ["upload", "download"])
def test_free_plan_gets_403(sign_in, action):
    assert get_error(getattr(sign_in(), action)()) == (403, "plan_required")


def test_object_missing_from_the_bucket_gives_404(app, phone, list_object_keys):
    phone.upload()
    app.extensions["object_storage"].delete_object(*list_object_keys(phone))

    assert get_error(phone.download()) == (404, "not_found")


def test_upload_gives_every_attachment_of_the_file_its_remote_key(phone, second_phone):
    attachments = [build_attachment(), build_attachment()]
    phone.sync(attachments=attachments)
    cursor = second_phone.sync()["cursor"]

    remote_key = phone.upload().json["remoteKey"]

    assert sorted(second_phone.sync(cursor)["attachments"], key=str) == sorted(
        ({**attachment, "remoteKey": remote_key} for attachment in attachments), key=str
    )


def test_attachment_pushed_after_its_upload_gets_the_remote_key(phone):
    remote_key = phone.upload().json["remoteKey"]

    assert phone.sync(attachments=[build_attachment()])["attachments"][0]["remoteKey"] == remote_key


def test_upload_does_not_win_over_an_earlier_offline_deletion(phone, second_phone):
    attachment = build_attachment()
    phone.sync(attachments=[attachment])
    phone.upload()
    tombstone = build_tombstone(attachment, LATER)

    assert second_phone.sync(attachments=[tombstone])["attachments"] == [tombstone]


@pytest.fixture
def cursor_before_object_loss(app, phone, list_object_keys):
    phone.upload()
    cursor = phone.sync(attachments=[build_attachment()])["cursor"]
    app.extensions["object_storage"].delete_object(*list_object_keys(phone))
    return cursor


def test_download_of_a_missing_object_clears_the_remote_key(phone, cursor_before_object_loss):
    assert get_error(phone.download()) == (404, "not_found")
    assert phone.sync(cursor_before_object_loss)["attachments"][0]["remoteKey"] is None


def test_new_attachment_gets_no_remote_key_for_a_missing_object(phone, cursor_before_object_loss):
    phone.download()

    response = phone.sync(attachments=[build_attachment()])

    assert [attachment["remoteKey"] for attachment in response["attachments"]] == [None, None]


def test_upload_during_a_download_keeps_the_remote_key(app, phone, second_phone, monkeypatch):
    remote_key = phone.upload().json["remoteKey"]
    phone.sync(attachments=[build_attachment()])

    def replace_object(_key):
        with app.app_context():
            second_phone.upload()

    monkeypatch.setattr(app.extensions["object_storage"], "read_object", replace_object)

    assert phone.download().status_code == 404
    assert phone.sync()["attachments"][0]["remoteKey"] == remote_key


def test_other_user_cannot_download_by_hash(phone, other_user):
    phone.upload()

    assert get_error(other_user.download()) == (404, "not_found")


def test_other_user_cannot_claim_a_file_through_an_attachment(phone, other_user):
    attachment = build_attachment(remoteKey=phone.upload().json["remoteKey"])

    assert other_user.sync(attachments=[attachment])["attachments"][0]["remoteKey"] is None
    assert other_user.download().status_code == 404


def test_other_users_upload_of_the_same_file_changes_no_attachment(phone, other_user):
    cursor = phone.sync(attachments=[build_attachment()])["cursor"]

    other_user.upload()

    assert phone.sync(cursor)["attachments"] == []
