"""Seeded inputs from the OpenAPI file. FUZZ_EXAMPLE_COUNT and FUZZ_SEED widen the search."""

import json
import os
from contextlib import suppress
from pathlib import Path
from unittest import SkipTest

from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis.errors import Unsatisfiable
from schemathesis import GenerationMode

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 5))
SEED = int(os.environ.get("FUZZ_SEED", 1))

# Values that pass a schema more often than they pass PostgreSQL, an encoder or date arithmetic.
_EDGE_VALUES = {
    str: ["a\x00b", "a\ud800", "0001-01-01T00:00:00+23:59", "2030-01-15T20:00:00-23:00"],
    int: [2**31, 2**63],
    float: [1e308],
}


def generate_cases(operation):
    """Returns cases that match the schema, then cases that violate it where that is possible."""
    cases = []
    for mode in GenerationMode:

        @seed(SEED)
        @settings(
            max_examples=EXAMPLE_COUNT,
            phases=[Phase.generate],
            database=None,
            deadline=None,
            suppress_health_check=list(HealthCheck),
        )
        @given(operation.as_strategy(mode))
        def collect_case(case):
            cases.append(case)

        with suppress(Unsatisfiable, SkipTest):
            collect_case()
    return cases


def replace_ids(body, ids):
    """Returns `body` with each top-level string that `ids` names replaced by that id."""
    if not isinstance(body, dict):
        return body
    return body | {name: id_ for name, id_ in ids.items() if isinstance(body.get(name), str)}


def generate_edge_variants(value):
    """Yields copies of `value` in which one leaf is an edge value of its type."""
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: variant} for variant in generate_edge_variants(child))
    elif isinstance(value, list):
        for child in value[:1]:
            yield from ([variant] for variant in generate_edge_variants(child))
    else:
        yield from _EDGE_VALUES.get(type(value), [])
