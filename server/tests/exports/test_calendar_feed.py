from icalendar import Calendar

from tests.support.owner import create_owner, read_json
from tests.support.stand_ins import parse_local_time


def create_feed(owner):
    return read_json(owner.post("/calendar-feed"))["url"]


def read_events(api, url):
    return Calendar.from_ical(api.get(url).content).events


def test_the_feed_is_off_until_it_is_created(owner):
    assert read_json(owner.get("/calendar-feed")) == {"url": None}


def test_the_feed_lists_a_job_without_a_session(api, owner):
    owner.create_job("10:00")

    [event] = read_events(api, create_feed(owner))

    assert (event["summary"], event["location"]) == ("Priya Nair · Full detail", "1 Alder Road")
    assert (event.start, event.end) == (parse_local_time("10:00"), parse_local_time("11:00"))


def test_a_moved_job_keeps_its_uid(api, owner):
    job = owner.create_job("10:00")
    url = create_feed(owner)
    [event] = read_events(api, url)

    owner.update_job(job, start=parse_local_time("14:00").isoformat())

    assert [moved_event["uid"] for moved_event in read_events(api, url)] == [event["uid"]]


def test_a_canceled_job_leaves_the_feed(api, owner):
    owner.update_job(owner.create_job(), status="canceled")

    assert read_events(api, create_feed(owner)) == []


def test_notes_stay_text(api, owner):
    notes = "Dog; friendly, big\nEND:VEVENT"
    owner.create_job(notes=notes)

    assert [event["description"] for event in read_events(api, create_feed(owner))] == [notes]


def test_access_notes_are_left_out(api, owner):
    owner.create_job(accessNotes="Gate code")

    assert "Gate code" not in api.get(create_feed(owner)).text


def test_the_feed_holds_no_jobs_of_another_business(app, api, owner):
    owner.create_job()

    assert read_events(api, create_feed(create_owner(app))) == []


def test_a_new_url_revokes_the_previous_one(api, owner):
    urls = [create_feed(owner), create_feed(owner)]

    assert [api.get(url).status_code for url in urls] == [404, 200]


def test_switching_the_feed_off_revokes_its_url(api, owner):
    url = create_feed(owner)

    read_json(owner.delete("/calendar-feed"))

    assert api.get(url).status_code == 404
