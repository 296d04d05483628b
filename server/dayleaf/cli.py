"""Operator commands: `python -m dayleaf.cli --help`."""

import asyncio
from argparse import ArgumentParser
from collections.abc import Sequence

from dayleaf.generation.evaluate_command import EVALUATE_MODEL_COMMAND
from dayleaf.job_command import RUN_JOB_COMMAND
from dayleaf.reports.command import MODERATE_COMMAND

COMMANDS = [
    MODERATE_COMMAND,
    RUN_JOB_COMMAND,
    EVALUATE_MODEL_COMMAND,
]


def main(argv: Sequence[str] | None = None) -> int:
    parser = ArgumentParser(prog="python -m dayleaf.cli", description="Dayleaf operator commands.")
    subparsers = parser.add_subparsers(required=True, metavar="COMMAND")
    for command in COMMANDS:
        subparser = subparsers.add_parser(
            command.name, help=command.description, description=command.description
        )
        command.add_arguments(subparser)
        subparser.set_defaults(run=command.run)
    arguments = parser.parse_args(argv)
    exit_status: int = asyncio.run(arguments.run(arguments))
    return exit_status


if __name__ == "__main__":
    raise SystemExit(main())
