"""Creates a demo business with its services and clients, at real addresses."""

import io
import math
from random import Random

from PIL import Image, ImageDraw
from sqlalchemy.orm import Session

from dev.demo.profiles import CLIENT_NAMES, DemoProfile
from dev.payment_setup import set_payouts_status, set_subscription
from dev.regions import MONTEVIDEO
from vanward.auth.accounts import get_or_create_business
from vanward.businesses.logos import encode_logo, replace_logo
from vanward.businesses.models import Business
from vanward.businesses.profile import complete_setup, update_business
from vanward.businesses.schemas import BusinessPatch
from vanward.businesses.slugs import normalize_slug
from vanward.catalog.services import create_service
from vanward.clients.editing import create_client
from vanward.clients.schemas import ClientCreate
from vanward.context import AppContext
from vanward.geo.geocoding.lookup import match_addresses, search_nearby_addresses
from vanward.geo.schemas import Address, AddressPrecision
from vanward.geo.travel import Point
from vanward.i18n.translation import Language
from vanward.scheduling.availability import Availability, WeeklyWindow

LAT_RANGE = (-34.92, -34.86)
LNG_RANGE = (-56.21, -56.06)
# Every sixth client has an e-mail address and no phone.
EMAIL_ONLY_INTERVAL = 6
HOURS = Availability(
    weekly=tuple(WeeklyWindow(weekday=day, start="08:00", end="18:00") for day in range(1, 7))
)


def find_random_address(context: AppContext, generator: Random) -> Address:
    while True:
        point = Point(generator.uniform(*LAT_RANGE), generator.uniform(*LNG_RANGE))
        for suggestion in search_nearby_addresses(context, point).items:
            if suggestion.precision is AddressPrecision.EXACT:
                return Address.model_validate(suggestion.model_dump())


def draw_logo() -> bytes:
    image = Image.new("RGB", (1024, 1024), "#17202C")
    canvas = ImageDraw.Draw(image)
    angles = [math.radians(degrees) for degrees in range(0, 360, 5)]
    for x, y, radius in [(440, 440, 270), (710, 620, 140), (440, 790, 80)]:
        outline = [(x + radius * math.cos(a) ** 3, y + radius * math.sin(a) ** 3) for a in angles]
        canvas.polygon(outline, fill="#FFA94D")
    output = io.BytesIO()
    image.save(output, "PNG")
    output.seek(0)
    return encode_logo(output)


def create_demo_business(
    session: Session, context: AppContext, profile: DemoProfile, generator: Random
) -> Business:
    now = context.clock()
    business = get_or_create_business(session, profile.destination, Language.ENGLISH, now)
    set_subscription(session, context, business, profile.plan)
    query = profile.base_address_query
    patch = BusinessPatch.model_validate(
        {
            "name": profile.name,
            "owner_name": profile.owner_name,
            "base_address": match_addresses(context, [query])[query],
            "timezone": MONTEVIDEO.timezone,
        }
    )
    update_business(session, context, business, patch)
    complete_setup(session, business)
    business.availability = HOURS
    if business.is_pro:
        set_payouts_status(session, context, business)
        replace_logo(session, business, draw_logo())
        business.receipt_footer = "Thanks for choosing Shine On. See you in four weeks!"

    for service in profile.services:
        create_service(session, business, service, context.clock())
    created_at = now - profile.history_duration
    for index, name in enumerate(generator.sample(CLIENT_NAMES, profile.client_count), start=1):
        client = ClientCreate(
            name=name,
            phone_e164=f"+59899555{index:03}" if index % EMAIL_ONLY_INTERVAL else None,
            email=f"{normalize_slug(name)}@example.com",
            address=find_random_address(context, generator),
        )
        create_client(session, business, client, created_at)
    return business
