from typing import Annotated

from fastapi import Depends, Header, Request

from otide.core.schema import Identifier
from otide.domain.accounts.caller import ParentCaller
from otide.domain.accounts.sessions import authenticate_session
from otide.domain.authentication.credentials import decode_session_token
from otide.http.dependencies import BearerAuthentication, Database, get_context


class SessionAuthentication(BearerAuthentication):
    async def __call__(self, request: Request, database: Database) -> ParentCaller:
        context = await get_context(request)
        session_id = decode_session_token(
            token=self.read_token(request), secret_key=context.settings.secret_key
        )
        return await authenticate_session(database, session_id=session_id, now=context.clock.now())


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


Caller = Annotated[ParentCaller, Depends(SessionAuthentication("SessionToken"))]
ClientAddress = Annotated[str, Depends(get_client_address)]
IdempotencyKey = Annotated[Identifier | None, Header(alias="Idempotency-Key")]
