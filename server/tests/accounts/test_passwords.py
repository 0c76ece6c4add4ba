import pytest

PASSWORD = "correct horse"


@pytest.fixture
def set_password(guest_client, request_code, member):
    def verify_with_password(password):
        body = {"email": member.email, "code": request_code(member.email), "password": password}
        return guest_client.post("/auth/verify", json=body)

    return verify_with_password


@pytest.fixture
def sign_in(guest_client, member):
    def post_password(password, email=member.email):
        return guest_client.post("/auth/password", json={"email": email, "password": password})

    return post_password


def test_password_set_with_a_code_signs_in(set_password, sign_in, member):
    set_password(PASSWORD)

    assert sign_in(PASSWORD).json()["user"]["id"] == str(member.id)


def test_wrong_code_sets_no_password(guest_client, request_code, sign_in, member):
    request_code(member.email)

    guest_client.post(
        "/auth/verify", json={"email": member.email, "code": "00000000", "password": PASSWORD}
    )

    assert sign_in(PASSWORD).status_code == 401


def test_reset_replaces_the_old_password(set_password, sign_in):
    set_password(PASSWORD)

    set_password("battery staple")

    assert (sign_in(PASSWORD).status_code, sign_in("battery staple").status_code) == (401, 200)


def test_password_change_ends_the_other_sessions(set_password, member_client):
    set_password(PASSWORD)

    assert member_client.get("/me").status_code == 401


def test_sign_in_by_code_keeps_the_password(set_password, sign_in):
    set_password(PASSWORD)

    set_password(None)

    assert sign_in(PASSWORD).status_code == 200


def test_wrong_password_and_unknown_address_get_the_same_answer(set_password, sign_in):
    set_password(PASSWORD)

    assert sign_in("wrong password").json() == sign_in(PASSWORD, "nobody@example.com").json()


@pytest.mark.parametrize(
    ("password", "expected_status"),
    [
        ("x" * 7, 422),
        ("x" * 8, 200),
        ("x" * 72, 200),
        ("x" * 73, 422),
        ("é" * 37, 422),
        ("abcd\0efgh", 422),
    ],
)
def test_password_has_8_characters_to_72_bytes(set_password, password, expected_status):
    assert set_password(password).status_code == expected_status


def test_accents_match_however_the_keyboard_composes_them(set_password, sign_in):
    set_password("caf\u00e9 au lait")

    assert sign_in("cafe\u0301 au lait").status_code == 200


def test_ten_failures_block_further_password_attempts(set_password, sign_in):
    set_password(PASSWORD)

    for _ in range(10):
        sign_in("wrong password")

    assert sign_in(PASSWORD).json()["code"] == "rate_limited"


def test_successful_sign_ins_are_not_rate_limited(set_password, sign_in):
    set_password(PASSWORD)

    assert {sign_in(PASSWORD).status_code for _ in range(12)} == {200}


def test_reset_lifts_the_rate_limit(set_password, sign_in):
    for _ in range(10):
        sign_in("wrong password")

    set_password(PASSWORD)

    assert sign_in(PASSWORD).status_code == 200
