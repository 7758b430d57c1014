"""Schemathesis generates valid and invalid requests for every operation of the OpenAPI file.

The run is deterministic. For a deeper one, set FUZZ_EXAMPLE_COUNT.
"""

import os

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from dev.provisioning import delete_redis_keys
from dev.settings import SERVER_DIRECTORY
from tests.contract.scenario import create_callers, snapshot_database

# For each operation and each generation mode.
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "5"))
CHECKS = [
    not_a_server_error,
    checks.content_type_conformance,
    checks.response_schema_conformance,
    checks.status_code_conformance,
]
WRONG_CALLER_STATUS_CODES = (403, 404, 409)
MIN_SUCCESSFUL_OPERATION_RATIO = 0.8


def substitute_values(generated_values, real_values):
    if not isinstance(generated_values, dict):
        return generated_values
    return {name: real_values.get(name, value) for name, value in generated_values.items()}


class Fuzzer:
    def __init__(self, app, callers, reset_state):
        self.app = app
        self.callers = callers
        self.reset_state = reset_state
        self.successful_labels = set()

    def fuzz_operation(self, operation, mode):
        @hypothesis.seed(1)
        @hypothesis.settings(
            database=None,
            deadline=None,
            max_examples=EXAMPLE_COUNT,
            phases=[hypothesis.Phase.generate],
            suppress_health_check=list(hypothesis.HealthCheck),
        )
        @hypothesis.given(operation.as_strategy(mode))
        def collect_case(case):
            cases.append(case)

        cases = []
        collect_case()
        for index, case in enumerate(cases):
            is_valid = mode == schemathesis.GenerationMode.POSITIVE
            self.send_until_permitted(case, has_real_fields=is_valid and index % 2 == 0)

    def send_until_permitted(self, case, has_real_fields):
        for caller in self.callers:
            response = self.send_case(case, caller, has_real_fields)
            if response.status_code < 300:
                self.successful_labels.add(case.operation.label)
                if case.method != "GET":
                    self.reset_state()
            if response.status_code not in WRONG_CALLER_STATUS_CODES:
                # The same caller probably suits the next case.
                self.callers = [caller, *(each for each in self.callers if each is not caller)]
                return

    def send_case(self, case, caller, has_real_fields):
        values = caller.get_values(case.path)
        case.path_parameters = substitute_values(case.path_parameters, values)
        if has_real_fields:
            case.query = substitute_values(case.query, values)
            case.body = substitute_values(case.body, values)
        headers = {"Authorization": f"Bearer {caller.client.token}"}
        with self.app.app_context():
            response = case.call(app=self.app, base_url="http://localhost", headers=headers)
        case.validate_response(response, checks=CHECKS)
        return response


@pytest.fixture
def fuzzer(app, settings, create_client, customer, shopper, courier, vendor):
    callers = create_callers(create_client, customer, shopper, courier, vendor)
    with snapshot_database() as restore_snapshot:

        def reset_state():
            restore_snapshot()
            delete_redis_keys(settings)

        yield Fuzzer(app, callers, reset_state)


def test_no_request_causes_a_server_error_or_an_undocumented_response(fuzzer):
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json", config=config)
    operations = [result.ok() for result in schema.get_all_operations()]

    for operation in operations:
        fuzzer.fuzz_operation(operation, schemathesis.GenerationMode.POSITIVE)
        if operation.body or operation.query:
            fuzzer.fuzz_operation(operation, schemathesis.GenerationMode.NEGATIVE)

    refused_labels = {operation.label for operation in operations} - fuzzer.successful_labels
    assert 1 - len(refused_labels) / len(operations) >= MIN_SUCCESSFUL_OPERATION_RATIO
