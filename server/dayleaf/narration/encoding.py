"""Turns a script into one MP3 file."""

import asyncio
import io
from collections.abc import Sequence

import soundfile

from dayleaf.integrations.speech import SpeechError, SpeechSynthesizer
from dayleaf.languages import Language
from dayleaf.narration.segmentation import split_script

# libsndfile's scale for constant bit rates: 32 kbit/s at sample rates of 16 to 24 kHz.
DEFAULT_COMPRESSION_LEVEL = 0.85
SEGMENT_PAUSE_SECONDS = 0.4


async def narrate_script(
    synthesizer: SpeechSynthesizer,
    script: str,
    language: Language,
    *,
    segment_timeout_seconds: float | None = None,
    compression_level: float = DEFAULT_COMPRESSION_LEVEL,
) -> bytes:
    wav_segments = []
    for index, segment in enumerate(split_script(script)):
        try:
            async with asyncio.timeout(segment_timeout_seconds):
                wav_segments.append(await synthesizer.synthesize_wav(segment, language))
        except TimeoutError as error:
            raise SpeechError(f"segment {index} took over {segment_timeout_seconds} s") from error
    try:
        return await asyncio.to_thread(_encode_mp3, wav_segments, compression_level)
    except soundfile.LibsndfileError as error:
        raise SpeechError(f"synthesized audio cannot be converted: {error}") from error


def _encode_mp3(wav_segments: Sequence[bytes], compression_level: float) -> bytes:
    """Join the segments as mono at a constant bit rate, which lets players seek exactly."""
    sample_rate = soundfile.info(io.BytesIO(wav_segments[0])).samplerate
    pause = [0.0] * round(SEGMENT_PAUSE_SECONDS * sample_rate)
    output = io.BytesIO()
    with soundfile.SoundFile(
        output,
        mode="w",
        samplerate=sample_rate,
        channels=1,
        format="MP3",
        bitrate_mode="CONSTANT",
        compression_level=compression_level,
    ) as mp3:
        for index, wav in enumerate(wav_segments):
            samples, _ = soundfile.read(io.BytesIO(wav), dtype="float32", always_2d=True)
            if len(samples) == 0:
                raise SpeechError(f"segment {index} has no audio")
            mp3.write(samples.mean(axis=1))
            mp3.write(pause)
    return output.getvalue()
