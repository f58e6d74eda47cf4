import hashlib
from io import BytesIO

import pytest
from PIL import ExifTags, Image, PngImagePlugin

from sprueline_catalog import limits
from tests.factories import (
    KIT_URL,
    PAGE_PATH,
    encode_image,
    get_only_cause,
    list_stored_images,
    write_kit_directory,
)

ROTATED_RIGHT = 6


@pytest.fixture
def import_page(run_import, client, tmp_path):
    def import_and_get_page(content):
        run_import(write_kit_directory(tmp_path / "kit", content))
        return client.get(KIT_URL).json()["pages"][0]

    return import_and_get_page


@pytest.fixture
def fetch_image(client):
    return lambda uri: Image.open(BytesIO(client.get(uri).content))


def test_image_path_is_the_digest_of_its_content(import_page, client):
    uri = import_page(encode_image())["imageUri"]
    assert hashlib.sha256(client.get(uri).content).hexdigest() in uri


@pytest.mark.parametrize("mode", ["1", "L", "P", "RGB"])
def test_png_keeps_every_pixel(import_page, fetch_image, mode):
    source = Image.radial_gradient("L").convert(mode)
    served = fetch_image(import_page(encode_image(source))["imageUri"])
    assert (served.mode, served.tobytes()) == (mode, source.tobytes())


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_metadata_is_removed(import_page, client, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    png_text = PngImagePlugin.PngInfo()
    png_text.add_text("Author", "private")
    source = encode_image(
        None, image_format, exif=exif, pnginfo=png_text, comment="private", xmp=b"private"
    )
    page = import_page(source)
    for uri in (page["imageUri"], page["thumbnailUri"]):
        assert b"private" not in client.get(uri).content


def test_jpeg_keeps_its_quality(import_page, fetch_image):
    source = encode_image(None, "JPEG", quality=60)
    served = fetch_image(import_page(source)["imageUri"])
    assert served.quantization == Image.open(BytesIO(source)).quantization


@pytest.mark.parametrize("mode", ["L", "CMYK"])
def test_scanner_jpeg_is_accepted(import_page, fetch_image, mode):
    page = import_page(encode_image(Image.new(mode, (8, 8)), "JPEG"))
    assert fetch_image(page["imageUri"]).mode in {"L", "RGB"}


def test_photo_is_turned_upright(import_page):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_RIGHT
    page = import_page(encode_image(Image.new("RGB", (80, 60)), "JPEG", exif=exif))
    assert (page["width"], page["height"]) == (60, 80)


def test_transparent_page_gets_a_white_background(import_page, fetch_image):
    page = import_page(encode_image(Image.new("RGBA", (8, 8))))
    assert fetch_image(page["imageUri"]).getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_scan_keeps_its_brightness(import_page, fetch_image):
    page = import_page(encode_image(Image.new("I;16", (8, 8), 0x8000)))
    assert fetch_image(page["imageUri"]).getpixel((0, 0)) == 0x80


def test_large_page_is_scaled_down(import_page):
    page = import_page(encode_image(Image.new("L", (8192, 100))))
    assert (page["width"], page["height"]) == (4096, 50)


def test_thumbnail_keeps_the_aspect_ratio(import_page, fetch_image):
    page = import_page(encode_image(Image.new("L", (600, 800))))
    assert fetch_image(page["thumbnailUri"]).size == (240, 320)


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        pytest.param(b"<html>Not Found</html>", "not an intact", id="text"),
        pytest.param(encode_image(None, "GIF"), "not an intact", id="GIF"),
        pytest.param(encode_image(Image.radial_gradient("L"))[:500], "not an intact", id="cut"),
        pytest.param(encode_image(Image.new("1", (7_100, 7_100))), "50 megapixel", id="pixels"),
        pytest.param(bytes(limits.IMAGE_BYTE_COUNT + 1), "25 MB", id="bytes"),
    ],
)
def test_invalid_image_refuses_the_kit(run_import, tmp_path, content, expected_cause):
    cause = get_only_cause(run_import(write_kit_directory(tmp_path / "kit", content)))
    assert PAGE_PATH in cause
    assert expected_cause in cause


def test_refused_kit_leaves_no_images(run_import, settings, tmp_path):
    pages = [
        {"id": "g1", "pageNo": 1, "imageUri": PAGE_PATH},
        {"id": "g2", "pageNo": 2, "imageUri": "kit.json"},
    ]
    run_import(write_kit_directory(tmp_path / "kit", pages=pages))
    assert list_stored_images(settings) == []


def test_replaced_image_is_deleted(import_page, client):
    old_page = import_page(encode_image())
    import_page(encode_image(Image.new("L", (8, 8))))
    assert client.get(old_page["imageUri"]).status_code == 404
