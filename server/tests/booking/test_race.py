from benchmarks.booking_race import EXPECTED_OUTCOME, run_race
from dev.databases import create_temporary_database

# `npm run benchmark -- --suite booking-race` runs 100.
ROUND_COUNT = 3


def test_acceptance_6_simultaneous_clients_on_two_workers_get_one_job():
    # Its own database has no region for the workers to load.
    with create_temporary_database("race") as database_url:
        outcomes = run_race(database_url, ROUND_COUNT)

    assert outcomes == [EXPECTED_OUTCOME] * ROUND_COUNT
