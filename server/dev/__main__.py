"""Run the server with local stand-ins for SMTP, S3 and the app stores."""

import argparse
import json
import logging
import os
import signal
import sys
from contextlib import ExitStack
from threading import Event, Thread

import psycopg
from redis import Redis, RedisError

from coldre.logs import configure_logging
from dev.environment import DATABASE_URL, REDIS_URL, connect_to_maintenance_database
from dev.sample_clubs import MEMBER_EMAIL, STAFF_EMAIL
from dev.servers import start_development_server, start_temporary_server


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="for tests: use a free port and a database that is dropped on exit, print one JSON "
        "line when ready, and also stop when standard input closes",
    )
    parser.add_argument("--sample-data", action="store_true", help="seed a temporary server")
    return parser.parse_args()


def check_services() -> None:
    try:
        connect_to_maintenance_database(DATABASE_URL).close()
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot connect to PostgreSQL. Start it, or set DATABASE_URL. ({reason})")
    try:
        Redis.from_url(REDIS_URL, socket_connect_timeout=5).ping()
    except RedisError as error:
        sys.exit(f"Cannot connect to Redis. Start it, or set REDIS_URL. ({error})")


def stop_at_end_of_input(stop_event: Event) -> None:
    while os.read(sys.stdin.fileno(), 1024):
        continue
    stop_event.set()


def main() -> None:
    arguments = parse_arguments()
    check_services()
    configure_logging(logging.WARNING)
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    stop_event = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, lambda *_: stop_event.set())

    with ExitStack() as stack:
        if arguments.temporary:
            url = start_temporary_server(stack, has_sample_data=arguments.sample_data)
            Thread(target=stop_at_end_of_input, args=(stop_event,), daemon=True).start()
            print(json.dumps({"url": url}), flush=True)
        else:
            url = start_development_server(stack)
            print(f"API: {url} (sample member: {MEMBER_EMAIL})")
            print(f"Club console: {url}/console (sample staff: {STAFF_EMAIL})", flush=True)
        stop_event.wait()


if __name__ == "__main__":
    main()
