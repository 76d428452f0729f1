"""A generated certificate chain with the structure of the App Store's."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from cryptography.x509 import ocsp

APPLE_INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
APPLE_RECEIPT_SIGNING_OID = "1.2.840.113635.100.6.11.1"
ASN1_NULL = b"\x05\x00"


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@dataclass
class Signer:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate

    def encode_certificate(self):
        return self.certificate.public_bytes(Encoding.DER)


def create_signer(common_name, *, is_authority, issuer=None, extensions=()):
    key = ec.generate_private_key(ec.SECP256R1())
    issuer_key = issuer.key if issuer else key
    subject = x509.Name.from_rfc4514_string(f"CN={common_name}")
    key_usage = x509.KeyUsage(
        digital_signature=True,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime.now(UTC) - timedelta(days=1))
        .not_valid_after(datetime.now(UTC) + timedelta(days=1))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()), critical=False)
    )
    for extension in extensions:
        builder = builder.add_extension(extension, critical=False)

    return Signer(key, builder.sign(issuer_key, hashes.SHA256()))


def create_apple_extensions(marker_oid, ocsp_url):
    responder = x509.AccessDescription(
        x509.AuthorityInformationAccessOID.OCSP, x509.UniformResourceIdentifier(ocsp_url)
    )

    return [
        x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), ASN1_NULL),
        x509.AuthorityInformationAccess([responder]),
    ]


class CertificateChain:
    def __init__(self, ocsp_url):
        self.is_revoked = False
        self.root = create_signer("Test root", is_authority=True)
        self.intermediate = create_signer(
            "Test intermediate",
            is_authority=True,
            issuer=self.root,
            extensions=create_apple_extensions(APPLE_INTERMEDIATE_OID, ocsp_url),
        )
        self.leaf = create_signer(
            "Test leaf",
            is_authority=False,
            issuer=self.intermediate,
            extensions=create_apple_extensions(APPLE_RECEIPT_SIGNING_OID, ocsp_url),
        )

    def sign_payload(self, payload):
        x5c = [b64encode(signer.encode_certificate()).decode() for signer in (self.leaf, self.intermediate, self.root)]

        return jwt.encode(payload, jwt.Key.load(self.leaf.key, "ES256"), "ES256", headers={"x5c": x5c})

    def create_ocsp_response(self, request_der):
        is_leaf = ocsp.load_der_ocsp_request(request_der).serial_number == self.leaf.certificate.serial_number
        subject, issuer = (self.leaf, self.intermediate) if is_leaf else (self.intermediate, self.root)
        now = datetime.now(UTC)

        return (
            ocsp.OCSPResponseBuilder()
            .add_response(
                cert=subject.certificate,
                issuer=issuer.certificate,
                algorithm=hashes.SHA256(),
                cert_status=ocsp.OCSPCertStatus.REVOKED if self.is_revoked else ocsp.OCSPCertStatus.GOOD,
                this_update=now,
                next_update=now + timedelta(hours=1),
                revocation_time=now if self.is_revoked else None,
                revocation_reason=None,
            )
            .responder_id(ocsp.OCSPResponderEncoding.HASH, issuer.certificate)
            .sign(issuer.key, hashes.SHA256())
            .public_bytes(Encoding.DER)
        )
