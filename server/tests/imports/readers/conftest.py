from pathlib import Path

import pytest

from tests.imports.readers.plans import PlanReader


@pytest.fixture
def reader(tmp_path: Path) -> PlanReader:
    return PlanReader(tmp_path)
