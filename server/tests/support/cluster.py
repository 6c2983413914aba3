"""A PostgreSQL cluster that a test starts on loopback, and may stop."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from benchmarks.ports import find_free_port

# PostgreSQL refuses to run as root.
CLUSTER_USER = "nobody" if os.geteuid() == 0 else None
# Debian keeps the server's programs out of PATH.
PROGRAM_DIRECTORIES = sorted(Path("/usr/lib/postgresql").glob("*/bin"), reverse=True)
PROGRAM_PATH = os.pathsep.join([*map(str, PROGRAM_DIRECTORIES), os.environ["PATH"]])


class Cluster:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()

    def get_url(self, database_name):
        return f"postgresql://postgres@127.0.0.1:{self.port}/{database_name}"

    def run_program(self, name, *arguments):
        program = shutil.which(name, path=PROGRAM_PATH)
        assert program, f"PostgreSQL's {name} is not in {PROGRAM_PATH}"
        subprocess.run([program, *arguments], cwd=self.directory, user=CLUSTER_USER, check=True)

    def start(self):
        # Without fsync, recovery does not wait for the disk. Only a power failure would lose data.
        settings = ["listen_addresses=127.0.0.1", "unix_socket_directories=''", "fsync=off"]
        options = " -c ".join([f"-p {self.port}", *settings])
        self.run_program("pg_ctl", "start", "-D", "data", "-l", "log", "-o", options)

    def stop_immediately(self):
        """Stop as in a crash: the next start recovers from the write-ahead log."""
        self.run_program("pg_ctl", "stop", "-D", "data", "-m", "immediate")


@contextmanager
def start_cluster():
    with TemporaryDirectory() as directory:
        if CLUSTER_USER:
            shutil.chown(directory, CLUSTER_USER)
        cluster = Cluster(directory)
        options = ["--username=postgres", "--auth=trust", "--no-locale", "--no-sync"]
        cluster.run_program("initdb", "-D", "data", *options)
        cluster.start()
        try:
            yield cluster
        finally:
            cluster.stop_immediately()
