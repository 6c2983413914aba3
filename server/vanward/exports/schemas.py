from vanward.schemas import ApiModel


class CalendarFeedResponse(ApiModel):
    # Null while the feed is switched off.
    url: str | None
