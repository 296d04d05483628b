"""Measures how often and how quickly the configured model produces an acceptable lesson."""

import asyncio
import sys
import time
from argparse import ArgumentParser, ArgumentTypeError, Namespace
from collections import Counter, defaultdict
from collections.abc import Sequence
from contextlib import aclosing
from dataclasses import dataclass
from pathlib import Path
from statistics import median

from tqdm.asyncio import tqdm

from dayleaf.commands import Command
from dayleaf.generation.pipeline import (
    GeneratedLesson,
    LessonGenerator,
    LessonRejectedError,
    LessonRequest,
)
from dayleaf.generation.settings import ModelSettings, create_language_model
from dayleaf.languages import Language
from dayleaf.lessons.lifecycle import ON_DEMAND_TIMEOUT
from dayleaf.settings import read_environment
from dayleaf.topics import TopicKey


@dataclass(frozen=True)
class Trial:
    request: LessonRequest
    duration_seconds: float
    outcome: GeneratedLesson | LessonRejectedError

    @property
    def has_passed(self) -> bool:
        return isinstance(self.outcome, GeneratedLesson)


def parse_positive_integer(text: str) -> int:
    if not text.isdecimal() or int(text) < 1:
        raise ArgumentTypeError(f"{text!r} is not a positive integer")
    return int(text)


def add_arguments(parser: ArgumentParser) -> None:
    parser.add_argument("--count", type=parse_positive_integer, default=24)
    parser.add_argument("--concurrency", type=parse_positive_integer, default=1)
    parser.add_argument("--language", type=Language, choices=list(Language), action="append")
    parser.add_argument("--topic", type=TopicKey, choices=list(TopicKey), action="append")
    parser.add_argument("--output-directory", type=Path, help="save accepted lessons as JSON")


async def run_trials(
    generator: LessonGenerator,
    languages: Sequence[Language],
    topic_keys: Sequence[TopicKey],
    *,
    count: int,
    concurrency: int,
) -> list[Trial]:
    semaphore = asyncio.Semaphore(concurrency)
    subtopic_keys: dict[TopicKey, list[str]] = defaultdict(list)

    async def run_trial(index: int) -> Trial:
        round_index, language_index = divmod(index, len(languages))
        # Offsetting by the language covers every topic early and every pair eventually.
        topic_key = topic_keys[(round_index + 2 * language_index) % len(topic_keys)]
        async with semaphore:
            request = LessonRequest(
                topic_key, languages[language_index], [*subtopic_keys[topic_key]]
            )
            start_time = time.perf_counter()
            try:
                lesson = await generator.generate_lesson(request)
            except LessonRejectedError as error:
                return Trial(request, time.perf_counter() - start_time, error)
            subtopic_keys[topic_key].append(lesson.subtopic_key)
            return Trial(request, time.perf_counter() - start_time, lesson)

    trials: list[Trial] = await tqdm.gather(*map(run_trial, range(count)), unit="lesson")
    return trials


def format_pass_rate(trials: Sequence[Trial]) -> str:
    passed_count = sum(trial.has_passed for trial in trials)
    return f"{passed_count} of {len(trials)} ({passed_count / len(trials):.0%})"


def format_report(trials: Sequence[Trial]) -> str:
    lines = [f"Passed: {format_pass_rate(trials)}"]
    for language in Language:
        if language_trials := [trial for trial in trials if trial.request.language is language]:
            lines.append(f"  {language}: {format_pass_rate(language_trials)}")

    errors = [trial.outcome for trial in trials if isinstance(trial.outcome, LessonRejectedError)]
    lines.append(f"Rejected: {len(errors)}")
    for reason, count in Counter(error.reason for error in errors).most_common():
        example = next(error for error in errors if error.reason == reason)
        lines.append(f"  {reason}: {count}, for example: {str(example)[:160]}")

    if durations := [trial.duration_seconds for trial in trials if trial.has_passed]:
        limit = ON_DEMAND_TIMEOUT.total_seconds()
        lines.append(
            f"Latency of accepted lessons: median {median(durations):.1f} s, "
            f"maximum {max(durations):.1f} s, "
            f"{sum(duration > limit for duration in durations)} over the {limit:.0f} s wait"
        )
    return "\n".join(lines) + "\n"


def save_lessons(trials: Sequence[Trial], directory: Path) -> None:
    for index, trial in enumerate(trials):
        if isinstance(trial.outcome, GeneratedLesson):
            name = f"{index:03}.{trial.request.topic_key}.{trial.request.language}.json"
            (directory / name).write_text(trial.outcome.model_dump_json(indent=2), "utf-8")


async def evaluate_model(arguments: Namespace) -> int:
    settings = read_environment(ModelSettings)
    model = create_language_model(settings)
    if model is None:
        raise SystemExit("Set MODEL_BASE_URL and MODEL_NAME to the model to evaluate.")
    if arguments.output_directory:
        arguments.output_directory.mkdir(parents=True, exist_ok=True)
    async with aclosing(model):
        trials = await run_trials(
            LessonGenerator(model, settings.model_timeout_seconds),
            arguments.language or list(Language),
            arguments.topic or list(TopicKey),
            count=arguments.count,
            concurrency=arguments.concurrency,
        )
    sys.stdout.write(format_report(trials))
    if arguments.output_directory:
        save_lessons(trials, arguments.output_directory)
    return 0 if any(trial.has_passed for trial in trials) else 1


EVALUATE_MODEL_COMMAND = Command(
    "evaluate-model",
    "Generate lessons without storing them; report pass rate, rejection reasons and latency.",
    add_arguments,
    evaluate_model,
)
