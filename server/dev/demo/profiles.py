"""The fictional businesses, services and clients of the demo."""

from dataclasses import dataclass
from datetime import timedelta

from vanward.businesses.models import Plan
from vanward.catalog.add_ons import AddOnInput
from vanward.catalog.schemas import ServiceCreate


@dataclass(frozen=True)
class DemoProfile:
    destination: str
    name: str
    owner_name: str
    plan: Plan
    base_address_query: str
    services: tuple[ServiceCreate, ...]
    client_count: int
    history_duration: timedelta
    daily_job_counts: tuple[int, ...]
    job_notes: tuple[str, ...]


SUV = AddOnInput(id="suv", name="SUV or pickup", price_cents=3000, duration_min=20)
PET_HAIR = AddOnInput(id="pet-hair", name="Pet hair removal", price_cents=2500, duration_min=15)

PRO_PROFILE = DemoProfile(
    destination="sam@shine-on.example",
    name="Shine On Detailing",
    owner_name="Sam Rivera",
    plan=Plan.PRO,
    base_address_query="Avenida General Rivera 2345",
    services=(
        ServiceCreate(
            name="Express wash",
            description="Hand wash, wheels and windows",
            duration_min=45,
            price_cents=6000,
            buffer_min=10,
        ),
        ServiceCreate(
            name="Interior clean",
            description="Vacuum, steam and leather care",
            duration_min=90,
            price_cents=12000,
            buffer_min=10,
            add_ons=(PET_HAIR,),
        ),
        ServiceCreate(
            name="Full detail",
            description="Inside and out, with wax",
            duration_min=120,
            price_cents=18000,
            buffer_min=10,
            add_ons=(SUV, PET_HAIR),
        ),
    ),
    client_count=36,
    history_duration=timedelta(days=100),
    daily_job_counts=(2, 2, 3, 3, 4),
    job_notes=(
        "Grey SUV, dog hair in the back.",
        "Water tap is beside the garage.",
        "Two child seats: leave them in.",
        "Coffee stain on the passenger seat.",
    ),
)

FREE_PROFILE = DemoProfile(
    destination="lucia@roadside-bikes.example",
    name="Roadside Bike Repair",
    owner_name="Lucía Ferreira",
    plan=Plan.FREE,
    base_address_query="Bulevar General Artigas 1825",
    services=(ServiceCreate(name="Tune-up", duration_min=60, price_cents=4500, buffer_min=10),),
    client_count=8,
    history_duration=timedelta(days=20),
    daily_job_counts=(0, 1, 1),
    job_notes=("Rear brake rubs.", "Bring a 29-inch tube."),
)

DEMO_PROFILES = (PRO_PROFILE, FREE_PROFILE)

CLIENT_NAMES = [
    "Valentina Suárez",
    "Tomás Becker",
    "Priya Nair",
    "Elena Ruiz",
    "Martín Acosta",
    "Camila Pereira",
    "Joaquín Silva",
    "Sofía Cabrera",
    "Mateo Núñez",
    "Léa Bouchard",
    "Wei Chen",
    "Florencia Olivera",
    "Diego Techera",
    "Ana Da Silva",
    "Nicolás Méndez",
    "Rosa Iturbe",
    "Ken Ito",
    "Agustina Viera",
    "Bruno Larrosa",
    "Paula Giménez",
    "Marcus Okafor",
    "Inés Etcheverry",
    "Gonzalo Píriz",
    "Dana Cole",
    "Julieta Barrios",
    "Santiago Rossi",
    "Micaela Duarte",
    "Andrés Fagúndez",
    "Carolina Lema",
    "Federico Sosa",
    "Natalia Quintana",
    "Hugo Walsh",
    "Victoria Ramos",
    "Pablo Zunino",
    "Joy Adams",
    "Emilia Tabárez",
]

SAMPLE_ADDRESSES = (
    "Avenida 18 de Julio 1234",
    "Avenida Brasil 2800",
    "Zabala 1401",
    "Avenida Italia 4220",
    "Bulevar España 2565",
)
