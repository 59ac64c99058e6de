from typing import Annotated

from fastapi import Depends, Request

from otide.domain.schools.models import School
from otide.domain.schools.service import authenticate_school
from otide.http.dependencies import BearerAuthentication, Database


class SchoolAuthentication(BearerAuthentication):
    async def __call__(self, request: Request, database: Database) -> School:
        return await authenticate_school(database, api_key=self.read_token(request))


CallingSchool = Annotated[School, Depends(SchoolAuthentication("ApiKey"))]
