from sqlalchemy import select

from coldre.extensions import Base, db
from coldre.media.tasks import delete_unreferenced_media
from dev.sample_records import SAMPLE_PDF, build_attachment, build_firearm


def fill_account(device):
    device.sync(firearms=[build_firearm()], attachments=[build_attachment()])
    device.upload()


def delete_account(app, device):
    assert device.delete("/me").status_code == 204
    with app.app_context():
        delete_unreferenced_media()


def test_deletion_leaves_no_row(app, phone):
    fill_account(phone)

    delete_account(app, phone)

    with app.app_context():
        tables = Base.metadata.sorted_tables
        assert [table.name for table in tables if db.session.execute(select(table)).first()] == []


def test_deletion_removes_the_media(app, phone, list_object_keys):
    fill_account(phone)

    delete_account(app, phone)

    assert list_object_keys(phone) == []


def test_deletion_signs_out_every_device(app, phone, second_phone):
    delete_account(app, phone)

    assert second_phone.get("/me").status_code == 401


def test_deletion_leaves_another_users_records_and_identical_file(app, phone, other_user):
    fill_account(phone)
    fill_account(other_user)

    delete_account(app, phone)

    assert len(other_user.sync()["firearms"]) == 1
    assert other_user.download().data == SAMPLE_PDF
