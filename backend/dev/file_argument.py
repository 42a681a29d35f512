"""The file argument of the replay and course:inspect commands."""

import argparse
import os
from pathlib import Path


def parse_file_argument(command: str, description: str | None) -> Path:
    """Resolve the argument against npm's INIT_CWD, because `poetry -C` changes the working directory."""
    parser = argparse.ArgumentParser(prog=f"npm run -s {command} --", description=description)
    parser.add_argument("file")
    path = Path(os.environ.get("INIT_CWD", "."), parser.parse_args().file)
    if not path.is_file():
        parser.error(f"file not found: {path}")
    return path
