import asyncio
import json
import threading

from fastapi import FastAPI, Request, Response

from dev.background_server import BackgroundServer
from dev.model_stub.server import build_completion


def build_plan_task(index, **overrides):
    task = {"text": f"Task {index}", "reason": "A reason", "area": "Body", "durationMinutes": 5}
    return task | overrides


def build_plan_output(first_task=None, **overrides):
    tasks = [first_task or build_plan_task(0), *map(build_plan_task, range(1, 7))]
    alternates = [tasks[3:5], tasks[5:]]
    plan = {"dayLine": "A line", "tasks": tasks[:3], "alternates": alternates, "safetyFlag": False}
    return plan | overrides


class ScriptedModel:
    """A chat-completions server that records requests and returns what a test sets."""

    def __init__(self):
        self.response_gate = threading.Event()
        app = FastAPI()
        app.post("/v1/chat/completions")(self._create_completion)
        self.server = BackgroundServer(app)
        self.reset()

    def reset(self):
        self.requests = []
        self.status = 200
        self.set_output(build_plan_output())
        self.response_gate.set()

    def set_output(self, output):
        self.body = build_completion(output if isinstance(output, str) else json.dumps(output))

    async def _create_completion(self, request: Request):
        self.requests.append({"headers": dict(request.headers), "body": await request.json()})
        await asyncio.to_thread(self.response_gate.wait)
        return Response(json.dumps(self.body), self.status)
