"""Directories of the training tools, set through environment variables."""

import os
from pathlib import Path

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[3]
DATA_DIRECTORY = Path(os.environ.get("SHARED_DATA_DIRECTORY", REPOSITORY_DIRECTORY.parent / "shared"))
# Holds downloaded fonts, word lists, caches and checkpoints.
WORK_DIRECTORY = Path(os.environ.get("OCR_WORK_DIRECTORY", REPOSITORY_DIRECTORY / "output" / "ocr"))
CHECKPOINT_PATH = WORK_DIRECTORY / "line.pt"
