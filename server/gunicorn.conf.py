"""gunicorn's settings. docs/deployment.md has the commands for the API and for Socket.IO."""

from coldre.logs import create_formatter

worker_class = "gthread"
threads = 8
# Longer than a load balancer's usual 60 s, so that it never reuses a connection as it closes.
keepalive = 75
# An invalid environment then stops gunicorn itself, with its message, before any worker starts.
preload_app = True
control_socket_disable = True

# gunicorn's own log lines can quote a request's path, so they get the application's formatter.
logconfig_dict = {
    "formatters": {"json": {"()": create_formatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {
        "gunicorn.access": {"level": "WARNING", "propagate": True},
        "gunicorn.error": {"level": "WARNING", "propagate": True},
    },
}
