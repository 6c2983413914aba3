from dataclasses import dataclass
from datetime import date
from typing import Annotated

from fastapi import Depends, Query
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from vanward.context import AppContext
from vanward.errors import ErrorCode, InvalidInputError
from vanward.schemas import Day

MAX_RANGE_DAYS = 366 * 2

# These dependencies are `async` because FastAPI runs each synchronous one in a worker thread.


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_database_session(connection: HTTPConnection) -> Session:
    session: Session = connection.state.database_session
    return session


@dataclass(frozen=True)
class DateRange:
    first_day: date
    last_day: date


async def get_date_range(
    first_day: Annotated[Day, Query(alias="from")], last_day: Annotated[Day, Query(alias="to")]
) -> DateRange:
    if not 0 <= (last_day - first_day).days < MAX_RANGE_DAYS:
        raise InvalidInputError(
            ErrorCode.INVALID_REQUEST,
            f"from={first_day} and to={last_day} must span 1 to {MAX_RANGE_DAYS} days",
            field="to",
        )
    return DateRange(first_day, last_day)


Context = Annotated[AppContext, Depends(get_context)]
DatabaseSession = Annotated[Session, Depends(get_database_session)]
DateRangeQuery = Annotated[DateRange, Depends(get_date_range)]
