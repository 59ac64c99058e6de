"""Turns one row into a student record. The stored student supplies what the file lacks."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from typing import Any, TypeVar

from pydantic import Field, ValidationError
from pydantic.alias_generators import to_snake

from otide.core.database import AnyRow
from otide.core.schema import Identifier, Schema
from otide.domain.roster.records import ExtraField, ParentRecord, StudentRecord
from otide.domain.roster_import.cells import EMPTY_VALUES, parse_cell
from otide.domain.roster_import.columns import (
    CARD_NUMBER,
    PARENT_COLUMNS,
    STUDENT_COLUMNS,
    STUDENT_NUMBER,
)
from otide.domain.roster_import.errors import CellProblem
from otide.domain.roster_import.table import RosterRow

Record = TypeVar("Record", bound=Schema)


class CardRecord(Schema):
    serial_number: Identifier | None = None


class RowRecord(StudentRecord):
    """Keeps Parent 2 at index 1 when Parent 1 is empty, so that a later file finds them there."""

    parent_indexes: list[int] = Field(exclude=True)

    def get_parents_by_index(self) -> dict[int, ParentRecord]:
        return dict(zip(self.parent_indexes, self.parents, strict=True))


@dataclass
class RowReader:
    """Collects every problem of `row` instead of stopping at the first."""

    row: RosterRow
    problems: list[CellProblem] = field(default_factory=list)

    def add_problem(self, column: str, reason: str) -> None:
        """Record the first problem of `column`."""
        if all(problem.column != column for problem in self.problems):
            text = self.row.cells.get(column)
            prefix = f'"{text:.60}" ' if text else ""
            self.problems.append(CellProblem(self.row.number, column, prefix + reason))

    def read_student_number(self) -> str | None:
        values = self._parse_cells({"student_number": STUDENT_NUMBER})
        student_number = values.get("student_number")
        return student_number if isinstance(student_number, str) else None

    def read_serial_number(self) -> str | None:
        columns = {"serial_number": CARD_NUMBER}
        card = self._validate_values(CardRecord, self._parse_cells(columns), columns)
        return None if card is None else card.serial_number

    def read_student(
        self, *, stored: AnyRow | None, extra_columns: Sequence[str], today: date
    ) -> StudentRecord | None:
        parents = self._read_parents(stored.parents if stored else [])
        values = {
            "full_name": stored.full_name if stored else None,
            "class_name": stored.class_name if stored else None,
            "parents": list(parents.values()),
            "parent_indexes": list(parents),
            "extra_fields": self._read_extra_fields(
                stored.extra_fields if stored else [], extra_columns
            ),
            **self._parse_cells(STUDENT_COLUMNS),
        }
        if isinstance(dob := values.get("dob"), date) and dob > today:
            self.add_problem(STUDENT_COLUMNS["dob"], "is in the future")
        return self._validate_values(RowRecord, values, STUDENT_COLUMNS)

    def _read_parents(self, stored_links: Sequence[Mapping[str, Any]]) -> dict[int, ParentRecord]:
        """Return the parents by index: the stored ones, overlaid with the file's columns."""
        stored_parents = {
            link["parent_index"]: ParentRecord(phone=link["phone"], relation=link["relation"])
            for link in stored_links
        }
        parents = dict(stored_parents)
        for index, columns in enumerate(PARENT_COLUMNS):
            parents.pop(index, None)
            if parent := self._read_parent(columns, index, stored_parents):
                parents[index] = parent

        file_indexes_by_phone: dict[str, int] = {}
        for index, columns in enumerate(PARENT_COLUMNS):
            if index in parents and columns["phone"] in self.row.cells:
                if parents[index].phone in file_indexes_by_phone:
                    self.add_problem(columns["phone"], "is also Parent 1 Phone; list it once")
                file_indexes_by_phone[parents[index].phone] = index
        # A stored parent whom the file lists under another index has moved there.
        return {
            index: parent
            for index, parent in parents.items()
            if file_indexes_by_phone.get(parent.phone, index) == index
        }

    def _read_parent(
        self, columns: Mapping[str, str], index: int, stored_parents: Mapping[int, ParentRecord]
    ) -> ParentRecord | None:
        values = self._parse_cells(columns)
        if columns["phone"] not in self.row.cells and index in stored_parents:
            values["phone"] = stored_parents[index].phone
        if not any(values.get(name) for name in ("phone", "full_name", "email")):
            return None
        if values.get("can_collect") and "full_name" in values and values["full_name"] is None:
            self.add_problem(columns["full_name"], "is required for a parent who can collect")
        for stored_parent in stored_parents.values():
            if stored_parent.phone == values.get("phone"):
                values.setdefault("relation", stored_parent.relation)
        values.setdefault("relation", EMPTY_VALUES["relation"])
        return self._validate_values(ParentRecord, values, columns)

    def _read_extra_fields(
        self, stored_fields: Sequence[Mapping[str, str]], extra_columns: Sequence[str]
    ) -> list[ExtraField]:
        values_by_label: dict[str, object] = {
            stored["label"]: stored["value"] for stored in stored_fields
        }
        for column in extra_columns:
            values_by_label[column] = self._parse_cells({"value": column}).get("value")
        extra_fields = [
            self._validate_values(ExtraField, {"label": label, "value": value}, {"value": label})
            for label, value in values_by_label.items()
            if value is not None
        ]
        return [extra_field for extra_field in extra_fields if extra_field is not None]

    def _parse_cells(self, columns: Mapping[str, str]) -> dict[str, object]:
        """Return the field values of those `columns` that the file has."""
        values = {}
        for field_name, column in columns.items():
            if column in self.row.cells:
                try:
                    values[field_name] = parse_cell(field_name, self.row.cells[column])
                except ValueError as error:
                    self.add_problem(column, str(error))
        return values

    def _validate_values(
        self, model: type[Record], values: Mapping[str, object], columns: Mapping[str, str]
    ) -> Record | None:
        try:
            return model.model_validate(values)
        except ValidationError as error:
            for detail in error.errors():
                field_name = to_snake(str(detail["loc"][0]))
                is_missing = values.get(field_name) is None
                reason = "is required" if is_missing else f"is invalid: {detail['msg']}"
                self.add_problem(columns.get(field_name, field_name), reason)
            return None
