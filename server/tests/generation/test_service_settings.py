import pytest
from pydantic import ValidationError

from dev.settings import create_dev_settings


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"model_base_url": "http://localhost:8080/v1"}, "MODEL_NAME is required"),
        ({"model_base_url": "localhost:8080", "model_name": "any"}, "model_base_url"),
        ({"speech_base_url": "http://localhost:8880/v1"}, "SPEECH_VOICES are required"),
        ({"speech_voices": {"it": "sara"}}, "speech_voices"),
    ],
)
def test_incomplete_server_settings_are_refused(values, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        create_dev_settings(**values)
