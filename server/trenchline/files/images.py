from pathlib import Path

import pi_heif
from PIL import Image, ImageOps

from trenchline.files.errors import ImageTooLargeError
from trenchline.files.file_types import MAX_IMAGE_PIXELS

THUMBNAIL_SIZE = (640, 640)
THUMBNAIL_QUALITY = 80
# Restricts Pillow to the decoders of the accepted image types.
IMAGE_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP", "TIFF")
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, IndexError, RuntimeError)

pi_heif.register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_IMAGE_PIXELS


def check_pixel_count(path: Path) -> None:
    """Read only the header. A damaged image passes: it may still be evidence."""
    try:
        with Image.open(path, formats=IMAGE_FORMATS) as image:
            is_too_large = image.width * image.height > MAX_IMAGE_PIXELS
    except Image.DecompressionBombError:
        is_too_large = True
    except DECODING_ERRORS:
        return
    if is_too_large:
        raise ImageTooLargeError(f"The image exceeds the limit of {MAX_IMAGE_PIXELS} pixels.")


def render_thumbnail(source_path: Path) -> Image.Image | None:
    """Return an upright, opaque copy without metadata, or None if decoding fails."""
    try:
        with Image.open(source_path, formats=IMAGE_FORMATS) as image:
            image.thumbnail(THUMBNAIL_SIZE)
            foreground = ImageOps.exif_transpose(image).convert("RGBA")
    except DECODING_ERRORS:
        return None
    thumbnail = Image.new("RGB", foreground.size, "white")
    thumbnail.paste(foreground, mask=foreground)
    return thumbnail
