import time

WAIT_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.05


def wait_until(get_result):
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"no result within {WAIT_TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
