import json
import zipfile
from io import BytesIO

from PIL import Image

CATALOG_ID = "hg-example-robot"
KIT_URL = f"/catalog/{CATALOG_ID}"
PAGE_PATH = "pages/001.png"


def build_step(**overrides):
    return {
        "id": "t1",
        "stepNo": 1,
        "sectionId": "s1",
        "pageId": "g1",
        "crop": {"x": 0, "y": 0, "w": 0.5, "h": 0.5},
        "partIds": ["p1", "p2"],
        **overrides,
    }


def build_kit_json(**overrides):
    return {
        "formatVersion": 1,
        "catalogId": CATALOG_ID,
        "name": "Example Robot",
        "grade": "HG",
        "scale": "1/144",
        "runners": [{"id": "r1", "code": "A", "colour": "White"}, {"id": "r2", "code": "PC-002"}],
        "sections": [{"id": "s1", "name": "Right Leg", "order": 1}],
        "parts": [
            {"id": "p1", "runnerId": "r1", "number": 3},
            {"id": "p2", "runnerId": "r2", "number": 6, "quantity": 2},
        ],
        "sectionParts": [
            {"sectionId": "s1", "partId": "p1", "quantity": 1},
            {"sectionId": "s1", "partId": "p2", "quantity": 2},
        ],
        "pages": [{"id": "g1", "pageNo": 1, "imageUri": PAGE_PATH}],
        "steps": [build_step()],
        **overrides,
    }


def encode_image(image=None, image_format="PNG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (60, 80), "white")).save(output, image_format, **options)
    return output.getvalue()


def build_entries(page_content=None, **overrides):
    return {
        "kit.json": json.dumps(build_kit_json(**overrides)).encode(),
        PAGE_PATH: page_content or encode_image(),
    }


def write_kit_directory(directory, page_content=None, **overrides):
    for name, content in build_entries(page_content, **overrides).items():
        (directory / name).parent.mkdir(parents=True, exist_ok=True)
        (directory / name).write_bytes(content)
    return directory


def write_zip(path, entries):
    with zipfile.ZipFile(path, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, content in entries.items():
            archive.writestr(name, content)
    return path


def list_stored_images(settings):
    return [path for path in settings.image_directory.rglob("*") if path.is_file()]


def get_only_cause(report):
    (skipped,) = report.skipped
    return skipped.message
