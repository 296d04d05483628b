import subprocess
import sys
from pathlib import Path


def test_collecting_loaded_objects_during_a_delete_does_not_crash():
    result = subprocess.run(
        [sys.executable, "-X", "dev", "-m", "tests.infrastructure.collect_during_delete"],
        cwd=Path(__file__).parents[2],
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stderr
