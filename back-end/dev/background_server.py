import socket
import threading

import uvicorn
from starlette.types import ASGIApp


class BackgroundServer:
    """Serves an app on a free loopback port from a daemon thread."""

    def __init__(self, app: ASGIApp) -> None:
        # The socket listens at once, so a request that precedes start-up waits in its backlog.
        listener = socket.create_server(("127.0.0.1", 0), backlog=1024)
        self.url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        self._server = uvicorn.Server(
            uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=1)
        )
        self._thread = threading.Thread(target=self._server.run, args=([listener],), daemon=True)
        self._thread.start()

    def stop(self) -> None:
        self._server.should_exit = True
        self._thread.join()
