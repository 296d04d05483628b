"""`python -m dayleaf.cli moderate`. Stored text is printed with control characters escaped."""

import sys
from argparse import ArgumentParser, Namespace
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.commands import Command
from dayleaf.context import AppContext, open_production_context
from dayleaf.errors import ApiError
from dayleaf.lessons.models import LessonContent
from dayleaf.lessons.withdrawal import lock_content
from dayleaf.reports import moderation
from dayleaf.reports.models import Report
from dayleaf.users.models import User

MAX_LISTED_REPORTS = 200

# The name, help text, id argument and function of each action that changes something.
ACTIONS = [
    ("withdraw", "Stop serving a content.", "content_id", moderation.withdraw_reported_content),
    ("restore", "Serve a content again.", "content_id", moderation.restore_reported_content),
    ("reset-name", "Give a user a suggested name.", "user_id", moderation.reset_display_name),
    ("dismiss", "Resolve a report without a change.", "report_id", moderation.dismiss_report),
]


def add_arguments(parser: ArgumentParser) -> None:
    subparsers = parser.add_subparsers(required=True, dest="action_name")
    list_parser = subparsers.add_parser("list", help=f"Print {MAX_LISTED_REPORTS} open reports.")
    list_parser.add_argument("--all", action="store_true", help="include resolved reports")
    show_parser = subparsers.add_parser("show", help="Print a content's text and quiz.")
    show_parser.add_argument("content_id", type=UUID)
    for name, help_text, id_name, apply_action in ACTIONS:
        action_parser = subparsers.add_parser(name, help=help_text)
        action_parser.add_argument("id", metavar=id_name, type=UUID)
        action_parser.set_defaults(apply_action=apply_action)


def format_report(report: Report, reporter: User, content: LessonContent | None) -> str:
    status = "resolved" if report.resolved_at else "open"
    verification = "verified" if reporter.is_email_verified else "unverified"
    lines = [
        f"report {report.id}  {report.created_at:%Y-%m-%d %H:%M}  {status}  {report.reason}",
        f"  reporter {reporter.id}  {verification}",
        f"  {report.target_type} {report.target_id}  {report.reported_text!r}",
    ]
    if content is not None:
        lines.append(f"  {format_content_heading(content)}")
    return "\n".join(lines)


def format_content_heading(content: LessonContent) -> str:
    status = "withdrawn" if content.withdrawn_at else "served"
    return f"content {content.id}  {content.source}  {content.language}  {status}"


def format_content(content: LessonContent) -> str:
    parts = [content.title, *content.body.split("\n\n"), *content.questions]
    return "\n\n".join([format_content_heading(content), *map(repr, parts)])


async def format_reports(database: AsyncSession, *, include_resolved: bool) -> str:
    rows = await moderation.load_reports(
        database, include_resolved=include_resolved, limit=MAX_LISTED_REPORTS
    )
    return "\n\n".join(format_report(*row) for row in rows) or "No reports."


async def run_action(context: AppContext, arguments: Namespace) -> int:
    try:
        async with context.session_factory.begin() as database:
            if arguments.action_name == "list":
                output = await format_reports(database, include_resolved=arguments.all)
            elif arguments.action_name == "show":
                output = format_content(await lock_content(database, arguments.content_id))
            else:
                current_time = context.services.clock.get_current_time()
                output = await arguments.apply_action(database, arguments.id, current_time)
    except ApiError as error:
        sys.stderr.write(f"{error.message}\n")
        return 1
    sys.stdout.write(f"{output}\n")
    return 0


async def run_moderation(arguments: Namespace) -> int:
    async with open_production_context() as context:
        return await run_action(context, arguments)


MODERATE_COMMAND = Command(
    "moderate", "List reports and act on them.", add_arguments, run_moderation
)
