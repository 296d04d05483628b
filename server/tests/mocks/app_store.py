"""Signs App Store data with a locally generated certificate chain shaped like Apple's."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

BUNDLE_ID = "app.dayleaf.test"
CERTIFICATES_VALID_FROM = datetime(2020, 1, 1, tzinfo=UTC)
CERTIFICATES_VALID_UNTIL = datetime(2060, 1, 1, tzinfo=UTC)


def issue_certificate(name, issuer=None, *, is_ca, marker_oid=None):
    """Return (certificate, private key). `issuer` is such a pair; None self-signs."""
    key = ec.generate_private_key(ec.SECP384R1() if is_ca else ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    issuer_name, issuer_key = (issuer[0].subject, issuer[1]) if issuer else (subject, key)
    key_usage = x509.KeyUsage(not is_ca, False, False, False, False, is_ca, is_ca, False, False)
    builder = (
        x509.CertificateBuilder(issuer_name, subject, key.public_key(), x509.random_serial_number())
        .not_valid_before(CERTIFICATES_VALID_FROM)
        .not_valid_after(CERTIFICATES_VALID_UNTIL)
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA384()), key


def encode_fields(fields):
    """Drop None and write instants as epoch milliseconds, as Apple does."""
    return {
        name: round(value.timestamp() * 1000) if isinstance(value, datetime) else value
        for name, value in fields.items()
        if value is not None
    }


class AppStoreSigner:
    def __init__(
        self,
        *,
        leaf_oid="1.2.840.113635.100.6.11.1",
        intermediate_oid="1.2.840.113635.100.6.2.1",
        is_intermediate_ca=True,
    ):
        root = issue_certificate("Test Root", is_ca=True)
        intermediate = issue_certificate(
            "Test Intermediate", root, is_ca=is_intermediate_ca, marker_oid=intermediate_oid
        )
        leaf = issue_certificate("Test Signer", intermediate, is_ca=False, marker_oid=leaf_oid)
        self.root_certificate = root[0]
        self.private_key = leaf[1]
        self.x5c = [
            b64encode(certificate.public_bytes(serialization.Encoding.DER)).decode()
            for certificate, _ in (leaf, intermediate, root)
        ]

    def sign_payload(self, payload):
        return jwt.encode(encode_fields(payload), self.private_key, "ES256", {"x5c": self.x5c})

    def sign_transaction(self, purchased_at, **overrides):
        """A 30-day period that starts at `purchased_at`."""
        transaction = {
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "originalTransactionId": "1000",
            "productId": "dayleaf_premium_monthly",
            "purchaseDate": purchased_at,
            "expiresDate": purchased_at + timedelta(days=30),
            "signedDate": purchased_at,
        }
        return self.sign_payload(transaction | overrides)

    def build_notification(self, notification_type, signed_at, transaction=None, **renewal_fields):
        data = {"bundleId": BUNDLE_ID, "environment": "Production"}
        if transaction:
            renewal_info = {"autoRenewStatus": 1, "signedDate": signed_at} | renewal_fields
            data["signedTransactionInfo"] = transaction
            data["signedRenewalInfo"] = self.sign_payload(renewal_info)
        notification = {
            "notificationType": notification_type,
            "notificationUUID": str(uuid4()),
            "signedDate": signed_at,
            "data": data,
        }
        return {"signedPayload": self.sign_payload(notification)}
