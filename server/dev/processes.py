"""Starts and ends the child processes of tests, benchmarks and the simulation."""

import os
import socket
import subprocess
import sys
from collections.abc import Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self

import psutil

from dev.settings import SERVER_DIRECTORY

STOP_TIMEOUT_SECONDS = 90


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def build_module_command(arguments: str) -> list[str]:
    return [sys.executable, "-m", *arguments.split()]


@dataclass
class ChildProcess:
    """A restartable command that appends its output to `log_path`."""

    command: Sequence[str | Path]
    log_path: Path
    variables: Mapping[str, str] = field(default_factory=dict)
    working_directory: Path = SERVER_DIRECTORY
    user: str | None = None

    def start(self) -> None:
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                self.command,
                cwd=self.working_directory,
                env={**os.environ, **self.variables},
                user=self.user,
                stdout=log_file,
                stderr=log_file,
            )

    def is_running(self) -> bool:
        return self.process.poll() is None

    def terminate(self) -> int:
        """Send SIGTERM, and return the exit status."""
        self.process.terminate()
        return self.process.wait(STOP_TIMEOUT_SECONDS)

    def kill(self) -> None:
        """Send SIGKILL to the process and its descendants."""
        if not self.is_running():
            return
        parent = psutil.Process(self.process.pid)
        # A suspended parent cannot fork a child that the list would miss.
        parent.suspend()
        for process in [*parent.children(recursive=True), parent]:
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self.process.wait()

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.kill()
