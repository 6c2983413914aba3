def test_request_without_a_token_is_unauthorized(api):
    assert api.get("/session").status_code == 401


def test_revoked_session_is_unauthorized(owner):
    owner.delete("/session")

    assert owner.get("/session").status_code == 401


def test_session_expires_after_thirty_unused_days(owner, clock):
    clock.advance(days=30)

    assert owner.get("/session").status_code == 401


def test_using_a_session_extends_it(owner, clock):
    clock.advance(days=29)
    owner.get("/session")
    clock.advance(days=29)

    assert owner.get("/session").status_code == 200
