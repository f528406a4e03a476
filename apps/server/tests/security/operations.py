"""Lists the operations of `openapi.json`, so that a new route is tested without a new test."""

import json
import re
from dataclasses import dataclass
from pathlib import Path

import pytest

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
PATH_PARAMETER_PATTERN = re.compile(r"\{(\w+)\}")


@dataclass(frozen=True)
class Operation:
    name: str
    method: str
    path: str
    # None for a public operation.
    token_scheme: str | None

    def build_path(self, get_parameter_value):
        return PATH_PARAMETER_PATTERN.sub(lambda match: get_parameter_value(match[1]), self.path)


OPERATIONS = [
    Operation(
        definition["operationId"],
        method.upper(),
        path,
        next(iter(definition.get("security", [{}])[0]), None),
    )
    for path, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]


def parametrize_operations(condition):
    operations = [operation for operation in OPERATIONS if condition(operation)]
    return pytest.mark.parametrize("operation", operations, ids=lambda operation: operation.name)
