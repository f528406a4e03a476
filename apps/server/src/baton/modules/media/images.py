from pathlib import Path

from PIL import ExifTags, Image, ImageOps

from baton.modules.media.errors import ResolutionTooHighError, UnreadableMediaError

# A decoded pixel takes 4 bytes, however small the file is.
MAX_PIXEL_COUNT = 25_000_000
MAX_THUMBNAIL_EDGE = 720
DECODED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
QUARTER_TURN_ORIENTATIONS = (5, 6, 7, 8)


def create_image_thumbnail(image_path: Path, thumbnail_path: Path) -> tuple[int, int]:
    """Write an upright thumbnail, and return the upright width and height of the original."""
    try:
        with Image.open(image_path, formats=DECODED_FORMATS) as image:
            width, height = image.size
            require_decodable_resolution(width, height)
            image.draft(None, (MAX_THUMBNAIL_EDGE, MAX_THUMBNAIL_EDGE))
            orientation = image.getexif().get(ExifTags.Base.Orientation)
            ImageOps.exif_transpose(image, in_place=True)
            thumbnail = resize_to_thumbnail(image)
    except Image.DecompressionBombError as error:
        raise ResolutionTooHighError(f"image exceeds max_pixel_count={MAX_PIXEL_COUNT}") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnreadableMediaError("image data is truncated or corrupt") from error
    thumbnail.save(thumbnail_path)
    return (height, width) if orientation in QUARTER_TURN_ORIENTATIONS else (width, height)


def resize_to_thumbnail(image: Image.Image) -> Image.Image:
    # `Image.thumbnail` rounds the short edge of a very narrow image down to 0.
    scale = min(1, MAX_THUMBNAIL_EDGE / max(image.size))
    size = max(1, round(image.width * scale)), max(1, round(image.height * scale))
    return image.convert("RGBA" if image.has_transparency_data else "RGB").resize(size)


def require_decodable_resolution(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT:
        raise ResolutionTooHighError(
            f"width={width} and height={height} exceed max_pixel_count={MAX_PIXEL_COUNT}"
        )
