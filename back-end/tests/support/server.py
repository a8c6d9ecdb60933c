from uuid import uuid4

import httpx

from dev.background_server import BackgroundServer
from tests.support.device import Device


def create_email():
    return f"{uuid4().hex}@example.test"


def get_error(response):
    return response.status_code, response.json()["code"]


class ApiServer:
    """An app on a real loopback socket, with a client for it."""

    def __init__(self, app):
        self._server = BackgroundServer(app)
        self.url = self._server.url
        self.client = httpx.Client(base_url=self.url, timeout=30, trust_env=False)

    def stop(self):
        self.client.close()
        self._server.stop()

    def post_code_request(self, email, **options):
        return self.client.post("/auth/request", json={"email": email}, **options)

    def request_code(self, email):
        self.post_code_request(email).raise_for_status()
        return self.client.get("/dev/mailbox", params={"email": email}).json()["code"]

    def verify_code(self, email, code, **options):
        return self.client.post("/auth/verify", json={"email": email, "code": code}, **options)

    def create_device(self, email=None):
        """Signs in a new device and pulls once. Devices with one email share an account."""
        email = email or create_email()
        device = Device(self, email, self.client.post("/dev/login", json={"email": email}).json())
        device.pull()
        return device
