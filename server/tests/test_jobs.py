def test_every_scheduled_task_exists(app):
    celery = app.extensions["celery"]
    celery.loader.import_default_modules()

    assert set(celery.conf.beat_schedule) <= set(celery.tasks)
