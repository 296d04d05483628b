import asyncio

import pytest

from dayleaf.cli import main
from dev.canned_server.faults import Fault


@pytest.fixture
def run_command(monkeypatch, canned_server_url):
    monkeypatch.setenv("MODEL_BASE_URL", canned_server_url)
    monkeypatch.setenv("MODEL_NAME", "canned")

    async def _run_command(*arguments):
        return await asyncio.to_thread(main, ["evaluate-model", *arguments])

    return _run_command


async def test_report_has_pass_rate_reasons_and_latency(canned_server, run_command, capsys):
    canned_server.faults.set_fault(Fault(kind="unsafe_text", count=1))

    exit_status = await run_command("--count", "4")

    output = capsys.readouterr()
    assert exit_status == 0
    assert "Passed: 3 of 4 (75%)" in output.out
    assert "moderation: 1" in output.out
    assert "Latency of accepted lessons: median" in output.out
    assert "4/4" in output.err


async def test_model_that_passes_nothing_exits_with_1(canned_server, run_command):
    canned_server.faults.set_fault(Fault(kind="refusal"))

    assert await run_command("--count", "2") == 1


async def test_accepted_lessons_are_saved(run_command, tmp_path):
    await run_command(
        "--count=1", "--language=he", "--topic=space", f"--output-directory={tmp_path}/lessons"
    )

    assert (tmp_path / "lessons" / "000.space.he.json").exists()


def test_missing_model_address_is_named(monkeypatch):
    monkeypatch.setenv("MODEL_BASE_URL", "")

    with pytest.raises(SystemExit, match="Set MODEL_BASE_URL"):
        main(["evaluate-model"])
