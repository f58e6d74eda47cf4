"""Verifies page images and encodes them again, which strips their metadata."""

from pathlib import Path
from tempfile import TemporaryFile

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from sprueline_catalog import limits
from sprueline_catalog.image_store import ImageStore
from sprueline_catalog.imports.errors import InvalidInputError
from sprueline_catalog.imports.kit_json import SourcePage
from sprueline_catalog.schemas import ManualPage

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# Many phones cannot draw a bitmap with a longer edge.
PAGE_SIZE = (4096, 4096)
THUMBNAIL_SIZE = (320, 320)
PAGE_JPEG_QUALITY = 90
THUMBNAIL_JPEG_QUALITY = 80
PIXEL_LIMIT_MESSAGE = f"exceeds the {limits.IMAGE_PIXEL_COUNT // 1_000_000} megapixel limit"


def store_page(store: ImageStore, page: SourcePage, path: Path) -> ManualPage:
    try:
        image, source = decode_image(path)
    except Image.DecompressionBombError as error:
        raise InvalidInputError(f"image {page.image_uri!r} {PIXEL_LIMIT_MESSAGE}") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            f"image {page.image_uri!r} is not an intact JPEG, PNG or WebP image"
        ) from error
    thumbnail = image.convert("RGB")
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    thumbnail_content = encode_image(thumbnail, "JPEG", quality=THUMBNAIL_JPEG_QUALITY)
    return ManualPage(
        id=page.id,
        page_no=page.page_no,
        image_uri=store.write_image(*encode_page(image, source)),
        thumbnail_uri=store.write_image(thumbnail_content, "jpg"),
        width=image.width,
        height=image.height,
    )


def decode_image(path: Path) -> tuple[Image.Image, Image.Image]:
    """Return the upright, opaque pixels of the image at `path`, and its closed source."""
    with Image.open(path, formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > limits.IMAGE_PIXEL_COUNT:
            raise Image.DecompressionBombError(PIXEL_LIMIT_MESSAGE)
        image = convert_to_opaque(ImageOps.exif_transpose(source))
    if max(image.size) > max(PAGE_SIZE):
        image = image.convert("RGB")
        image.thumbnail(PAGE_SIZE, Image.Resampling.LANCZOS)
    image.info.clear()
    return image, source


def convert_to_opaque(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        return image.point(lambda value: value / 256).convert("L")
    if image.has_transparency_data:
        # Black lines on a transparent page would be invisible in the app's dark theme.
        background = Image.new("RGBA", image.size, "white")
        return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    return image if image.mode in {"1", "L", "P", "RGB"} else image.convert("RGB")


def encode_page(image: Image.Image, source: Image.Image) -> tuple[bytes, str]:
    """Return the content and file extension. A PNG stays lossless, which keeps line art sharp."""
    if source.format == "PNG":
        content = encode_image(image, "PNG")
        if len(content) <= limits.IMAGE_BYTE_COUNT:
            return content, "png"
    if isinstance(source, JpegImageFile):
        # With its own quantization tables, a JPEG neither grows nor visibly degrades.
        return encode_image(image, "JPEG", qtables=source.quantization, optimize=True), "jpg"
    return encode_image(image, "JPEG", quality=PAGE_JPEG_QUALITY, optimize=True), "jpg"


def encode_image(image: Image.Image, image_format: str, **options: object) -> bytes:
    # Pillow lets other threads run while it encodes to a file, but not while it encodes to memory.
    with TemporaryFile() as output:
        image.save(output, image_format, **options)
        output.seek(0)
        return output.read()
