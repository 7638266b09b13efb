import os
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent
STOP_TIMEOUT_SECONDS = 10


def build_module_command(command_line: str) -> list[str]:
    """Build the command that runs a Python module in this virtual environment."""
    return [sys.executable, "-m", *command_line.split()]


WORKER_COMMAND = build_module_command("celery --quiet --app dev.wsgi:celery worker --pool solo")


@contextmanager
def run_process(
    command: Sequence[str], variables: Mapping[str, str]
) -> Iterator[subprocess.Popen[bytes]]:
    process = subprocess.Popen(command, cwd=SERVER_DIRECTORY, env={**os.environ, **variables})
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
