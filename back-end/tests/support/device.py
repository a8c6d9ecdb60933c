import json
from contextlib import contextmanager
from uuid import uuid4

from websockets.sync.client import connect

from dev.sample_records import build_push_request


def connect_live_socket(server):
    return connect(f"{server.url.replace('http', 'ws')}/sync/live", proxy=None)


def receive_revision(socket):
    return json.loads(socket.recv(timeout=10))["revision"]


class Device:
    """A signed-in client that tracks its sync cursor."""

    def __init__(self, server, email, session):
        self.server = server
        self.email = email
        self.token = session["token"]
        self.account_id = session["accountId"]
        self.device_id = str(uuid4())
        self.since = 0

    def send(self, method, path, body=None, **options):
        # json.dumps escapes a lone surrogate as JSON.stringify does; httpx's json= raises on one.
        options.setdefault("content", None if body is None else json.dumps(body))
        headers = {"Authorization": f"Bearer {self.token}", "Content-Type": "application/json"}
        return self.server.client.request(method, path, headers=headers, **options)

    def send_pull(self, since=None):
        return self.send("GET", "/sync", params={"since": self.since if since is None else since})

    def send_push(self, **records):
        return self.send("POST", "/sync", build_push_request(self.since, self.device_id, **records))

    def send_delete_data(self):
        return self.send("DELETE", "/data", params={"since": self.since})

    def pull(self, since=None):
        return self._store_cursor(self.send_pull(since))

    def push(self, **records):
        return self._store_cursor(self.send_push(**records))

    def sync(self, **records):
        self.pull()
        return self.push(**records)

    @contextmanager
    def open_live_socket(self):
        with connect_live_socket(self.server) as socket:
            socket.send(json.dumps({"token": self.token}))
            yield socket

    def _store_cursor(self, response):
        body = response.raise_for_status().json()
        self.since = body["since"]
        return body
