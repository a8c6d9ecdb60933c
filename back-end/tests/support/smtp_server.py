"""A minimal SMTP server with TLS and AUTH PLAIN, and a self-signed certificate for it."""

import base64
import email
import email.policy
import re
import socketserver
import ssl
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec


def write_certificate(path):
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test SMTP server")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(now - timedelta(hours=1))
        .not_valid_after(now + timedelta(hours=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), False
        )
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_pem = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path.write_bytes(key_pem + certificate.public_bytes(pem))


class SmtpHandler(socketserver.StreamRequestHandler):
    def handle(self):
        if self.server.security == "tls":
            self.start_tls()
        self.send_reply("220 ready")
        while line := self.rfile.readline().decode().strip():
            command, _, argument = line.partition(" ")
            self.handle_command(command.upper(), argument)

    def handle_command(self, command, argument):
        server = self.server
        if command == "EHLO":
            extension = "STARTTLS" if server.security == "starttls" else "8BITMIME"
            self.send_reply(f"250-test\r\n250-{extension}\r\n250 AUTH PLAIN")
        elif command == "STARTTLS":
            self.send_reply("220 ready")
            self.start_tls()
        elif command == "AUTH":
            server.credentials.append(base64.b64decode(argument.split()[1]).split(b"\0")[1:])
            self.send_reply("235 accepted")
        elif command == "RCPT" and server.is_rejecting:
            self.send_reply(f"550 no mailbox for {argument}")
        elif command == "DATA":
            self.send_reply("354 continue")
            content = b"".join(iter(self.rfile.readline, b".\r\n"))
            server.messages.append(email.message_from_bytes(content, policy=email.policy.default))
            self.send_reply("250 queued")
        else:
            self.send_reply("221 closing" if command == "QUIT" else "250 ok")

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.setup()

    def send_reply(self, text):
        self.wfile.write(f"{text}\r\n".encode())


class SmtpServer(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, certificate_path):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        self.tls_context.load_cert_chain(certificate_path)
        self.security = "starttls"
        self.is_rejecting = False
        self.credentials = []
        self.messages = []

    def get_latest_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_content()).group()

    def handle_error(self, request, client_address):
        """A client that rejects the certificate aborts the handshake, which is not an error."""
