"""The Celery application."""

from typing import Any

from celery import Celery, Task
from flask import Flask

TASK_MODULES = ("coldre.mailer",)


def init_celery(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: object, **kwargs: object) -> Any:  # noqa: ANN401 - any task's result
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask, include=TASK_MODULES)
    celery.config_from_object(app.config["CELERY"])
    celery.set_default()
    app.extensions["celery"] = celery
