from vanward.context import AppContext


def prepare_route_planner(context: AppContext) -> None:
    context.route_planner.prepare()
