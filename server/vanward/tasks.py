"""The schedule of background tasks. Every worker runs all of them, so each must be idempotent."""

import logging
from collections.abc import Callable
from datetime import UTC, timedelta
from functools import partial

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy.exc import OperationalError

from vanward.auth.cleanup import delete_expired_credentials
from vanward.billing.plans import poll_entitlements
from vanward.context import AppContext
from vanward.geo.geocoding.lookup import preload_address_indexes
from vanward.jobs.tasks import (
    learn_travel_factors,
    refresh_imminent_drives,
    replace_estimated_drives,
)
from vanward.messaging.delivery import deliver_due_messages
from vanward.messaging.models import Channel
from vanward.messaging.reminders import queue_due_reminders
from vanward.payments.payouts import poll_payout_accounts
from vanward.payments.reconciliation import expire_charges, poll_charges
from vanward.rate_limits.counters import delete_expired_counters
from vanward.retention import delete_old_records
from vanward.routing.preloading import prepare_route_planner

Task = Callable[[AppContext], None]

TASK_INTERVALS: dict[Task, timedelta] = {
    # One task for each channel, so that a stalled gateway delays no other.
    **{partial(deliver_due_messages, channel=channel): timedelta(seconds=1) for channel in Channel},
    queue_due_reminders: timedelta(seconds=30),
    refresh_imminent_drives: timedelta(minutes=1),
    replace_estimated_drives: timedelta(minutes=10),
    learn_travel_factors: timedelta(seconds=30),
    delete_expired_counters: timedelta(minutes=10),
    preload_address_indexes: timedelta(seconds=2),
    poll_charges: timedelta(seconds=1),
    expire_charges: timedelta(seconds=1),
    poll_payout_accounts: timedelta(minutes=1),
    poll_entitlements: timedelta(minutes=1),
    prepare_route_planner: timedelta(seconds=1),
    delete_expired_credentials: timedelta(minutes=10),
    delete_old_records: timedelta(hours=1),
}

logger = logging.getLogger(__name__)


def run_task(task: Task, context: AppContext) -> None:
    """Log one line for a database outage, instead of a stack trace each second."""
    try:
        task(context)
    except OperationalError as error:
        logger.warning("Database operation of a task failed: %s", type(error.orig).__name__)


def create_scheduler(context: AppContext) -> BackgroundScheduler:
    # A run that outlasts its interval is expected; APScheduler would warn about each one.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    scheduler = BackgroundScheduler(
        timezone=UTC,
        executors={"default": ThreadPoolExecutor(len(TASK_INTERVALS))},
        job_defaults={"coalesce": True, "misfire_grace_time": None},
    )
    for task, interval in TASK_INTERVALS.items():
        scheduler.add_job(
            run_task, "interval", args=[task, context], seconds=interval.total_seconds()
        )
    return scheduler
