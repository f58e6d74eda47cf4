"""Write the sample kits: `python -m dev.samples OUTPUT_DIRECTORY`."""

import argparse
import hashlib
from concurrent.futures import ProcessPoolExecutor
from pathlib import Path

from .kit_builder import KitBuilder
from .kit_writer import write_kit
from .specifications import SPECIFICATIONS


def compute_source_hash() -> str:
    paths = sorted(Path(__file__).parent.glob("*.py"))
    return hashlib.sha256(b"".join(path.read_bytes() for path in paths)).hexdigest()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    output_directory: Path = parser.parse_args().output_directory

    hash_path = output_directory / ".source-hash"
    source_hash = compute_source_hash()
    if hash_path.exists() and hash_path.read_text() == source_hash:
        return

    kits = [KitBuilder(specification).build() for specification in SPECIFICATIONS]
    directories = [output_directory / kit.specification.catalog_id for kit in kits]
    with ProcessPoolExecutor() as executor:
        list(executor.map(write_kit, kits, directories))
    # Written last, so that an interrupted run is repeated.
    hash_path.write_text(source_hash)


if __name__ == "__main__":
    main()
