"""Child processes on loopback, for the fault tests and the benchmarks."""

import asyncio
import os
import socket
import sys
from asyncio.subprocess import Process
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx

START_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    process: Process
    port: int

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@asynccontextmanager
async def start_process(
    script_name: str, *arguments: str, variables: Mapping[str, str], log_path: Path
) -> AsyncIterator[Process]:
    """Run a console script of this virtual environment, and kill it when the context closes."""
    inherited = {name: value for name, value in os.environ.items() if not name.startswith("OTIDE_")}
    with log_path.open("a") as log_file:
        process = await asyncio.create_subprocess_exec(
            Path(sys.executable).with_name(script_name),
            *arguments,
            env={**inherited, **variables},
            stdout=log_file,
            stderr=log_file,
        )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.kill()
        await process.wait()


@asynccontextmanager
async def start_server(
    *command: str, variables: Mapping[str, str], log_path: Path
) -> AsyncIterator[ServerProcess]:
    """Run `command` with `--port` set to a free port, and wait until it answers."""
    port = find_free_port()
    command = (*command, "--port", str(port))
    async with start_process(*command, variables=variables, log_path=log_path) as process:
        server = ServerProcess(process, port)
        async with httpx.AsyncClient() as client, asyncio.timeout(START_TIMEOUT_SECONDS):
            while True:
                if process.returncode is not None:
                    raise RuntimeError(f"{command} exited at start; see {log_path}")
                with suppress(httpx.TransportError):
                    await client.get(f"{server.url}/health")
                    break
                await asyncio.sleep(0.1)
        yield server
