from fastapi import Response, UploadFile

from vanward.auth.dependencies import CurrentBusiness
from vanward.businesses import logos, profile
from vanward.businesses.locking import lock_business
from vanward.businesses.schemas import BusinessPatch, BusinessResponse, build_business_response
from vanward.scheduling.availability import Availability
from vanward.schemas import Id
from vanward.web.dependencies import Context, DatabaseSession
from vanward.web.routing import create_router
from vanward.web.static_files import IMMUTABLE_CACHE_HEADERS

router = create_router("business")


@router.get("/business")
def get_business(business: CurrentBusiness, context: Context) -> BusinessResponse:
    return build_business_response(business, context)


@router.patch("/business")
def update_business(
    patch: BusinessPatch, business: CurrentBusiness, session: DatabaseSession, context: Context
) -> BusinessResponse:
    profile.update_business(session, context, business, patch)
    return build_business_response(business, context)


@router.post("/business/setup/complete")
def complete_setup(
    business: CurrentBusiness, session: DatabaseSession, context: Context
) -> BusinessResponse:
    profile.complete_setup(session, business)
    return build_business_response(business, context)


@router.post("/business/logo")
def upload_logo(
    file: UploadFile, business: CurrentBusiness, session: DatabaseSession, context: Context
) -> BusinessResponse:
    content = logos.encode_logo(file.file)
    logos.replace_logo(session, lock_business(session, business.id), content)
    return build_business_response(business, context)


@router.delete("/business/logo")
def delete_logo(
    business: CurrentBusiness, session: DatabaseSession, context: Context
) -> BusinessResponse:
    logos.remove_logo(session, lock_business(session, business.id))
    return build_business_response(business, context)


@router.get("/logos/{logo_id}", response_class=Response)
def get_logo(logo_id: Id, session: DatabaseSession) -> Response:
    content = logos.get_logo_content(session, logo_id)
    return Response(content, media_type="image/png", headers=IMMUTABLE_CACHE_HEADERS)


@router.get("/availability")
def get_availability(business: CurrentBusiness) -> Availability:
    return business.availability


@router.put("/availability")
def replace_availability(
    availability: Availability, business: CurrentBusiness, session: DatabaseSession
) -> Availability:
    lock_business(session, business.id).availability = availability
    return availability
