import pytest

# The suites are imported by test modules, so pytest would not rewrite their assertions by itself.
pytest.register_assert_rewrite(
    "tests.contracts.billing_gateway",
    "tests.contracts.payment_provider",
    "tests.contracts.push_gateway",
)
