"""The multipart body of POST /matches."""

import zlib

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import UploadFile

from app.errors import ApiError, ErrorCode
from app.matches.schemas import MatchUpload

MAX_RECORDING_BYTES = 2 * 1024 * 1024
MAX_INFLATED_RECORDING_BYTES = 16 * 1024 * 1024

GZIP_MEDIA_TYPE = "application/gzip"
_BINARY_SCHEMA = {"type": "string", "format": "binary"}
GZIP_CONTENT = {GZIP_MEDIA_TYPE: {"schema": _BINARY_SCHEMA}}

UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["match", "recording"],
                "properties": {
                    "match": {"$ref": "#/components/schemas/MatchUpload"},
                    "recording": _BINARY_SCHEMA,
                },
            },
            "encoding": {
                "match": {"contentType": "application/json"},
                "recording": {"contentType": GZIP_MEDIA_TYPE},
            },
        }
    },
}


async def parse_upload(request: Request) -> tuple[MatchUpload, bytes]:
    try:
        match_json, recording = await _read_parts(request)
    except UnicodeError as error:
        raise ApiError(ErrorCode.BAD_REQUEST, "Body cannot be decoded with its charset") from error
    try:
        upload = MatchUpload.model_validate_json(match_json)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
    _check_recording(recording)
    return upload, recording


async def _read_parts(request: Request) -> tuple[str | bytes, bytes]:
    async with request.form(max_files=2, max_fields=2) as form:
        match_part, recording_part = form.get("match"), form.get("recording")
        if match_part is None or not isinstance(recording_part, UploadFile):
            raise ApiError(
                ErrorCode.VALIDATION_FAILED,
                "Body must be multipart/form-data with a part 'match' and a file part 'recording'",
            )
        match_json = match_part if isinstance(match_part, str) else await match_part.read()
        return match_json, await recording_part.read()


def _check_recording(recording: bytes) -> None:
    """Verify the size and the gzip checksum. The content is opaque to the server."""
    if len(recording) > MAX_RECORDING_BYTES:
        raise ApiError(
            ErrorCode.PAYLOAD_TOO_LARGE, f"recording exceeds {MAX_RECORDING_BYTES} bytes"
        )
    decompressor = zlib.decompressobj(wbits=zlib.MAX_WBITS | 16)
    try:
        inflated = decompressor.decompress(recording, MAX_INFLATED_RECORDING_BYTES + 1)
    except zlib.error as error:
        raise ApiError(ErrorCode.INVALID_RECORDING, f"recording is not gzip: {error}") from error
    if len(inflated) > MAX_INFLATED_RECORDING_BYTES:
        raise ApiError(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"recording inflates to more than {MAX_INFLATED_RECORDING_BYTES} bytes",
        )
    if not decompressor.eof or decompressor.unused_data:
        raise ApiError(ErrorCode.INVALID_RECORDING, "recording must be one complete gzip member")
