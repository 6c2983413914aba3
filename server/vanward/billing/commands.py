from typing import Annotated

import typer
from sqlalchemy import select

from vanward.auth.models import User
from vanward.billing.plans import grant_plan
from vanward.businesses.models import Business, Plan
from vanward.contacts import normalize_email, normalize_phone
from vanward.database import create_database_engine, create_session_factory
from vanward.errors import InvalidInputError
from vanward.settings import DatabaseSettings, load_settings

plan_commands = typer.Typer()


@plan_commands.command("set-plan")
def set_plan(
    owner: Annotated[str, typer.Argument(help="Sign-in e-mail, or phone with its country code.")],
    plan: Plan,
) -> None:
    """Grant PLAN to the business of OWNER, without billing."""
    try:
        destination = normalize_email(owner) if "@" in owner else normalize_phone(owner, None)
    except InvalidInputError as error:
        raise typer.BadParameter(error.message, param_hint="OWNER") from None

    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    with create_session_factory(engine).begin() as session:
        query = select(Business).join(User).where(User.destination == destination)
        business = session.scalar(query)
        if business is None:
            raise typer.BadParameter(f"no account signs in with {destination}", param_hint="OWNER")
        grant_plan(session, business, plan)
    typer.echo(f"{business.name or destination} is on the {plan} plan")
