"""The Celery application."""

from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

TASK_MODULES = (
    "coldre.accounts.tasks",
    "coldre.billing.tasks",
    "coldre.clubs.tasks",
    "coldre.mailer",
    "coldre.media.tasks",
)
HOURLY_TASKS = (
    "coldre.accounts.tasks.delete_expired_credentials",
    "coldre.billing.tasks.recheck_purchases",
    "coldre.media.tasks.delete_unreferenced_media",
)


def init_celery(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: object, **kwargs: object) -> Any:  # noqa: ANN401 - any task's result
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask, include=TASK_MODULES)
    celery.config_from_object(app.config["CELERY"])
    celery.conf.beat_schedule = {
        name: {"task": name, "schedule": crontab(minute=0)} for name in HOURLY_TASKS
    }
    celery.set_default()
    app.extensions["celery"] = celery
