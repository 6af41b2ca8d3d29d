"""A PostgreSQL server that a test may stop, with its own data directory and port."""

import os
import shutil
import socket
import subprocess
from pathlib import Path

# PostgreSQL refuses to run as root.
SYSTEM_USER = "nobody" if os.geteuid() == 0 else None


class TemporaryPostgres:
    def __init__(self, data_directory):
        self._data_directory = data_directory
        bin_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        self._pg_ctl_path = Path(bin_directory, "pg_ctl")
        with socket.create_server(("127.0.0.1", 0)) as listener:
            self._port = listener.getsockname()[1]
        self.url = f"postgresql://yelpaze@127.0.0.1:{self._port}/postgres"

    def initialize_cluster(self):
        if SYSTEM_USER:
            shutil.chown(self._data_directory, SYSTEM_USER)
        options = "--username=yelpaze --auth=trust --encoding=UTF8 --no-locale --no-sync"
        self._run_pg_ctl("initdb", "--options", options)

    def start_server(self):
        options = f"-h 127.0.0.1 -p {self._port} -c unix_socket_directories= -c fsync=off"
        self._run_pg_ctl("start", "--log", "server.log", "--options", options)

    def crash_server(self):
        """Stop without a checkpoint, so that the next start has to replay the write-ahead log."""
        self._run_pg_ctl("stop", "--mode", "immediate")

    def _run_pg_ctl(self, *arguments):
        subprocess.run(
            [self._pg_ctl_path, "--pgdata", self._data_directory, "--silent", *arguments],
            cwd=self._data_directory,
            user=SYSTEM_USER,
            check=True,
        )
