"""The exported tables. Times are in the business's zone, and amounts in major units."""

from collections.abc import Callable
from datetime import datetime
from typing import TypeVar

from sqlalchemy import Select
from sqlalchemy.orm import Session

from vanward.businesses.models import Business
from vanward.businesses.tenancy import select_owned
from vanward.clients.models import Client
from vanward.exports.csv_format import Cell, CsvResponse, create_csv_response
from vanward.jobs.models import Job
from vanward.money import convert_to_major_units
from vanward.payments.models import Payment

# Loading a whole table at once would hold the GIL, and so delay other requests.
BATCH_ROW_COUNT = 200

RowT = TypeVar("RowT")
Columns = dict[str, Callable[[RowT], Cell]]


def export_table(
    session: Session, filename: str, columns: Columns[RowT], query: Select[RowT]
) -> CsvResponse:
    rows = session.scalars(query.execution_options(yield_per=BATCH_ROW_COUNT))
    cells = ([get_cell(row) for get_cell in columns.values()] for row in rows)
    return create_csv_response(filename, list(columns), cells)


def format_local_time(instant: datetime | None, business: Business) -> str | None:
    return f"{instant.astimezone(business.zone):%Y-%m-%d %H:%M}" if instant else None


def export_clients(session: Session, business: Business) -> CsvResponse:
    """The headers are ones that the client import recognises."""
    columns: Columns[Client] = {
        "Name": lambda client: client.name,
        "Phone": lambda client: client.phone_e164,
        "Email": lambda client: client.email,
        "Address": lambda client: client.address.text if client.address else None,
        "Unit": lambda client: client.address.unit if client.address else None,
        "City": lambda client: client.address.locality if client.address else None,
        "Notes": lambda client: client.notes,
        "Latitude": lambda client: client.address.lat if client.address else None,
        "Longitude": lambda client: client.address.lng if client.address else None,
        "Address precision": lambda client: client.address.precision if client.address else None,
        "Created": lambda client: format_local_time(client.created_at, business),
        "Vanward ID": lambda client: client.id,
    }
    query = select_owned(Client, business).order_by(Client.name, Client.id)
    return export_table(session, "clients.csv", columns, query)


def export_jobs(session: Session, business: Business) -> CsvResponse:
    columns: Columns[Job] = {
        "Start": lambda job: format_local_time(job.start, business),
        "End": lambda job: format_local_time(job.end, business),
        "Client": lambda job: job.client_name,
        "Service": lambda job: job.service_name,
        "Add-ons": lambda job: ", ".join(add_on.name for add_on in job.add_ons),
        "Address": lambda job: job.address.full_text,
        "Status": lambda job: job.status,
        "Price": lambda job: convert_to_major_units(job.price_cents, business.currency),
        "Tax": lambda job: convert_to_major_units(job.tax_cents, business.currency),
        "Total": lambda job: convert_to_major_units(job.total_cents, business.currency),
        "Paid": lambda job: convert_to_major_units(job.paid_cents, business.currency),
        "Currency": lambda _: business.currency,
        "Payment state": lambda job: job.payment_state,
        "Source": lambda job: job.source,
        "Notes": lambda job: job.notes,
        "Access notes": lambda job: job.access_notes,
        "Job ID": lambda job: job.id,
        "Client ID": lambda job: job.client_id,
    }
    query = select_owned(Job, business).order_by(Job.start, Job.id)
    return export_table(session, "jobs.csv", columns, query)


def export_payments(session: Session, business: Business) -> CsvResponse:
    columns: Columns[Payment] = {
        "Created": lambda payment: format_local_time(payment.created_at, business),
        "Paid at": lambda payment: format_local_time(payment.paid_at, business),
        "Client": lambda payment: payment.client_name,
        "Status": lambda payment: payment.status,
        "Method": lambda payment: payment.method,
        "Amount": lambda payment: convert_to_major_units(payment.amount_cents, payment.currency),
        "Tax in amount": lambda payment: convert_to_major_units(
            payment.tax_cents, payment.currency
        ),
        "Tip": lambda payment: convert_to_major_units(payment.tip_cents, payment.currency),
        "Refunded": lambda payment: convert_to_major_units(
            payment.refunded_cents, payment.currency
        ),
        "Currency": lambda payment: payment.currency,
        "Receipt number": lambda payment: payment.receipt_number,
        "Payment ID": lambda payment: payment.id,
        "Job ID": lambda payment: payment.job_id,
        "Client ID": lambda payment: payment.client_id,
    }
    query = select_owned(Payment, business).order_by(Payment.created_at, Payment.id)
    return export_table(session, "payments.csv", columns, query)
