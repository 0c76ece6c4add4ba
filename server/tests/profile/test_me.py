import pytest

from houselights.accounts import service

BERLIN = {"name": "Berlin", "lat": 52.52, "lng": 13.41}


def test_name_step_completes_sign_up(guest_client, request_code, create_client):
    body = {"email": "new@example.com", "code": request_code("new@example.com")}
    client = create_client(guest_client.post("/auth/verify", json=body).json()["token"])

    client.patch("/me", json={"displayName": "Noor", "acceptsRules": True})

    user = client.get("/me").json()
    assert (user["displayName"], user["acceptsRules"]) == ("Noor", True)


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [
        ("  Robin   Day ", "Robin Day"),
        ("山田太郎", "山田太郎"),
        ("Zoe\u0308", "Zo\u00eb"),
        ("x" * 30, "x" * 30),
    ],
)
def test_display_name_is_normalized(member_client, typed_name, expected_name):
    assert (
        member_client.patch("/me", json={"displayName": typed_name}).json()["displayName"]
        == expected_name
    )


@pytest.mark.parametrize("name", ["ab", "  a  ", "x" * 31, "\u200b" * 5, "abc\u202edef", "abc\0"])
def test_invalid_display_name_is_refused(member_client, name):
    assert member_client.patch("/me", json={"displayName": name}).status_code == 422


def test_update_keeps_the_fields_that_it_omits(member_client):
    member_client.patch("/me", json={"homeCity": BERLIN})

    user = member_client.patch("/me", json={"appearsInRankings": False}).json()

    assert (user["homeCity"], user["appearsInRankings"]) == ("Berlin", False)


def test_null_clears_the_home_city(member_client):
    member_client.patch("/me", json={"homeCity": BERLIN})

    user = member_client.patch("/me", json={"homeCity": None}).json()

    assert (user["homeCity"], user["homeLat"]) == (None, None)


def test_member_cannot_change_their_role_or_points(member_client):
    user = member_client.patch("/me", json={"role": "moderator", "points": 999}).json()

    assert (user["role"], user["points"]) == ("member", 0)


@pytest.mark.parametrize(("points", "expected_points"), [(0, 500), (499, 500), (500, 1000)])
def test_next_reward_is_the_next_multiple_of_500(member, call_service, points, expected_points):
    call_service(service.add_to_totals, member.id, points=points, checkin_count=0)

    assert member.client.get("/me").json()["nextRewardPoints"] == expected_points
