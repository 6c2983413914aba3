"""The base model and the field types that all request and response schemas share."""

from datetime import UTC, date, datetime
from typing import Annotated, Any, Generic, Self, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MIN_YEAR = 2000
MAX_YEAR = 2099
MAX_NAME_LENGTH = 120
MAX_SHORT_TEXT_LENGTH = 300
MAX_LONG_TEXT_LENGTH = 10_000
MAX_MINOR_UNITS = 1_000_000_000
# PostgreSQL cannot store U+0000 in text or JSONB.
TEXT_PATTERN = r"^[^\x00]*$"

ItemT = TypeVar("ItemT")
DateT = TypeVar("DateT", bound=date)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        frozen=True,
    )

    @classmethod
    def from_row(cls, row: object, **computed_fields: Any) -> Self:
        """Read each field from `row`, except those in `computed_fields`."""
        names = cls.model_fields.keys() - computed_fields.keys()
        return cls(**{name: getattr(row, name) for name in names}, **computed_fields)


class PatchModel(ApiModel):
    """A partial update. An omitted field is unchanged; null is valid only for nullable types."""

    def get_changes(self) -> dict[str, Any]:
        return {name: getattr(self, name) for name in self.model_fields_set}


def declare_omittable() -> Any:
    """Declare a PatchModel field that may be omitted, without making its type nullable."""
    return Field(default_factory=lambda: None)


class ItemList(ApiModel, Generic[ItemT]):
    items: list[ItemT]


def validate_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


def collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


Id = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
Name = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH, pattern=TEXT_PATTERN),
    BeforeValidator(collapse_whitespace),
]
ShortText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, max_length=MAX_SHORT_TEXT_LENGTH, pattern=TEXT_PATTERN
    ),
]
LongText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_LONG_TEXT_LENGTH, pattern=TEXT_PATTERN),
]
MinorUnits = Annotated[int, Field(ge=0, le=MAX_MINOR_UNITS)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
Day = Annotated[date, AfterValidator(validate_year)]
