"""Writes openapi.json and openapi.school.json."""

import json
from pathlib import Path

from fastapi import FastAPI

from otide.main import create_parent_api, create_school_api

SERVER_DIRECTORY = Path(__file__).parent.parent


def write_schema(api: FastAPI, file_name: str) -> None:
    (SERVER_DIRECTORY / file_name).write_text(json.dumps(api.openapi(), indent=2) + "\n")


if __name__ == "__main__":
    write_schema(create_parent_api(), "openapi.json")
    write_schema(create_school_api(), "openapi.school.json")
