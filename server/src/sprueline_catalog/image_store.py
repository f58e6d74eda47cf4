import hashlib
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

IMAGE_URI_PREFIX = "/images"


@dataclass(frozen=True)
class ImageStore:
    """Image files named by the SHA-256 digest of their content."""

    directory: Path

    def get_path(self, uri: str) -> Path:
        return self.directory / uri.removeprefix(f"{IMAGE_URI_PREFIX}/")

    def write_image(self, content: bytes, extension: str) -> str:
        """Store `content` and return the URI that serves it."""
        digest = hashlib.sha256(content).hexdigest()
        uri = f"{IMAGE_URI_PREFIX}/{digest[:2]}/{digest}.{extension}"
        path = self.get_path(uri)
        path.parent.mkdir(parents=True, exist_ok=True)
        # Renaming is atomic, so a killed process leaves no truncated image at a served path.
        temporary_path = path.with_name(f"{uuid4()}.tmp")
        temporary_path.write_bytes(content)
        temporary_path.replace(path)
        return uri
