from tests.support.owner import read_json


def get_summary(owner, client_id):
    return read_json(owner.get(f"/clients/{client_id}/summary"))


def test_a_new_client_has_no_history(owner):
    assert get_summary(owner, owner.create_client()["id"]) == {"jobCount": 0, "totalPaidCents": 0}


def test_the_job_count_leaves_out_canceled_jobs(owner):
    client_id = owner.create_job("10:00")["clientId"]
    owner.update_job(owner.create_job("14:00", clientId=client_id), status="canceled")

    assert get_summary(owner, client_id)["jobCount"] == 1


def test_the_total_paid_includes_tips(owner):
    job = owner.create_job()
    payment = {"jobId": job["id"], "amountCents": 18000, "tipCents": 2700, "method": "cash"}
    read_json(owner.post("/payments", json=payment))

    assert get_summary(owner, job["clientId"])["totalPaidCents"] == 20700


def test_jobs_are_paged_from_the_latest(owner):
    client_id = owner.create_client()["id"]
    jobs = [owner.create_job(time, clientId=client_id) for time in ["09:00", "11:00", "13:00"]]
    owner.create_job("15:00")
    path = f"/clients/{client_id}/jobs"

    first_page = read_json(owner.get(path, params={"limit": 2}))
    last_page = read_json(owner.get(path, params={"limit": 2, "cursor": first_page["nextCursor"]}))

    assert first_page["items"] + last_page["items"] == jobs[::-1]
    assert last_page["nextCursor"] is None
