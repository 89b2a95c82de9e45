import smtplib
import socket
import ssl
import subprocess
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import pytest
from pydantic import AnyUrl

from alecrim import mail


def create_certificate(directory, subject_alternative_name):
    certificate_path, key_path = directory / "certificate.pem", directory / "key.pem"
    options = ["req", "-x509", "-newkey", "rsa:2048", "-nodes", "-subj", "/CN=test"]
    options += ["-addext", f"subjectAltName={subject_alternative_name}"]
    options += ["-out", certificate_path, "-keyout", key_path]
    subprocess.run(["openssl", *options], check=True, capture_output=True)
    return certificate_path, key_path


class SmtpServer:
    """Serves one connection on loopback. With tls_context it offers STARTTLS, or implicit TLS."""

    def __init__(self, tls_context=None, scheme="smtp"):
        self.tls_context = tls_context
        self.scheme = scheme
        self.commands = {"plain": [], "encrypted": []}

    def receive_mail(self, settings):
        with socket.create_server(("127.0.0.1", 0)) as listener, ThreadPoolExecutor() as executor:
            listener.settimeout(20)
            executor.submit(self.serve_connection, listener)
            url = AnyUrl(f"{self.scheme}://user:secret@127.0.0.1:{listener.getsockname()[1]}")
            smtp_settings = settings.model_copy(update={"smtp_url": url})
            mail.send_mail(smtp_settings, "ana@example.com", "Subject", "Text")

    def serve_connection(self, listener):
        connection, _ = listener.accept()
        with suppress(OSError):
            if self.scheme == "smtps":
                connection = self.tls_context.wrap_socket(connection, server_side=True)
            connection.sendall(b"220 ready\r\n")
            while self.answer_commands(connection) == "STARTTLS":
                connection = self.tls_context.wrap_socket(connection, server_side=True)
        connection.close()

    def answer_commands(self, connection):
        """Answer until the client starts TLS or quits, and return that command."""
        extensions = "250-STARTTLS\r\n" if self.tls_context else ""
        replies = {
            "EHLO": f"250-test\r\n{extensions}250 AUTH PLAIN",
            "STARTTLS": "220 ready",
            "AUTH": "235 accepted",
            "QUIT": "221 bye",
        }
        channel = "encrypted" if isinstance(connection, ssl.SSLSocket) else "plain"
        with connection.makefile() as lines:
            for line in lines:
                command = line.split()[0].upper()
                self.commands[channel].append(command)
                if command == "DATA":
                    connection.sendall(b"354 continue\r\n")
                    assert ".\n" in lines
                connection.sendall(f"{replies.get(command, '250 ok')}\r\n".encode())
                if command in ("STARTTLS", "QUIT"):
                    return command
        return None


@pytest.fixture
def remote_host(monkeypatch):
    """Treat the test server as remote, so that no test leaves loopback."""
    monkeypatch.setattr(mail, "is_loopback_host", lambda _host: False)


@pytest.fixture
def create_tls_context(tmp_path, monkeypatch):
    def create(name="IP:127.0.0.1", is_trusted=True):
        certificate_path, key_path = create_certificate(tmp_path, name)
        if is_trusted:
            monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
        context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        context.load_cert_chain(certificate_path, key_path)
        return context

    return create


@pytest.mark.parametrize("host", ["localhost", "127.0.0.1", "::1"])
def test_loopback_hosts_are_recognised(host):
    assert mail.is_loopback_host(host)


@pytest.mark.parametrize("host", ["mail.example.com", "localhost.example.com", "192.0.2.1", ""])
def test_other_hosts_are_remote(host):
    assert not mail.is_loopback_host(host)


def test_a_loopback_server_needs_no_tls(settings):
    server = SmtpServer()

    server.receive_mail(settings)

    assert "DATA" in server.commands["plain"]


@pytest.mark.usefixtures("remote_host")
def test_a_remote_server_without_tls_gets_no_password_and_no_mail(settings):
    server = SmtpServer()

    with pytest.raises(smtplib.SMTPNotSupportedError):
        server.receive_mail(settings)

    assert server.commands["plain"] == ["EHLO", "QUIT"]


@pytest.mark.usefixtures("remote_host")
@pytest.mark.parametrize("scheme", ["smtp", "smtps"])
def test_a_remote_server_gets_password_and_mail_over_tls(settings, create_tls_context, scheme):
    server = SmtpServer(create_tls_context(), scheme)

    server.receive_mail(settings)

    assert {"AUTH", "DATA"} <= set(server.commands["encrypted"])


@pytest.mark.usefixtures("remote_host")
@pytest.mark.parametrize("scheme", ["smtp", "smtps"])
@pytest.mark.parametrize("certificate", [{"is_trusted": False}, {"name": "DNS:other.example.com"}])
def test_an_unverified_certificate_is_refused(settings, create_tls_context, scheme, certificate):
    server = SmtpServer(create_tls_context(**certificate), scheme)

    with pytest.raises(ssl.SSLCertVerificationError):
        server.receive_mail(settings)

    assert server.commands["encrypted"] == []
