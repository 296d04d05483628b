import io

import pytest
import soundfile
from hypothesis import given
from hypothesis import strategies as st

from dayleaf.integrations.speech import EspeakSynthesizer, SpeechError, SpeechServer
from dayleaf.languages import Language
from dayleaf.narration.encoding import narrate_script
from dayleaf.narration.segmentation import split_script
from dev.canned_server.faults import Fault
from tests.support.sample_lessons import SAMPLE_DIRECTORY


@pytest.fixture
def speech_server(canned_server_url):
    voices = {Language.EN: "emma", Language.HE: "noa"}
    return SpeechServer(canned_server_url, "canned", voices, max_retries=0)


def test_script_is_split_at_paragraphs_then_sentences():
    segments = split_script("Title\n\nOne two. Three four? Five six seven.", maximum_length=20)

    assert segments == ["Title", "One two. Three four?", "Five six seven."]


@given(st.text(alphabet="abש .!\n", max_size=300))
def test_segments_are_bounded_and_lose_no_text(script):
    segments = split_script(script, maximum_length=25)

    assert all(0 < len(segment) <= 25 for segment in segments)
    assert "".join("".join(segments).split()) == "".join(script.split())


@pytest.mark.parametrize("language", sorted(set(Language) - {Language.HE}))
async def test_espeak_narration_is_an_audible_mp3(language):
    mp3 = await narrate_script(EspeakSynthesizer(), "Venus\n\n243, 225.", language)

    samples, sample_rate = soundfile.read(io.BytesIO(mp3))
    assert soundfile.info(io.BytesIO(mp3)).format == "MP3"
    assert len(samples) / sample_rate > 2
    assert samples.max() > 0.1


async def test_missing_espeak_is_a_speech_error(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    with pytest.raises(SpeechError, match="cannot start espeak-ng"):
        await narrate_script(EspeakSynthesizer(), "Venus", Language.EN)


async def test_speech_server_gets_each_segment_with_the_voice_of_the_language(
    canned_server, speech_server
):
    await narrate_script(speech_server, "נוגה\n\nשלום", Language.HE)

    assert canned_server.call_counts["speech"] == 2
    assert canned_server.last_requests["speech"].voice == "noa"


@pytest.mark.parametrize("fault_kind", ["unavailable", "html_page"])
async def test_speech_server_fault_is_a_speech_error(canned_server, speech_server, fault_kind):
    canned_server.faults.set_fault(Fault(kind=fault_kind))

    with pytest.raises(SpeechError):
        await narrate_script(speech_server, "Venus", Language.EN)


@pytest.mark.parametrize("language", Language)
def test_bundled_sample_audio_covers_a_whole_lesson(language):
    assert 80 < soundfile.info(SAMPLE_DIRECTORY / f"{language}.mp3").duration < 180
