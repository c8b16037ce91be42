"""Generated photos and videos. The top left quarter of each is red, and the rest is blue."""

import io
from fractions import Fraction

import av
import pillow_heif
from PIL import ExifTags, Image

RED = (220, 30, 30)
BLUE = (30, 30, 220)
CAMERA_NAME = "PrivateCamera"
LOCATION = "+29.3375+048.0758/"

pillow_heif.register_heif_opener()


def draw_image(size=(320, 240)):
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, size[0] // 2, size[1] // 2))
    return image


def encode_photo(image=None, image_format="JPEG", **options):
    output = io.BytesIO()
    (image or draw_image()).save(output, image_format, **options)
    return output.getvalue()


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Model] = CAMERA_NAME
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (29.0, 20.0, 15.0)
    return exif.tobytes()


def encode_video(
    *,
    frame_count=10,
    frame_rate=10,
    size=(64, 48),
    codec="h264",
    rotation=0,
    audio_codec=None,
    container_format="mp4",
):
    """Encode a clip that carries a location. With `frame_count=0` it has no video stream."""
    output = io.BytesIO()
    with av.open(output, "w", format=container_format) as container:
        container.metadata["location"] = LOCATION
        audio_stream = audio_codec and container.add_stream(audio_codec, rate=44_100, layout="mono")
        if frame_count:
            options = {"x265-params": "log-level=none"} if codec == "hevc" else {}
            stream = container.add_stream(codec, rate=frame_rate, options=options)
            stream.cctx.width, stream.cctx.height = size
            stream.set_display_rotation(rotation)
            write_frames(container, stream, draw_image(size), frame_count)
        if audio_stream:
            write_silence(container, audio_stream)
    return output.getvalue()


def write_frames(container, stream, image, frame_count):
    frame = av.VideoFrame.from_image(image).reformat(format="yuv420p")
    for index in range(frame_count):
        frame.pts = index
        container.mux(stream.encode(frame))
    container.mux(stream.encode(None))


def write_silence(container, stream):
    frame = av.AudioFrame(format="s16", layout="mono", samples=22_050)
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate, frame.time_base, frame.pts = 44_100, Fraction(1, 44_100), 0
    container.mux(stream.encode(frame))
    container.mux(stream.encode(None))


def find_red_corner(image):
    width, height = image.size
    corners = {
        "top left": (width // 4, height // 4),
        "top right": (width * 3 // 4, height // 4),
        "bottom left": (width // 4, height * 3 // 4),
        "bottom right": (width * 3 // 4, height * 3 // 4),
    }
    return max(corners, key=lambda name: image.getpixel(corners[name])[0])
