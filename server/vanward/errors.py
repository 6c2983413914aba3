"""Typed refusals. The app and the public pages show their own text for each code."""

from enum import StrEnum

from vanward.schemas import ApiModel

ErrorParam = str | int | bool | None


class ErrorCode(StrEnum):
    # Any route
    IDEMPOTENCY_KEY_REUSED = "idempotency_key_reused"
    INTERNAL_ERROR = "internal_error"
    INVALID_REQUEST = "invalid_request"
    NOT_FOUND = "not_found"
    RATE_LIMITED = "rate_limited"
    REQUEST_TOO_LARGE = "request_too_large"
    SERVICE_UNAVAILABLE = "service_unavailable"
    UNAUTHORIZED = "unauthorized"

    # Sign-in and contact details
    CODE_ATTEMPTS_EXCEEDED = "code_attempts_exceeded"
    CODE_DELIVERY_FAILED = "code_delivery_failed"
    CODE_EXPIRED = "code_expired"
    CODE_INCORRECT = "code_incorrect"
    CODE_RESEND_TOO_SOON = "code_resend_too_soon"
    INVALID_EMAIL = "invalid_email"
    INVALID_PHONE = "invalid_phone"
    PHONE_AREA_CODE_MISSING = "phone_area_code_missing"
    SMS_UNAVAILABLE = "sms_unavailable"

    # Business
    CURRENCY_LOCKED = "currency_locked"
    INVALID_IMAGE = "invalid_image"
    SETUP_INCOMPLETE = "setup_incomplete"
    SLUG_INVALID = "slug_invalid"
    SLUG_RESERVED = "slug_reserved"
    SLUG_TAKEN = "slug_taken"

    # Plans
    BILLING_UNAVAILABLE = "billing_unavailable"
    PLAN_LIMIT_REACHED = "plan_limit_reached"
    PRO_PLAN_REQUIRED = "pro_plan_required"
    PURCHASE_DECLINED = "purchase_declined"
    STORE_UNAVAILABLE = "store_unavailable"

    # Addresses
    ADDRESS_NOT_FOUND = "address_not_found"

    # Clients and services
    CLIENT_HAS_JOBS = "client_has_jobs"
    CLIENT_NOT_FOUND = "client_not_found"
    DUPLICATE_CLIENT = "duplicate_client"
    IMPORT_FILE_EMPTY = "import_file_empty"
    IMPORT_FILE_IS_VCARD = "import_file_is_vcard"
    IMPORT_FILE_IS_WORKBOOK = "import_file_is_workbook"
    IMPORT_FILE_MALFORMED = "import_file_malformed"
    IMPORT_FILE_NOT_CSV = "import_file_not_csv"
    IMPORT_FILE_TOO_LARGE = "import_file_too_large"
    IMPORT_NAME_COLUMN_MISSING = "import_name_column_missing"
    IMPORT_TOO_MANY_ROWS = "import_too_many_rows"
    SERVICE_NOT_FOUND = "service_not_found"

    # Jobs
    ADD_ON_NOT_FOUND = "add_on_not_found"
    ALREADY_EXISTS = "already_exists"
    DURATION_TOO_LONG = "duration_too_long"
    END_BEFORE_START = "end_before_start"
    JOB_CONFLICT = "job_conflict"
    JOB_HAS_PAYMENTS = "job_has_payments"
    JOB_NOT_FOUND = "job_not_found"
    SCHEDULE_CHANGED = "schedule_changed"
    SERVICE_INACTIVE = "service_inactive"

    # Booking
    BOOKING_NOT_CHANGEABLE = "booking_not_changeable"
    CONTACT_REQUIRED = "contact_required"
    NOT_ACCEPTING_BOOKINGS = "not_accepting_bookings"
    OUTSIDE_SERVICE_AREA = "outside_service_area"
    SLOT_UNAVAILABLE = "slot_unavailable"

    # Payments
    AMOUNT_OUT_OF_RANGE = "amount_out_of_range"
    CARD_PAYMENTS_UNAVAILABLE = "card_payments_unavailable"
    JOB_ALREADY_PAID = "job_already_paid"
    JOB_NOT_CHARGEABLE = "job_not_chargeable"
    PAYMENT_NOT_FOUND = "payment_not_found"
    PAYMENT_STATE_CHANGED = "payment_state_changed"
    PAYOUTS_NOT_ENABLED = "payouts_not_enabled"
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    RECIPIENT_MISSING = "recipient_missing"
    REFUND_EXCEEDS_PAYMENT = "refund_exceeds_payment"


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    params: dict[str, ErrorParam]


class ApiError(Exception):
    """A refusal. `params` are returned with camelCase keys; subclasses set the HTTP status."""

    status_code: int

    def __init__(self, code: ErrorCode, message: str, **params: ErrorParam) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.params = params


class UnauthorizedError(ApiError):
    status_code = 401


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    """The request is well formed, but the current state does not allow it."""

    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitedError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    """A temporary failure. The same request may succeed later."""

    status_code = 503
