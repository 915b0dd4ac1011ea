"""A loopback SMTP server with STARTTLS, implicit TLS and AUTH PLAIN."""

import ssl
import threading
from base64 import b64decode
from contextlib import contextmanager, suppress
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy
from ipaddress import ip_address
from socketserver import BaseRequestHandler, ThreadingTCPServer

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

USERNAME = "mezzala"
PASSWORD = "smtp-password"


def write_certificate(path):
    """Write a self-signed certificate for 127.0.0.1, followed by its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=127.0.0.1")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(
            name, name, key.public_key(), 1, now - timedelta(days=1), now + timedelta(days=1)
        )
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), False
        )
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_bytes = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path.write_bytes(certificate.public_bytes(pem) + key_bytes)
    return path


class _Handler(BaseRequestHandler):
    def handle(self):
        self._reader = self.request.makefile("rb")
        with suppress(OSError):
            if self.server.security == "tls":
                self._start_tls()
            self._send_reply("220 ready")
            while line := self._reader.readline().decode().strip():
                self._run_command(line)

    def finish(self):
        self._reader.close()
        self.request.close()

    def _start_tls(self):
        self._reader.close()
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self._reader = self.request.makefile("rb")

    def _send_reply(self, reply):
        self.request.sendall(f"{reply}\r\n".encode())

    def _run_command(self, line):
        verb, _, argument = line.partition(" ")
        match verb.upper():
            case "EHLO":
                extension = "STARTTLS" if self.server.security == "starttls" else "HELP"
                self._send_reply(f"250-localhost\r\n250-{extension}\r\n250 AUTH PLAIN")
            case "STARTTLS":
                self._send_reply("220 continue")
                self._start_tls()
            case "AUTH":
                credentials = b64decode(argument.split()[1]).decode()
                self._send_reply(
                    "235 ok" if credentials == f"\0{USERNAME}\0{PASSWORD}" else "535 no"
                )
            case "RCPT":
                self.server.recipients.append(argument.partition("<")[2].removesuffix(">"))
                self._send_reply(self.server.recipient_reply)
            case "DATA":
                self._send_reply("354 continue")
                lines = [line.removeprefix(b".") for line in iter(self._reader.readline, b".\r\n")]
                self.server.messages.append(message_from_bytes(b"".join(lines), policy=policy.SMTP))
                self._send_reply("250 accepted")
            case "QUIT":
                self._send_reply("221 closing")
            case _:
                self._send_reply("250 ok")


class _Server(ThreadingTCPServer):
    allow_reuse_address = True


@contextmanager
def run_smtp_server(certificate_path, security, port=0):
    with _Server(("127.0.0.1", port), _Handler) as server:
        server.security = security
        server.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        server.tls_context.load_cert_chain(certificate_path)
        server.recipient_reply = "250 ok"
        server.recipients = []
        server.messages = []
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
