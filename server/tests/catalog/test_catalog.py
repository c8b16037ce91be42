def test_catalog_lists_the_areas_of_six_governorates(client):
    governorates = client.get("/catalog").json["governorates"]

    assert len(governorates) == 6
    assert sum(len(governorate["areas"]) for governorate in governorates) == 134


def test_every_make_ends_with_an_other_model(client):
    makes = client.get("/catalog").json["makes"]

    assert [make["models"][-1]["id"] for make in makes] == [f"{make['id']}-other" for make in makes]


def test_last_make_is_other(client):
    assert client.get("/catalog").json["makes"][-1]["id"] == "other"


def test_current_etag_gives_304(client):
    etag = client.get("/catalog").headers["ETag"]

    assert client.get("/catalog", headers={"If-None-Match": etag}).status_code == 304
