from tests.factories.catalogue import commit_history, list_titles, read_history_file


def list_artists(client, **params):
    return client.get("/catalogue/artists", params=params).json()["items"]


def list_cities(client):
    return client.get("/catalogue/cities").json()["items"]


def list_counts(items):
    return [(item["name"], item["eventCount"]) for item in items]


def test_artists_are_ordered_by_count_then_name(member_client, import_rows):
    import_rows("2019-01-01,U2 / MØ,,,", "2020-01-01,U2 / Björk,,,")

    assert list_counts(list_artists(member_client)) == [("U2", 2), ("Björk", 1), ("MØ", 1)]


def test_artists_continue_on_the_next_page(member_client, import_rows):
    import_rows("2019-01-01,U2 / MØ,,,", "2020-01-01,U2 / Björk,,,")
    cursor = member_client.get("/catalogue/artists", params={"limit": 2}).json()["nextCursor"]

    assert list_counts(list_artists(member_client, cursor=cursor)) == [("MØ", 1)]


def test_unseen_act_is_not_listed(member_client):
    commit_history(member_client, read_history_file("concert_archives.csv"))

    assert list_artists(member_client, q="glass") == []


def test_artist_filter_lists_their_events(member_client, import_rows):
    import_rows("2019-01-01,U2 / MØ,,,", "2020-01-01,Björk,,,")
    [artist] = list_artists(member_client, q="mo")

    assert list_titles(member_client, artistId=artist["id"]) == ["U2"]


def test_spellings_of_one_city_are_counted_together(member_client, import_rows):
    import_rows("2019-01-01,U2,A,Köln,", "2020-01-01,U2,A,Köln,", "2021-01-01,U2,B,Cologne,")

    assert list_counts(list_cities(member_client)) == [("Köln", 3)]


def test_cities_with_one_name_stay_apart(member_client, import_rows):
    import_rows('2019-01-01,U2,,"Portland, Maine",', '2020-01-01,U2,,"Portland, OR",')

    assert {city["region"] for city in list_cities(member_client)} == {"Maine", "Oregon"}


def test_public_and_private_venues_share_a_city(member, import_rows, past_concert, create_checkin):
    create_checkin(member, past_concert)
    import_rows("2019-01-01,U2,Kitchen,Berlin,")

    assert list_counts(list_cities(member.client)) == [("Berlin", 2)]


def test_unknown_town_is_listed_without_a_position(member_client, import_rows):
    import_rows("2019-01-01,U2,,Nowhere Farm,")

    [city] = list_cities(member_client)

    assert (city["name"], city["lat"]) == ("Nowhere Farm", None)


def test_city_filter_lists_its_events(member_client, import_rows):
    import_rows("2019-01-01,U2,,Köln,", "2020-01-01,MØ,,Cologne,", "2021-01-01,Björk,,Lisbon,")
    city = list_cities(member_client)[0]

    assert list_titles(member_client, cityId=city["id"]) == ["MØ", "U2"]


def test_city_search_ignores_accents(member_client, import_rows):
    import_rows("2019-01-01,U2,,Łódź,", "2021-01-01,Björk,,Lisbon,")

    cities = member_client.get("/catalogue/cities", params={"q": "lodz"}).json()["items"]

    assert list_counts(cities) == [("Łódź", 1)]
