import pytest


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [
        pytest.param(52.4996, 13.4449, ("Berlin", "DE"), id="district"),
        pytest.param(51.5432, -0.1519, ("London", "GB"), id="borough"),
        pytest.param(40.7336, -74.1711, ("Newark", "US"), id="next to a larger city"),
        pytest.param(48.5730, 7.8100, ("Kehl", "DE"), id="at a border"),
        pytest.param(-34.6, -58.4, ("Buenos Aires", "AR"), id="south-west"),
    ],
)
def test_position_gives_its_city(guest_client, lat, lng, expected):
    city = guest_client.get("/cities/nearest", params={"lat": lat, "lng": lng}).json()

    assert (city["name"], city["country"]) == expected


def test_remote_position_gives_a_distant_city(guest_client):
    city = guest_client.get("/cities/nearest", params={"lat": 90, "lng": 180}).json()

    assert city["lat"] > 70


@pytest.mark.parametrize("lat", ["91", "nan", "inf", "north"])
def test_invalid_latitude_is_rejected(guest_client, lat):
    assert guest_client.get("/cities/nearest", params={"lat": lat, "lng": 0}).status_code == 422
