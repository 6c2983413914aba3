from datetime import timedelta
from random import Random

import typer

from dev.demo.businesses import create_demo_business
from dev.demo.calendar import DemoCalendar
from dev.demo.profiles import DEMO_PROFILES
from vanward.auth.accounts import find_business
from vanward.context import AppContext

FUTURE_DURATION = timedelta(days=6)


def add_demo_data(context: AppContext) -> None:
    """Create each missing demo business with its history, and fill the coming empty days."""
    for profile in DEMO_PROFILES:
        generator = Random(profile.name)
        with context.session_factory.begin() as session:
            business = find_business(session, profile.destination)
            history_duration = timedelta()
            if business is None:
                typer.echo(f"Adding the demo business {profile.name} (first run only)")
                business = create_demo_business(session, context, profile, generator)
                history_duration = profile.history_duration
            calendar = DemoCalendar(session, context, business, profile, generator)
            calendar.fill_days(calendar.today - history_duration, calendar.today + FUTURE_DURATION)
