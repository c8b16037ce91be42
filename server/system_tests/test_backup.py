"""Runs the backup and restore commands of docs/deployment.md."""

import subprocess

from benchmarks.deployment import start_deployment
from system_tests.support.api_user import ApiUser
from tests.media.builders import encode_video


def run_command(*arguments):
    subprocess.run(arguments, check=True, timeout=60)


def read_own_ads(deployment, token):
    """Return each ad, with the content of its files in place of the URLs that name the port."""
    ads = ApiUser(deployment.client, token).list_all_items("/me/ads")
    for ad in ads:
        del ad["shareUrl"]
        for media in ad["media"]:
            for key in ("url", "thumbnailUrl"):
                media[key] = deployment.client.get(media[key]).raise_for_status().content
    return ads


def test_restored_backup_serves_the_same_ads_and_media(
    database_url, create_empty_database, sms_server, tmp_path
):
    dump_path, archive_path = tmp_path / "database.dump", tmp_path / "media.tar"
    with start_deployment(database_url, sms_server.environment) as original:
        advertiser = ApiUser(original.client).sign_in(sms_server, "66123456")
        advertiser.publish_apartment()
        advertiser.upload_media(advertiser.publish_apartment()["id"], "video", encode_video())
        expected_ads = read_own_ads(original, advertiser.token)
        run_command("pg_dump", "--format=custom", "--file", dump_path, database_url)
        run_command("tar", "-cf", archive_path, "-C", original.media_directory, ".")

    restored_url = create_empty_database()
    run_command("pg_restore", "--no-owner", "--exit-on-error", "--dbname", restored_url, dump_path)
    with start_deployment(restored_url) as restored:
        run_command("tar", "-xf", archive_path, "-C", restored.media_directory)

        assert [len(ad["media"]) for ad in expected_ads] == [2, 1]
        assert read_own_ads(restored, advertiser.token) == expected_ads
