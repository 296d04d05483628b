"""Verification of the JWS objects that the App Store signs."""

from base64 import b64decode
from datetime import datetime
from typing import Annotated, TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509.verification import (
    ExtensionPolicy,
    PolicyBuilder,
    Store,
    VerificationError,
)
from pydantic import AwareDatetime, BaseModel, Field

from dayleaf.integrations.subscription_store import InvalidStoreDataError, StorePayload

# Apple's root also signs developers' certificates. Only these extensions mark the App Store's.
RECEIPT_SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class SignedPayload(StorePayload):
    signed_date: AwareDatetime


class _JwsHeader(BaseModel):
    x5c: Annotated[list[str], Field(min_length=3, max_length=3)]


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


class AppStoreSignatureVerifier:
    """Trusts only `root_certificate`, never the root that a JWS carries.

    Certificates are validated at the payload's `signedDate`, without OCSP, because a
    transaction outlives the certificate that signed it.
    """

    def __init__(self, root_certificate: x509.Certificate) -> None:
        self._policy_builder = (
            PolicyBuilder()
            .store(Store([root_certificate]))
            .extension_policies(
                ca_policy=ExtensionPolicy.webpki_defaults_ca(),
                ee_policy=ExtensionPolicy.permit_all(),
            )
        )

    def verify_payload(self, jws: str, payload_type: type[PayloadT]) -> PayloadT:
        try:
            unverified = jwt.decode_complete(jws, options={"verify_signature": False})
            public_key = self._verify_chain(
                _JwsHeader.model_validate(unverified["header"]).x5c,
                SignedPayload.model_validate(unverified["payload"]).signed_date,
            )
            return payload_type.model_validate(jwt.decode(jws, public_key, algorithms=["ES256"]))
        except (
            jwt.PyJWTError,
            UnsupportedAlgorithm,
            ValueError,
            VerificationError,
            x509.ExtensionNotFound,
            x509.InvalidVersion,
        ) as error:
            raise InvalidStoreDataError(f"JWS rejected: {type(error).__name__}") from error

    def _verify_chain(self, x5c: list[str], signed_date: datetime) -> EllipticCurvePublicKey:
        leaf, intermediate = (x509.load_der_x509_certificate(b64decode(der)) for der in x5c[:2])
        verifier = self._policy_builder.time(signed_date).build_client_verifier()
        chain = verifier.verify(leaf, [intermediate]).chain
        chain[0].extensions.get_extension_for_oid(RECEIPT_SIGNER_OID)
        chain[1].extensions.get_extension_for_oid(INTERMEDIATE_OID)
        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise InvalidStoreDataError("the leaf certificate has no elliptic-curve key")
        return public_key
