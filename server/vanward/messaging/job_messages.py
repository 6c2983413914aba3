"""The wording of messages to clients about their jobs."""

from enum import StrEnum

from vanward.i18n.formatting import Formatter
from vanward.jobs.models import Job
from vanward.messaging.models import Channel
from vanward.messaging.outbox import MessageContent
from vanward.web.emails import render_email

# Ends the deduplication key of a message that also covers the later jobs of a series.
SERIES_KEY_SUFFIX = ":series"


class JobEvent(StrEnum):
    """Each value is a key prefix in the "notification" catalog."""

    BOOKED = "booked"
    MOVED = "moved"
    CANCELED = "canceled"
    REMINDER = "reminder"
    ON_MY_WAY = "onMyWay"


def build_manage_url(public_url: str, job: Job) -> str:
    return f"{public_url}/m/{job.manage_token}"


def build_job_message(
    event: JobEvent,
    job: Job,
    channel: Channel,
    formatter: Formatter,
    public_url: str,
    includes_later_jobs: bool,
    **params: str,
) -> MessageContent:
    """An SMS contains no visitor input, so the booking form cannot be used to send spam."""
    params |= {
        "business": formatter.business.name,
        "service": job.service_name,
        "day": formatter.format_short_day(job.start),
        "time": formatter.format_time(job.start),
    }
    subject = formatter.translate(f"notification.{event}Subject", **params)
    summary = formatter.translate(f"notification.{event}Body", **params)
    has_link = event not in (JobEvent.CANCELED, JobEvent.ON_MY_WAY)
    manage_url = build_manage_url(public_url, job) if has_link else None
    later_jobs_note = (
        formatter.translate(f"notification.{event}LaterJobs") if includes_later_jobs else None
    )
    sentences = [summary, later_jobs_note] if later_jobs_note else [summary]
    if manage_url:
        sentences.append(formatter.translate("notification.link", url=manage_url))

    if channel is Channel.SMS:
        stop_hint = formatter.translate("notification.stopHint")
        return MessageContent(subject, "\n".join([*sentences, stop_hint]))

    html = render_email(
        "email/job.html",
        formatter,
        public_url,
        title=formatter.translate(f"notification.{event}Title"),
        # The title and the table lack only the arrival time and the later jobs.
        summary=summary if event is JobEvent.ON_MY_WAY else later_jobs_note,
        job=job,
        service=job.service_description,
        manage_url=manage_url,
    )
    return MessageContent(subject, "\n\n".join(sentences), html)
