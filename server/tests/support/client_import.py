from pathlib import Path

from tests.support.owner import read_json

SAMPLES_DIRECTORY = Path(__file__).parents[1] / "clients" / "samples"


def read_sample(name):
    return (SAMPLES_DIRECTORY / f"{name}.csv").read_text(encoding="utf-8")


def encode_content(content):
    return content.encode() if isinstance(content, str) else content


def upload_file(owner, content, **fields):
    file = ("clients.csv", encode_content(content))
    return owner.post("/clients/import", files={"file": file}, data=fields)


def import_file(owner, content, **fields):
    return read_json(upload_file(owner, content, **fields))


def preview_rows(owner, content):
    return import_file(owner, content, dryRun=True)["rows"]


def list_client_values(owner):
    """Return the stored clients without their generated fields."""
    names = ("name", "phoneE164", "email", "address", "notes")
    clients = read_json(owner.get("/clients"))["items"]
    return [{name: client[name] for name in names} for client in clients]
