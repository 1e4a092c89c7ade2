import asyncio
import logging
import os
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from datetime import datetime
from pathlib import Path
from uuid import uuid4

import aiofiles.os
from starlette.exceptions import HTTPException
from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

logger = logging.getLogger(__name__)


def _publish_file(partial_path: Path, path: Path) -> None:
    with partial_path.open("rb") as file:
        os.fsync(file.fileno())
    partial_path.replace(path)


def _delete_paths(paths: list[Path]) -> None:
    for path in paths:
        try:
            path.unlink(missing_ok=True)
        except OSError as error:
            logger.error("Cannot delete a media file: %r", error)


class MediaStorage:
    """Audio files in one directory, which all server processes share."""

    def __init__(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self._directory = directory
        self._static_files = StaticFiles(directory=directory)

    async def has_file(self, file_name: str) -> bool:
        return await aiofiles.os.path.exists(self._directory / file_name)

    @asynccontextmanager
    async def create_file(self, file_name: str) -> AsyncIterator[Path]:
        """Yields a path to write, which atomically becomes `file_name` unless the block raises."""
        partial_name = f"{uuid4()}.partial"
        partial_path = self._directory / partial_name
        # An unwritable directory fails here, before anything is rendered.
        await asyncio.to_thread(partial_path.touch)
        try:
            yield partial_path
            await asyncio.to_thread(_publish_file, partial_path, self._directory / file_name)
        finally:
            await self.delete_files([partial_name])

    async def delete_files(self, file_names: Iterable[str]) -> None:
        """Leaves a file that cannot be deleted to the sweep of orphaned files."""
        await asyncio.to_thread(_delete_paths, [self._directory / name for name in file_names])

    async def list_files(self, modified_before: datetime) -> list[str]:
        def scan_directory() -> list[str]:
            with os.scandir(self._directory) as entries:
                return [
                    entry.name
                    for entry in entries
                    if entry.is_file() and entry.stat().st_mtime < modified_before.timestamp()
                ]

        return await asyncio.to_thread(scan_directory)

    async def create_response(self, file_name: str, scope: Scope) -> Response:
        """Answers range and conditional requests. Raises `OSError` if the file is unreadable."""
        try:
            return await self._static_files.get_response(file_name, scope)
        except HTTPException as error:
            # Starlette's 404 or 401 would tell the client that the sound or its session is gone.
            raise OSError(f"Cannot read media file {file_name}: {error.detail}") from None
