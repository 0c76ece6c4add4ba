def test_health_answers_ok(guest_client):
    assert guest_client.get("/health").json() == {"status": "ok"}


def test_ready_answers_ok_while_the_database_is_reachable(guest_client):
    assert guest_client.get("/ready").status_code == 200


def test_unknown_path_answers_with_an_error_code(guest_client):
    response = guest_client.get("/missing")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
