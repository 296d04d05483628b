from argparse import ArgumentParser, Namespace
from collections.abc import Callable, Coroutine
from dataclasses import dataclass


@dataclass(frozen=True)
class Command:
    """A subcommand of `python -m dayleaf.cli`. `run` returns the exit status."""

    name: str
    description: str
    add_arguments: Callable[[ArgumentParser], None]
    run: Callable[[Namespace], Coroutine[None, None, int]]
