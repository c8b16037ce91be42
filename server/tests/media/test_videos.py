import io
import struct

import av
import pytest
from PIL import Image

from bashirni.media.errors import InvalidMediaError
from bashirni.media.videos import remux_video, transcode_video
from tests.media.builders import RED, encode_photo, encode_video, find_red_corner

ROTATION_CASES = [
    (0, (64, 48), "top left"),
    (-90, (48, 64), "top right"),
    (180, (64, 48), "bottom right"),
    (90, (48, 64), "bottom left"),
]


@pytest.fixture
def output_path(tmp_path):
    return tmp_path / "output.mp4"


def get_error_code(content, output_path):
    with pytest.raises(InvalidMediaError) as raised:
        remux_video(io.BytesIO(content), output_path)
    return raised.value.code


def list_codec_tags(path):
    with av.open(path) as container:
        return [stream.cctx.codec_tag for stream in container.streams]


def decode_frames(path):
    with av.open(path) as container:
        return list(container.decode(video=0))


def falsify_header_durations(content):
    """Set the duration in the movie header and the track header to 1 tick."""
    falsified = bytearray(content)
    for box_type in (b"mvhd", b"mdhd"):
        struct.pack_into(">I", falsified, content.rindex(box_type) + 20, 1)
    return bytes(falsified)


@pytest.mark.parametrize(("rotation", "expected_size", "expected_corner"), ROTATION_CASES)
def test_poster_and_size_are_upright(rotation, expected_size, expected_corner, output_path):
    video = remux_video(io.BytesIO(encode_video(rotation=rotation)), output_path)

    poster = Image.open(io.BytesIO(video.thumbnail.card_webp))
    assert (video.width, video.height) == poster.size == expected_size
    assert find_red_corner(poster) == expected_corner


def test_remux_keeps_the_frames_and_their_rotation(output_path):
    remux_video(io.BytesIO(encode_video(rotation=-90)), output_path)

    assert [frame.rotation for frame in decode_frames(output_path)] == [-90] * 10


def test_remux_removes_the_location(output_path):
    content = encode_video()

    remux_video(io.BytesIO(content), output_path)

    with av.open(io.BytesIO(content)) as original, av.open(output_path) as remuxed:
        assert "location" in original.metadata
        assert set(remuxed.metadata) == {"major_brand", "minor_version", "compatible_brands"}


def test_remux_puts_the_index_before_the_samples(output_path):
    remux_video(io.BytesIO(encode_video()), output_path)

    content = output_path.read_bytes()
    assert content.index(b"moov") < content.index(b"mdat")


def test_quicktime_with_hevc_and_pcm_becomes_playable_on_ios(output_path):
    content = encode_video(codec="hevc", audio_codec="pcm_s16le", container_format="mov")

    remux_video(io.BytesIO(content), output_path)

    assert list_codec_tags(output_path) == ["hvc1", "mp4a"]


@pytest.mark.parametrize(
    ("codec", "size", "expected"),
    [("h264", (720, 1280), False), ("h264", (1920, 1080), True), ("hevc", (64, 48), True)],
)
def test_only_h264_up_to_720p_needs_no_transcoding(codec, size, expected, output_path):
    content = encode_video(codec=codec, size=size, frame_count=1)

    assert remux_video(io.BytesIO(content), output_path).needs_transcoding is expected


def test_video_of_121_seconds_is_accepted(output_path):
    content = encode_video(frame_count=121, frame_rate=1)

    assert remux_video(io.BytesIO(content), output_path).duration_sec == pytest.approx(121)


def test_long_video_with_a_false_header_is_refused(output_path):
    content = falsify_header_durations(encode_video(frame_count=130, frame_rate=1))

    assert get_error_code(content, output_path) == "video_too_long"


def test_truncated_video_is_refused(output_path):
    assert get_error_code(encode_video()[:-200], output_path) == "media_damaged"


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"#EXTM3U\n#EXTINF:1,\nsegment.ts\n",
        encode_video(container_format="matroska"),
        encode_video(frame_count=0, audio_codec="aac"),
        encode_photo(None, "HEIF"),
    ],
    ids=["empty", "playlist", "matroska", "audio only", "heic"],
)
def test_other_file_is_refused(content, output_path):
    assert get_error_code(content, output_path) == "media_unsupported"


@pytest.mark.parametrize(("rotation", "expected_size", "expected_corner"), ROTATION_CASES)
def test_transcode_rotates_the_pixels(rotation, expected_size, expected_corner, output_path):
    size = transcode_video(io.BytesIO(encode_video(rotation=rotation)), output_path)

    frame = decode_frames(output_path)[0]
    assert (size, frame.rotation) == (expected_size, 0)
    assert find_red_corner(frame.to_image()) == expected_corner


def test_transcode_gives_h264_at_720p_with_sound(output_path):
    content = encode_video(codec="hevc", size=(1920, 1080), frame_count=2, audio_codec="aac")

    assert transcode_video(io.BytesIO(content), output_path) == (1280, 720)
    assert list_codec_tags(output_path) == ["avc1", "mp4a"]


def test_transcode_keeps_timestamps_and_colours(output_path):
    transcode_video(io.BytesIO(encode_video(frame_count=3, frame_rate=2)), output_path)

    frames = decode_frames(output_path)
    assert [frame.time for frame in frames] == [0, 0.5, 1]
    assert frames[0].to_image().getpixel((8, 8)) == pytest.approx(RED, abs=8)
