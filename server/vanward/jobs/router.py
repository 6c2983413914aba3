from vanward.auth.dependencies import CurrentBusiness
from vanward.businesses.tenancy import get_owned
from vanward.jobs import creation, editing, schedule_queries, time_blocks
from vanward.jobs.models import Job
from vanward.jobs.schemas import (
    JobCreate,
    JobPatch,
    JobResponse,
    SeriesScope,
    TimeBlockCreate,
    TimeBlockInput,
    TimeBlockResponse,
)
from vanward.schemas import Id, ItemList
from vanward.web.dependencies import Context, DatabaseSession, DateRangeQuery
from vanward.web.routing import create_router

router = create_router("jobs")


@router.get("/jobs")
def list_jobs(
    business: CurrentBusiness, session: DatabaseSession, dates: DateRangeQuery
) -> ItemList[JobResponse]:
    jobs = schedule_queries.list_jobs(session, business, dates.first_day, dates.last_day)
    return ItemList(items=[JobResponse.model_validate(job) for job in jobs])


@router.post("/jobs", status_code=201)
def create_job(
    body: JobCreate, business: CurrentBusiness, session: DatabaseSession, context: Context
) -> JobResponse:
    return JobResponse.model_validate(creation.create_job(session, context, business, body))


@router.get("/jobs/{job_id}")
def get_job(job_id: Id, business: CurrentBusiness, session: DatabaseSession) -> JobResponse:
    return JobResponse.model_validate(get_owned(session, Job, business, job_id))


@router.patch("/jobs/{job_id}")
def update_job(
    job_id: Id,
    patch: JobPatch,
    business: CurrentBusiness,
    session: DatabaseSession,
    context: Context,
) -> JobResponse:
    return JobResponse.model_validate(editing.update_job(session, context, business, job_id, patch))


@router.delete("/jobs/{job_id}", status_code=204)
def delete_job(
    job_id: Id,
    business: CurrentBusiness,
    session: DatabaseSession,
    context: Context,
    scope: SeriesScope = SeriesScope.THIS,
) -> None:
    editing.delete_job(session, context, business, job_id, scope)


@router.post("/time-blocks", status_code=201)
def create_time_block(
    body: TimeBlockCreate, business: CurrentBusiness, session: DatabaseSession
) -> TimeBlockResponse:
    return TimeBlockResponse.model_validate(time_blocks.create_time_block(session, business, body))


@router.put("/time-blocks/{block_id}")
def replace_time_block(
    block_id: Id, body: TimeBlockInput, business: CurrentBusiness, session: DatabaseSession
) -> TimeBlockResponse:
    block = time_blocks.replace_time_block(session, business, block_id, body)
    return TimeBlockResponse.model_validate(block)


@router.delete("/time-blocks/{block_id}", status_code=204)
def delete_time_block(block_id: Id, business: CurrentBusiness, session: DatabaseSession) -> None:
    time_blocks.delete_time_block(session, business, block_id)
