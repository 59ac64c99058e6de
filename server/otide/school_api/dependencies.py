from typing import Annotated

from fastapi import Depends

from otide.domain.schools.models import School
from otide.domain.schools.service import authenticate_school
from otide.http.dependencies import BearerCredentials, Database


async def get_calling_school(credentials: BearerCredentials, database: Database) -> School:
    api_key = credentials.credentials if credentials else ""
    return await authenticate_school(database, api_key=api_key)


CallingSchool = Annotated[School, Depends(get_calling_school)]
