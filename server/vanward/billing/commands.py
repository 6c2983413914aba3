from typing import Annotated

import typer

from vanward.auth.accounts import find_business
from vanward.billing.plans import grant_plan
from vanward.businesses.models import Plan
from vanward.command_transactions import open_transaction
from vanward.contacts import normalize_destination
from vanward.errors import InvalidInputError

plan_commands = typer.Typer()


@plan_commands.command("set-plan")
def set_plan(
    owner: Annotated[str, typer.Argument(help="Sign-in e-mail, or phone with its country code.")],
    plan: Plan,
) -> None:
    """Grant PLAN to the business of OWNER, without billing."""
    try:
        destination = normalize_destination(owner, country=None)
    except InvalidInputError as error:
        raise typer.BadParameter(error.message, param_hint="OWNER") from None

    with open_transaction() as session:
        business = find_business(session, destination)
        if business is None:
            raise typer.BadParameter(f"no account signs in with {destination}", param_hint="OWNER")
        grant_plan(session, business, plan)
    typer.echo(f"{business.name or destination} is on the {plan} plan")
