"""An HTTP gateway on loopback that records requests, and answers as Kannel and gorush do."""

import asyncio
import json
from dataclasses import dataclass, field

from starlette.datastructures import Headers
from starlette.requests import Request
from starlette.responses import JSONResponse, PlainTextResponse


@dataclass(frozen=True)
class RecordedRequest:
    path: str
    headers: Headers
    text: str

    def json(self):
        return json.loads(self.text)


def answer_with_success(request):
    if request.path == "/api/push":
        count = len(request.json()["notifications"])
        return JSONResponse({"success": "ok", "counts": count, "logs": []})
    return PlainTextResponse("0: Accepted for delivery", 202)


@dataclass
class Gateway:
    url: str = ""
    # Clearing it holds every response back.
    is_answering: asyncio.Event = field(default_factory=asyncio.Event)
    create_response: object = answer_with_success
    requests: list = field(default_factory=list)

    async def __call__(self, scope, receive, send):
        request = Request(scope, receive)
        recorded = RecordedRequest(scope["path"], request.headers, (await request.body()).decode())
        self.requests.append(recorded)
        await self.is_answering.wait()
        await self.create_response(recorded)(scope, receive, send)

    def answer_with(self, response):
        self.create_response = lambda _request: response

    def list_notifications(self):
        return [
            notification
            for request in self.requests
            if request.path == "/api/push"
            for notification in request.json()["notifications"]
        ]
