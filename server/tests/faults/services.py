"""PostgreSQL and Redis servers that belong to one test run, on loopback."""

import asyncio
import os
import shutil
import subprocess
from contextlib import contextmanager
from pathlib import Path

import psutil

from tests.support.processes import ChildProcess, find_free_port


class PostgresCluster:
    """PostgreSQL refuses to run as root, so root runs it as `nobody`."""

    def __init__(self, directory):
        self._port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{self._port}/postgres"
        self._directory = Path(directory)
        self._user = "nobody" if os.geteuid() == 0 else None
        self._binaries = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
        self._is_running = False
        shutil.chown(directory, self._user or os.geteuid())
        self._run("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync")

    def _run(self, program, *arguments):
        subprocess.run(
            [self._binaries / program, "--pgdata=data", *arguments],
            cwd=self._directory,
            user=self._user,
            env={"LC_ALL": "C"},
            stdout=subprocess.DEVNULL,
            check=True,
        )

    async def start(self):
        """Does nothing while the cluster runs."""
        if self._is_running:
            return
        options = f"-p {self._port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''"
        await asyncio.to_thread(self._run, "pg_ctl", "start", "--log=log", f"--options={options}")
        self._is_running = True

    @contextmanager
    def stall(self):
        """Suspends the cluster's processes, so that connections stay open and get no answer."""
        process_id = (self._directory / "data" / "postmaster.pid").read_text().split()[0]
        postmaster = psutil.Process(int(process_id))
        postmaster.suspend()
        processes = [*postmaster.children(), postmaster]
        for process in processes:
            process.suspend()
        try:
            yield
        finally:
            for process in processes:
                process.resume()

    async def crash(self):
        """Stops without a checkpoint, so the next start recovers from the write-ahead log."""
        await asyncio.to_thread(self._run, "pg_ctl", "stop", "--mode=immediate")
        self._is_running = False


class RedisServer(ChildProcess):
    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self.url = f"redis://127.0.0.1:{self._port}"

    async def start(self):
        self._process = await asyncio.create_subprocess_exec(
            *("redis-server", "--bind", "127.0.0.1", "--port", str(self._port), "--save", ""),
            cwd=self._directory,
            stdout=subprocess.DEVNULL,
        )
