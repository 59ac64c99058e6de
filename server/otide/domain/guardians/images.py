"""Checks and re-encodes uploaded photos."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from otide.core.errors import DomainError, ErrorCode, ValidationFailedError

MAX_UPLOAD_BYTES = 5 * 1024 * 1024
MAX_UPLOAD_PIXELS = 25_000_000
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_PHOTO_SIZE = (1024, 1024)
MAX_PHOTO_BYTES = 500_000
THUMBNAIL_SIZE = (192, 192)
JPEG_QUALITIES = [80, 65, 50, 35]


@dataclass(frozen=True)
class EncodedPhoto:
    full_jpeg: bytes
    thumbnail_jpeg: bytes


def encode_photo(upload: bytes) -> EncodedPhoto:
    """Return upright JPEGs without metadata. This is CPU-bound, so call it in a thread."""
    if len(upload) > MAX_UPLOAD_BYTES:
        raise DomainError(ErrorCode.PAYLOAD_TOO_LARGE, f"photo exceeds {MAX_UPLOAD_BYTES} bytes")
    try:
        photo = _decode_photo(upload)
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise ValidationFailedError(
            {"photo": "must be a JPEG, PNG or WebP image of at most 25 megapixels"}
        ) from error
    return EncodedPhoto(
        full_jpeg=_encode_jpeg(photo),
        thumbnail_jpeg=_encode_jpeg(ImageOps.fit(photo, THUMBNAIL_SIZE)),
    )


def _decode_photo(upload: bytes) -> Image.Image:
    with Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_UPLOAD_PIXELS:
            raise Image.DecompressionBombError(f"size is {source.width} x {source.height}")
        source.thumbnail(MAX_PHOTO_SIZE)
        upright = ImageOps.exif_transpose(source).convert("RGBA")
    # A new image has none of the source's metadata, and makes transparent pixels white.
    photo = Image.new("RGB", upright.size, "white")
    photo.paste(upright, mask=upright)
    return photo


def _encode_jpeg(image: Image.Image) -> bytes:
    for quality in JPEG_QUALITIES:
        output = BytesIO()
        image.save(output, "JPEG", quality=quality)
        if output.tell() <= MAX_PHOTO_BYTES:
            break
    return output.getvalue()
