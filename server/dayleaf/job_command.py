from argparse import ArgumentParser, Namespace

from dayleaf.commands import Command
from dayleaf.context import open_production_context
from dayleaf.jobs import JOBS

JOBS_BY_NAME = {job.name: job for job in JOBS}


def add_arguments(parser: ArgumentParser) -> None:
    parser.add_argument("job_name", choices=JOBS_BY_NAME)


async def run_named_job(arguments: Namespace) -> int:
    async with open_production_context() as context:
        await JOBS_BY_NAME[arguments.job_name].run(context)
    return 0


RUN_JOB_COMMAND = Command("run-job", "Run one scheduled job now.", add_arguments, run_named_job)
