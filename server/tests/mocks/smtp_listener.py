"""Starts smtp-listener.mjs with a self-signed certificate."""

import json
import subprocess
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from email import message_from_string, policy
from ipaddress import ip_address
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from dayleaf.integrations.mailer import SmtpOptions
from tests.mocks.google_oauth import encode_private_key

SCRIPT_PATH = Path(__file__).with_name("smtp-listener.mjs")


class SmtpListener:
    def __init__(self, process, security, certificate_path):
        self.process = process
        self.certificate_path = certificate_path
        self.options = SmtpOptions(
            host="127.0.0.1",
            port=int(process.stdout.readline()),
            sender="Dayleaf <hello@dayleaf.example>",
            security=security,
            username=None if security == "none" else "dayleaf",
            password="smtp-password",
        )

    def read_delivery(self):
        delivery = json.loads(self.process.stdout.readline())
        return delivery | {
            "message": message_from_string(delivery["source"], policy=policy.default)
        }


def write_certificate(key_path, certificate_path):
    private_key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=127.0.0.1")
    certificate = (
        x509.CertificateBuilder(name, name, private_key.public_key(), x509.random_serial_number())
        .not_valid_before(datetime.now(UTC) - timedelta(days=1))
        .not_valid_after(datetime.now(UTC) + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), False
        )
        .sign(private_key, hashes.SHA256())
    )
    key_path.write_text(encode_private_key(private_key))
    certificate_path.write_bytes(certificate.public_bytes(serialization.Encoding.PEM))


@contextmanager
def run_smtp_listener(directory, security="none"):
    key_path, certificate_path = directory / "key.pem", directory / "certificate.pem"
    write_certificate(key_path, certificate_path)
    command = ["node", SCRIPT_PATH, security, key_path, certificate_path]
    with subprocess.Popen(command, stdout=subprocess.PIPE, text=True) as process:
        try:
            yield SmtpListener(process, security, certificate_path)
        finally:
            process.kill()
