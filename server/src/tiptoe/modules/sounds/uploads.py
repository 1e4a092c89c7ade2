"""Recordings that the server's operator adds to the catalog."""

from uuid import uuid4

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from sqlalchemy import func, select
from starlette.datastructures import UploadFile

from tiptoe.adapters.synthesis_process import run_synthesis_task
from tiptoe.context import AppContext
from tiptoe.core.errors import ApiError, ErrorCode
from tiptoe.modules.sounds.models import Sound
from tiptoe.modules.sounds.schemas import RecordingFields
from tiptoe.modules.sounds.service import IS_PUBLIC
from tiptoe.synthesis.encoding import InvalidAudioError

MAX_UPLOAD_BYTES = 50 * 1024 * 1024
MAX_RECORDING_COUNT = 500


async def parse_upload(request: Request) -> tuple[RecordingFields, bytes]:
    """FastAPI would read a declared form before the admin token is checked."""
    async with request.form(max_files=1, max_fields=len(RecordingFields.model_fields)) as form:
        try:
            fields = RecordingFields.model_validate(dict(form))
        except ValidationError as error:
            raise RequestValidationError(error.errors()) from None
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise ApiError(ErrorCode.INVALID_REQUEST, "file: an audio file is required")
        return fields, await file.read()


async def store_recording(context: AppContext, fields: RecordingFields, data: bytes) -> Sound:
    async with context.database.connect() as db:
        recording_count = await db.scalar(select(func.count()).where(IS_PUBLIC)) or 0
    if recording_count >= MAX_RECORDING_COUNT:
        message = f"The catalog holds at most {MAX_RECORDING_COUNT} recordings."
        raise ApiError(ErrorCode.SOUND_LIMIT_REACHED, message)

    sound = Sound(id=str(uuid4()), created_at=context.now(), **fields.model_dump())
    audio_format = fields.category.audio_format
    try:
        async with context.render_lock, context.media.create_file(sound.file_name) as output_path:
            result = await run_synthesis_task("upload", audio_format, output_path, data)
    except InvalidAudioError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"file: {error}", {"file": str(error)}) from None
    sound.duration_sec = result["duration_sec"]
    async with context.database.begin() as db:
        db.add(sound)
    return sound
