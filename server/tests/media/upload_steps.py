def start_upload(client, ad_id, kind="photo", size_bytes=1000):
    return client.post("/media", json={"adId": str(ad_id), "kind": kind, "sizeBytes": size_bytes})


def send_file(client, ad_id, content, kind="photo"):
    """Start an upload and send `content`. Return the media id."""
    upload = start_upload(client, ad_id, kind, len(content)).json
    assert client.put(upload["uploadUrl"], data=content).status_code == 204
    return upload["id"]


def upload_media(client, ad_id, content, kind="photo"):
    """Run the three steps of an upload. Return the response of the last."""
    return client.post(f"/media/{send_file(client, ad_id, content, kind)}/complete")
