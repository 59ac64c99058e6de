from dataclasses import dataclass


class RosterFileError(Exception):
    """The file cannot be imported. The message tells the operator what to correct."""


@dataclass(frozen=True, order=True)
class CellProblem:
    row_number: int
    column: str
    reason: str

    def __str__(self) -> str:
        return f"Row {self.row_number}, {self.column}: {self.reason}"
