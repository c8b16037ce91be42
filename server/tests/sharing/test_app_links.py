APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def test_apple_file_gives_share_links_to_the_app(client, override_settings):
    override_settings(apple_team_id="ABCDE12345", app_identifier="com.example.app")

    assert client.get(APPLE_PATH).json["applinks"]["details"] == [
        {"appIDs": ["ABCDE12345.com.example.app"], "components": [{"/": "/a/*"}]}
    ]


def test_android_file_names_the_package_and_certificates(client, override_settings):
    override_settings(android_certificate_fingerprints=["AB:CD"], app_identifier="com.example.app")

    (statement,) = client.get(ANDROID_PATH).json

    assert statement["target"]["package_name"] == "com.example.app"
    assert statement["target"]["sha256_cert_fingerprints"] == ["AB:CD"]


def test_files_name_no_app_without_their_settings(client):
    assert client.get(APPLE_PATH).json == {"applinks": {"details": []}}
    assert client.get(ANDROID_PATH).json == []
